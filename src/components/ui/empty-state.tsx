import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useErrorMessage } from "@/hooks/use-language";
import { Button } from "./button";
import { IconTile, type IconName } from "./icon";
import { Text } from "./text";
import type { Tone } from "./tone";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

/** Fills its parent, centred, and scrolls when large text does not fit. */
export function EmptyState({
  icon,
  tone = "primary",
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow items-center justify-center px-6 pb-28 pt-6"
    >
      <IconTile name={icon} tone={tone} size="hero" />
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 text-center">
        {message}
      </Text>
      {children && <View className="mt-4 self-stretch">{children}</View>}
      {action && <Button label={action.label} icon={action.icon} onPress={action.onPress} className="mt-6 px-7" />}
    </ScrollView>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t("errors.title")}
      message={getMessage(error)}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
