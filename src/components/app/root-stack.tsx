import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useUniwind } from "uniwind";
import { useEntitlementSync } from "@/hooks/use-entitlement-sync";
import { usePhotoQueueRunner } from "@/hooks/use-photo-queue-runner";
import { ErrorState } from "../ui/empty-state";
import { Screen } from "../ui/screen";

export function RootStack(): ReactElement {
  const { theme } = useUniwind();
  useEntitlementSync();
  usePhotoQueueRunner();
  return (
    <ThemeProvider value={theme === "dark" ? DarkTheme : DefaultTheme}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ErrorState error={error} onRetry={() => void retry()} />
    </Screen>
  );
}
