import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../ui/icon";
import { Text } from "../ui/text";

/** A pill that stays readable on any photo, in both themes. */
export function PhotoBadge({ label, icon }: { label?: string; icon?: IconName }): ReactElement {
  return (
    <View className="min-h-[22px] min-w-[22px] max-w-full flex-row items-center justify-center rounded-full bg-black/70 px-1">
      {icon && (
        <View className={label ? "pl-1" : undefined}>
          <Icon name={icon} size={12} tone="white" />
        </View>
      )}
      {!!label && (
        <Text
          variant="caption"
          weight="semibold"
          tone="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="shrink px-1 text-[12px]"
        >
          {label}
        </Text>
      )}
    </View>
  );
}
