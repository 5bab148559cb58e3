import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, IconTile, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";
import type { TextTone, Tone } from "./tone";

interface RowProps {
  title: string;
  titleTone?: TextTone;
  subtitle?: string | null;
  /** Muted text at the trailing edge. */
  value?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true when `onPress` is set. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

const ROW_CLASSES = "min-h-[52px] flex-row items-center gap-3 px-3.5 py-2";

export function Row({
  title,
  titleTone,
  subtitle,
  value,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  disabled,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={iconTone} />}
      {leading}
      {/* The trailing content wraps below the title when both do not fit on one line. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <View className={subtitle ? "min-w-[55%] flex-1" : "max-w-full shrink"}>
          <Text tone={titleTone}>{title}</Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {(!!value || !!trailing) && (
          <View className="max-w-full flex-row items-center gap-2">
            {trailing}
            {!!value && (
              <Text variant="secondary" tone="muted" className="shrink">
                {value}
              </Text>
            )}
          </View>
        )}
      </View>
      {hasChevron && (
        <View className="-ml-1.5">
          <Icon name="chevron-forward" size={18} tone="muted" />
        </View>
      )}
    </>
  );

  return onPress ? (
    <PressableScale onPress={onPress} disabled={disabled} className={ROW_CLASSES}>
      {content}
    </PressableScale>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
