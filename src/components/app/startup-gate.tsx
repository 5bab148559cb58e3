import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useQueryClient } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DATABASE_QUERY_KEY } from "@/hooks/use-database-query";
import { ServiceContextProvider } from "@/hooks/use-services";
import { useStartup } from "@/hooks/use-startup";
import { RecoveryScreen } from "../backup/recovery-screen";
import { ErrorState } from "../ui/empty-state";
import { Screen } from "../ui/screen";

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Keeps the splash screen until the database is open, then renders `children` or the reason that it did not open. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const startup = useStartup();
  const isStarting = startup.isPending || (!areFontsLoaded && !fontError);
  const context = startup.data?.status === "ready" ? startup.data.context : null;

  useEffect(() => {
    if (!isStarting) {
      SplashScreen.hide();
    }
  }, [isStarting]);

  useEffect(
    () => context?.database.subscribe(() => void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] })),
    [context, queryClient],
  );

  if (isStarting) {
    return null;
  }
  if (startup.isError) {
    return (
      <Screen>
        <ErrorState title={t("errors.startupTitle")} error={startup.error} onRetry={() => void startup.refetch()} />
      </Screen>
    );
  }
  if (startup.data.status === "recoveryNeeded") {
    return <RecoveryScreen reason={startup.data.reason} />;
  }
  return <ServiceContextProvider value={context}>{children}</ServiceContextProvider>;
}
