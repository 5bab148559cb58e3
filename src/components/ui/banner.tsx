import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, TextButton } from "./button";
import { cn } from "./class-names";
import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";
import { TINT_CLASSES, type Tone } from "./tone";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Makes the whole banner a button with a chevron. Not for use with `action` or `onDismiss`. */
  onPress?: () => void;
  onDismiss?: () => void;
}

export function Banner({ tone, icon, title, message, action, onPress, onDismiss }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const className = cn(
    "min-h-[52px] flex-row items-center gap-3 rounded-card border-continuous px-3.5 py-2.5",
    TINT_CLASSES[tone],
  );
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="max-w-full shrink grow">
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
          {!!message && (
            <Text variant="caption" tone="muted" className="mt-0.5">
              {message}
            </Text>
          )}
        </View>
        {action && <TextButton label={action.label} tone={tone} onPress={action.onPress} />}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          tone="muted"
          label={t("actions.dismiss")}
          onPress={onDismiss}
          className="-m-2.5 self-start"
        />
      )}
    </>
  );

  return onPress ? (
    <PressableScale onPress={onPress} className={className}>
      {content}
    </PressableScale>
  ) : (
    <View role={tone === "danger" ? "alert" : undefined} className={className}>
      {content}
    </View>
  );
}
