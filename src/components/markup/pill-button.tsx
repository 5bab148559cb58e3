import type { ReactElement } from "react";
import { cn } from "../ui/class-names";
import { Icon, type IconName } from "../ui/icon";
import { PressableScale, type PressableScaleProps } from "../ui/pressable-scale";
import { Text } from "../ui/text";
import type { TextTone } from "../ui/tone";

interface PillButtonProps extends Omit<PressableScaleProps, "children"> {
  icon: IconName;
  label: string;
  tone?: TextTone;
}

export function PillButton({ icon, label, tone = "foreground", className, ...props }: PillButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      hitSlop={4}
      className={cn("min-h-10 shrink flex-row items-center gap-1.5 rounded-full bg-card px-3.5", className)}
      {...props}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="secondary" weight="medium" tone={tone} maxFontSizeMultiplier={1.3} className="shrink">
        {label}
      </Text>
    </PressableScale>
  );
}
