import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES, type Tone } from "./tone";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = "muted", icon }: ChipProps): ReactElement {
  return (
    <View className={cn("max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1", TINT_CLASSES[tone])}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}
