import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useAppLanguage, useFormatter } from "@/hooks/use-language";
import { useDeviceServices } from "@/hooks/use-services";
import { IconButton, TextButton } from "../../ui/button";
import { Row } from "../../ui/row";

interface DateFieldProps {
  label: string;
  /** An instant or a calendar date, as ISO 8601 text. */
  value: string | null;
  minimum?: string | null;
  onSelect: (date: Date) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

/** A row that opens the platform's calendar. Place it in a `RowGroup`. */
export function DateField({ label, value, minimum, onSelect, onClear }: DateFieldProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const { DatePicker } = useDeviceServices();
  const language = useAppLanguage();
  const formatter = useFormatter();
  const [shownDate, setShownDate] = useState<Date | null>(null);

  function togglePicker(): void {
    Keyboard.dismiss();
    const initialDate = value ?? minimum;
    const date = initialDate ? parseISO(initialDate) : new Date();
    setShownDate(shownDate ? null : date);
  }

  function selectDate(date: Date): void {
    setShownDate(null);
    onSelect(date);
  }

  const canClear = value !== null && onClear !== undefined;
  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Row
            title={label}
            value={value ? formatter.formatDate(value) : t("notSet")}
            hasChevron={!canClear}
            onPress={togglePicker}
          />
        </View>
        {canClear && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="muted"
            label={t("clearDate", { label })}
            onPress={onClear}
            className="-ml-3 mr-0.5"
          />
        )}
      </View>
      {shownDate && (
        <DatePicker
          value={shownDate}
          minimumDate={minimum ? startOfDay(parseISO(minimum)) : undefined}
          language={language}
          onSelect={selectDate}
          onDismiss={() => setShownDate(null)}
        />
      )}
      {/* The inline calendar of iOS reports no tap on the day that it already highlights. */}
      {shownDate && value === null && (
        <View className="items-end px-3.5 pb-4 pt-3">
          <TextButton
            label={t("suggestion", { text: formatter.formatDate(shownDate.toISOString()) })}
            onPress={() => selectDate(shownDate)}
          />
        </View>
      )}
    </View>
  );
}
