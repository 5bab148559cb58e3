import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "./class-names";
import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

const TAB_BAR_HEIGHT = 62;

export interface TabBarItem {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + 16;
}

export function TabBar({ items }: { items: TabBarItem[] }): ReactElement {
  const bottom = useTabBarOffset();
  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row rounded-full border border-border bg-card p-1"
      style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: "0 6px 24px rgba(0, 0, 0, 0.14)" }}
    >
      {items.map((item) => {
        const tone = item.isSelected ? "primary" : "muted";
        return (
          <PressableScale
            key={item.icon}
            role="tab"
            aria-label={item.label}
            aria-selected={item.isSelected}
            onPress={item.onPress}
            className={cn("grow items-center justify-center rounded-full px-1", item.isSelected && "bg-primary-tint")}
          >
            <Icon name={item.isSelected ? item.selectedIcon : item.icon} size={23} tone={tone} />
            <Text
              weight="semibold"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className="min-w-12 text-center text-[11px] leading-[15px] tracking-normal"
            >
              {item.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
