import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { FormRow } from "@/domain/job-form/job-form";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { useUsedMaterials } from "@/hooks/use-suggestions";
import { RowGroup } from "../../ui/card";
import { TextField, type TextInputHandle } from "../../ui/text-field";
import type { EntryFieldsProps } from "./entry-fields";
import { ErrorText, useErrorText } from "./error-text";
import { FieldPair } from "./field-pair";
import { SuggestionChips } from "./suggestion-chips";

export function MaterialFields({ row, errors, shouldFocus }: EntryFieldsProps<"materials">): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const getErrorText = useErrorText();
  const session = useJobFormSession();
  const jobMaterials = useJobForm(({ form }) => form.materials);
  const { data: savedMaterials = [] } = useUsedMaterials();
  const quantityRef = useRef<TextInputHandle>(null);
  const usedMaterials = [...jobMaterials.filter(({ id }) => id !== row.id).reverse(), ...savedMaterials];
  const updateMaterial = (changes: Partial<FormRow<"materials">>): void =>
    session.updateRow("materials", row.id, changes);

  function selectName(name: string): void {
    const usedUnit = usedMaterials.find((material) => material.name.trim() === name)?.unit ?? "";
    updateMaterial({ name, unit: row.unit || usedUnit });
    quantityRef.current?.focus();
  }

  return (
    <RowGroup>
      <View>
        <TextField
          autoFocus={shouldFocus}
          label={t("materials.name")}
          value={row.name}
          error={getErrorText(errors.name)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => quantityRef.current?.focus()}
          onChangeText={(name) => updateMaterial({ name })}
        />
        <SuggestionChips candidates={usedMaterials.map(({ name }) => name)} query={row.name} onSelect={selectName} />
      </View>
      <View>
        <FieldPair>
          <TextField
            ref={quantityRef}
            label={t("materials.quantity")}
            placeholder="0"
            value={row.quantity}
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={(quantity) => updateMaterial({ quantity })}
          />
          <TextField
            label={t("materials.unit")}
            placeholder={t("common:optional")}
            value={row.unit}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(unit) => updateMaterial({ unit })}
          />
        </FieldPair>
        {errors.quantity && <ErrorText messageKey={errors.quantity} className="-mt-1 px-3.5 pb-2.5" />}
        <SuggestionChips
          candidates={[...usedMaterials.map(({ unit }) => unit), ...t("materials.commonUnits").split(",")]}
          query={row.unit}
          onSelect={(unit) => updateMaterial({ unit })}
        />
      </View>
    </RowGroup>
  );
}
