import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { FormRow } from "@/domain/job-form/job-form";
import { useJobFormSession } from "@/hooks/use-job-form";
import { toCalendarDate } from "@/i18n/format";
import { RowGroup } from "../../ui/card";
import { TextField } from "../../ui/text-field";
import { DateField } from "./date-field";
import type { EntryFieldsProps } from "./entry-fields";
import { ErrorText } from "./error-text";
import { FieldPair } from "./field-pair";

export function TimeEntryFields({ row, errors, shouldFocus }: EntryFieldsProps<"timeEntries">): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const session = useJobFormSession();
  const updateEntry = (changes: Partial<FormRow<"timeEntries">>): void =>
    session.updateRow("timeEntries", row.id, changes);

  return (
    <RowGroup>
      <DateField
        label={t("timeEntries.date")}
        value={row.date}
        onSelect={(date) => updateEntry({ date: toCalendarDate(date) })}
      />
      <View>
        <FieldPair>
          <TextField
            autoFocus={shouldFocus}
            label={t("timeEntries.hours")}
            placeholder="0"
            value={row.hours}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(hours) => updateEntry({ hours })}
          />
          <TextField
            label={t("timeEntries.minutes")}
            placeholder="0"
            value={row.minutes}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(minutes) => updateEntry({ minutes })}
          />
        </FieldPair>
        {errors.duration && <ErrorText messageKey={errors.duration} className="-mt-1 px-3.5 pb-2.5" />}
      </View>
      <TextField
        multiline
        label={t("timeEntries.note")}
        placeholder={t("common:optional")}
        value={row.note}
        onChangeText={(note) => updateEntry({ note })}
      />
    </RowGroup>
  );
}
