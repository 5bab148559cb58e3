import type { ComponentType } from "react";
import type { LanguageCode } from "@/domain/language";

/** Shows one HTML page, scaled to `width`. It runs no script and takes no touch input. */
export interface HtmlViewerProps {
  /** A document whose viewport meta tag and content are `contentWidth` CSS pixels wide. */
  html: string;
  contentWidth: number;
  width: number;
  height: number;
}

/** Mounting it shows the platform's calendar: inline on iOS, as a dialog on Android. */
export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  language: LanguageCode;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

export interface DeviceComponents {
  HtmlViewer: ComponentType<HtmlViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
