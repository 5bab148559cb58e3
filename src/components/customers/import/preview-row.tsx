import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_CUSTOMER_FIELD_LENGTH, normalizeLine } from "@/domain/customer";
import { listFieldChanges, type ImportAction, type PreviewRow } from "@/domain/customer-import/import-preview";
import { TextButton } from "../../ui/button";
import { Chip } from "../../ui/chip";
import { Text } from "../../ui/text";
import { ACTION_TONES } from "./action-tones";

function describeRow(row: PreviewRow, t: TFunction<"customers">): string {
  if (row.action === "error") {
    const values = { rowNumber: row.earlierRowNumber, maxLength: MAX_CUSTOMER_FIELD_LENGTH };
    return t(`import.problems.${row.problem}`, values);
  }
  if (row.action === "new") {
    const { contactPerson, email, phone, address, externalRef } = row.fields;
    return normalizeLine([contactPerson, email, phone, address, externalRef].filter(Boolean).join(" · "));
  }
  const lines = listFieldChanges(row).map(({ fieldName, oldValue, newValue }) =>
    t("import.preview.change", {
      field: t(`fields.${fieldName}`),
      oldValue: normalizeLine(oldValue ?? t("import.preview.emptyValue")),
      newValue: normalizeLine(newValue),
    }),
  );
  return lines.join("\n") || t("import.preview.unchanged");
}

interface PreviewRowViewProps {
  row: PreviewRow;
  /** The action that `onSwitch` gives the row. Null when it cannot be switched. */
  otherAction: ImportAction | null;
  onSwitch: () => void;
}

export function PreviewRowView({ row, otherAction, onSwitch }: PreviewRowViewProps): ReactElement {
  const { t } = useTranslation("customers");
  const name = row.action === "update" ? row.customer.name : row.fields.name;
  const description = describeRow(row, t);
  const duplicate = row.action === "new" ? row.possibleMatch : null;

  return (
    <View className="min-h-[58px] flex-row gap-2 py-2.5 pl-3 pr-3.5">
      <Text
        aria-label={t("import.mapping.row", { rowNumber: row.rowNumber })}
        variant="caption"
        tone="muted"
        className="mt-1 min-w-5 tabular-nums"
      >
        {row.rowNumber}
      </Text>
      <View className="flex-1">
        <View accessible className="gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text tone={name ? "foreground" : "muted"} numberOfLines={2} className="flex-1">
              {name || t("import.preview.noName")}
            </Text>
            <Chip label={t(`import.actions.${row.action}`)} tone={ACTION_TONES[row.action]} />
          </View>
          {description !== "" && (
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          )}
          {duplicate && (
            <Text variant="caption" weight="medium" tone="warning">
              {t(`import.preview.duplicate.${duplicate.sharedField}`, { name: duplicate.customer.name })}
            </Text>
          )}
        </View>
        {otherAction && (
          <TextButton
            label={t(`import.preview.switchTo.${otherAction}`)}
            onPress={onSwitch}
            className="-mt-2 self-start"
          />
        )}
      </View>
    </View>
  );
}
