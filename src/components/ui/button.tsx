import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { cn } from "./class-names";
import { Icon, type IconName } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";
import { Text } from "./text";
import type { TextTone } from "./tone";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain" | "card" | "tinted";

const surfaceVariants = cva("items-center justify-center", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "bg-fill",
      danger: "bg-danger-tint",
      card: "bg-card",
      tinted: "bg-primary-tint",
      plain: "",
    },
  },
});

const CONTENT_TONES: Record<ButtonVariant, TextTone> = {
  primary: "onPrimary",
  secondary: "foreground",
  danger: "danger",
  card: "foreground",
  tinted: "primary",
  plain: "primary",
};

interface LabelledControlProps extends Omit<PressableScaleProps, "children"> {
  label: string;
}

interface ButtonProps extends LabelledControlProps {
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isLoading = false,
  onPress,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = CONTENT_TONES[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      className={cn(
        surfaceVariants({ variant }),
        "min-h-[54px] flex-row gap-2 rounded-2xl border-continuous px-3 py-1.5",
        variant === "plain" && "min-h-12",
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator colorClassName={variant === "primary" ? "accent-on-primary" : "accent-muted"} />}
      {icon && !isLoading && <Icon name={icon} size={21} tone={tone} />}
      <Text weight="semibold" tone={tone} maxFontSizeMultiplier={1.4} className="shrink text-center leading-[21px]">
        {label}
      </Text>
    </PressableScale>
  );
}

interface IconButtonProps extends LabelledControlProps {
  icon: IconName;
  variant?: ButtonVariant;
  tone?: TextTone;
}

/** A round button; `label` is read by screen readers only. */
export function IconButton({
  label,
  icon,
  variant = "card",
  tone,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      hitSlop={2}
      className={cn(surfaceVariants({ variant }), "size-11 rounded-full", className)}
      {...props}
    >
      <Icon name={icon} tone={tone ?? CONTENT_TONES[variant]} />
    </PressableScale>
  );
}

interface TextButtonProps extends LabelledControlProps {
  tone?: TextTone;
}

/** An inline action. Its negative margin keeps a 48-point target from adding height to the line. */
export function TextButton({ label, tone = "primary", className, ...props }: TextButtonProps): ReactElement {
  return (
    <PressableScale
      hitSlop={{ left: 8, right: 8 }}
      className={cn("-my-3 min-h-12 shrink justify-center", className)}
      {...props}
    >
      <Text variant="secondary" weight="semibold" tone={tone}>
        {label}
      </Text>
    </PressableScale>
  );
}
