import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CompanyFields } from "@/domain/company-profile";
import type { CompanyForm } from "@/hooks/use-company-form";
import { TextField } from "../ui/text-field";

const INPUT_PROPS: Record<keyof CompanyFields, Partial<ComponentProps<typeof TextField>>> = {
  name: { autoCapitalize: "words", autoComplete: "organization" },
  address: { autoCapitalize: "words", multiline: true },
  taxId: { autoCapitalize: "characters" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoComplete: "email" },
  contractorName: { autoCapitalize: "words", autoComplete: "name" },
};

interface CompanyFieldProps {
  form: CompanyForm;
  name: keyof CompanyFields;
  /** The field that the return key focuses. */
  nextName?: keyof CompanyFields;
}

export function CompanyField({ form, name, nextName }: CompanyFieldProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <TextField
      autoCorrect={false}
      placeholder={t(name === "name" ? "company.namePlaceholder" : "common:optional")}
      returnKeyType={nextName && "next"}
      submitBehavior={nextName && "submit"}
      onSubmitEditing={nextName && (() => form.focusField(nextName))}
      {...INPUT_PROPS[name]}
      {...form.getFieldProps(name)}
    />
  );
}
