import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useErrorMessage } from "@/hooks/use-language";
import { Button } from "./button";
import { Hero, type HeroProps } from "./hero";
import type { IconName } from "./icon";

interface EmptyStateProps extends HeroProps {
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

/** Fills its parent, centred, and scrolls when large text does not fit. */
export function EmptyState({ action, children, ...heroProps }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow items-center justify-center px-6 pb-28 pt-6"
    >
      <Hero {...heroProps} />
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
