import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./class-names";
import { Icon, IconTile, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface OptionCardProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio option that shares a `flex-row` equally with its siblings. */
export function OptionCard({ icon, title, description, isSelected, onPress }: OptionCardProps): ReactElement {
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        "flex-1 rounded-card border-2 border-continuous bg-card p-2.5",
        isSelected ? "border-primary" : "border-transparent",
      )}
    >
      <View className="mb-2 flex-row items-start justify-between">
        <IconTile name={icon} tone={isSelected ? "primary" : "muted"} />
        {isSelected && <Icon name="checkmark-circle" tone="primary" />}
      </View>
      <Text variant="secondary" weight="semibold">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </PressableScale>
  );
}
