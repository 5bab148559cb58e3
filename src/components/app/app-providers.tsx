import "@/globals.css";
import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import type { DeviceServices } from "@/device/device-services";
import { DeviceServicesProvider } from "@/hooks/use-services";
import { showRecoveryOnDamage } from "@/hooks/use-startup";
import { i18n } from "@/i18n/i18n";
import { ToastHost } from "../ui/toast-host";
import { StartupGate } from "./startup-gate";

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => showRecoveryOnDamage(queryClient, error) }),
    defaultOptions: {
      // All data is local: it changes only through invalidation, and being offline must not pause anything.
      queries: { networkMode: "always", retry: false, staleTime: Infinity, refetchOnWindowFocus: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  return queryClient;
}

export function AppProviders({ device, children }: { device: DeviceServices; children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <DeviceServicesProvider value={device}>
                <StatusBar style="auto" />
                <StartupGate>{children}</StartupGate>
                <ToastHost />
              </DeviceServicesProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
