import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import {
  CUSTOMER_FIELD_NAMES,
  MAX_CUSTOMER_FIELD_LENGTH,
  type CustomerFieldName,
  type CustomerFields,
} from "@/domain/customer";
import { RowGroup } from "../ui/card";
import { TextField, type TextInputHandle } from "../ui/text-field";

const INPUT_PROPS: Record<CustomerFieldName, TextInputProps> = {
  name: { autoCapitalize: "words" },
  contactPerson: { autoCapitalize: "words" },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none" },
  address: { autoCapitalize: "words", multiline: true, returnKeyType: "default", submitBehavior: "newline" },
  externalRef: { autoCapitalize: "characters", returnKeyType: "done" },
};

interface CustomerFormProps {
  values: CustomerFields;
  nameError: string | null;
  focusesName: boolean;
  onChange: (fieldName: CustomerFieldName, text: string) => void;
  onSubmit: () => void;
}

export function CustomerForm({ values, nameError, focusesName, onChange, onSubmit }: CustomerFormProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const inputs = useRef<(TextInputHandle | null)[]>([]);

  function submitField(index: number): void {
    if (index === CUSTOMER_FIELD_NAMES.length - 1) {
      onSubmit();
    } else {
      inputs.current[index + 1]?.focus();
    }
  }

  return (
    <RowGroup>
      {CUSTOMER_FIELD_NAMES.map((fieldName, index) => (
        <TextField
          key={fieldName}
          ref={(input) => {
            inputs.current[index] = input;
          }}
          label={t(`fields.${fieldName}`)}
          value={values[fieldName] ?? ""}
          placeholder={fieldName === "name" ? t("form.namePlaceholder") : t("common:optional")}
          error={fieldName === "name" ? nameError : null}
          autoFocus={fieldName === "name" && focusesName}
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_CUSTOMER_FIELD_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(text) => onChange(fieldName, text)}
          onSubmitEditing={() => submitField(index)}
          {...INPUT_PROPS[fieldName]}
        />
      ))}
    </RowGroup>
  );
}
