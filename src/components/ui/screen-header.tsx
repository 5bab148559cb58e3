import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { navigateBack } from "@/hooks/navigation";
import { IconButton } from "./button";
import { Text } from "./text";

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  backIcon?: "back" | "close";
  /** Overrides the back button's label, for a screen that is not in the app language. */
  backLabel?: string;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  /** An `IconButton`. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backIcon = "back",
  backLabel,
  onBack = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-1">
      <IconButton
        icon={backIcon === "back" ? "chevron-back" : "close"}
        label={backLabel ?? t(`actions.${backIcon}`)}
        onPress={onBack}
      />
      <View className="flex-1">
        {!!title && (
          <Text
            role="heading"
            weight="semibold"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={1.4}
            className="text-center leading-[22px]"
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}

/** The header of a tab. `children` are its `IconButton` actions. */
export function LargeTitleHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 pb-2 pt-1">
      <Text role="heading" variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
