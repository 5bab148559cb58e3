import type { ComponentProps, ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import type { CompanyFields } from "@/domain/company-profile";
import type { CompanyForm } from "@/hooks/use-company-form";
import { TextField, type TextInputHandle } from "../ui/text-field";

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
  ref?: Ref<TextInputHandle>;
  /** Focuses the next field. Without it, the return key keeps its default action. */
  onNext?: () => void;
}

export function CompanyField({ form, name, ref, onNext }: CompanyFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      ref={ref}
      autoCorrect={false}
      placeholder={name === "name" ? undefined : t("optional")}
      returnKeyType={onNext && "next"}
      submitBehavior={onNext && "submit"}
      onSubmitEditing={onNext}
      {...INPUT_PROPS[name]}
      {...form.getFieldProps(name)}
    />
  );
}
