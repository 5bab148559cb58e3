import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform } from "react-native";
import { useResolveClassNames } from "uniwind";
import type { DatePickerProps } from "../device-components";

function AndroidDatePicker({ value, minimumDate, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ value, minimumDate, language, onSelect }: DatePickerProps): ReactElement {
  const { color } = useResolveClassNames("text-primary");
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      locale={language}
      accentColor={color as string}
      onValueChange={(_event, date) => onSelect(date)}
      style={{ alignSelf: "center" }}
    />
  );
}

export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
