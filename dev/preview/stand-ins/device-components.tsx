import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import type { DatePickerProps, HtmlViewerProps } from "@/device/device-components";
import { toCalendarDate } from "@/i18n/format";

export function HtmlViewer({ html, contentWidth, width, height }: HtmlViewerProps): ReactElement {
  const scale = width / contentWidth;
  return (
    <div style={{ width, height, overflow: "hidden", pointerEvents: "none" }}>
      <iframe
        title="Report page"
        sandbox=""
        srcDoc={html}
        style={{ width: contentWidth, height: height / scale, transform: `scale(${scale})`, transformOrigin: "0 0" }}
      />
    </div>
  );
}

export function DatePicker({ value, minimumDate, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={toCalendarDate(value)}
      min={minimumDate && toCalendarDate(minimumDate)}
      onChange={({ target }) => target.value !== "" && target.validity.valid && onSelect(parseISO(target.value))}
      style={{
        padding: 14,
        font: "17px Inter_400Regular",
        color: "var(--color-foreground)",
        colorScheme: "light dark",
      }}
    />
  );
}
