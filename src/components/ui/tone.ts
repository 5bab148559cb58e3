export type Tone = "muted" | "primary" | "info" | "success" | "warning" | "danger";
export type TextTone = Tone | "foreground" | "onPrimary" | "inverse" | "white";

export const TEXT_TONE_CLASSES: Record<TextTone, string> = {
  foreground: "text-foreground",
  onPrimary: "text-on-primary",
  inverse: "text-background",
  white: "text-white",
  muted: "text-muted",
  primary: "text-primary",
  info: "text-info",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
};

export const TINT_CLASSES: Record<Tone, string> = {
  muted: "bg-fill",
  primary: "bg-primary-tint",
  info: "bg-info-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
};
