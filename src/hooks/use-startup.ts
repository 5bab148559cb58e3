import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from "@tanstack/react-query";
import { getSettings } from "@/db/settings";
import type { DeviceServices } from "@/device/device-services";
import { isDatabaseDamagedError } from "@/domain/errors";
import { getDefaultLanguage } from "@/domain/settings";
import { i18n } from "@/i18n/i18n";
import type { ServiceContext } from "@/services/service-context";
import { startApp, type StartupResult } from "@/services/storage/start-app";
import { useDeviceServices } from "./use-services";

const STARTUP_QUERY_KEY = ["startup"];

async function applyStoredLanguage(context: ServiceContext): Promise<void> {
  const { appLanguage } = await getSettings(context.database);
  await i18n.changeLanguage(appLanguage);
}

async function startInUserLanguage(device: DeviceServices): Promise<StartupResult> {
  await i18n.changeLanguage(getDefaultLanguage(device.system.getLocales()));
  const result = await startApp(device);
  if (result.status === "ready") {
    await applyStoredLanguage(result.context);
  }
  return result;
}

export function useStartup(): UseQueryResult<StartupResult> {
  const device = useDeviceServices();
  return useQuery({
    queryKey: STARTUP_QUERY_KEY,
    queryFn: () => startInUserLanguage(device),
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** Returns a function that switches every screen to the data of `context`, after a restore. */
export function useActivateContext(): (context: ServiceContext) => Promise<void> {
  const queryClient = useQueryClient();
  return async (context) => {
    queryClient.setQueryData<StartupResult>(STARTUP_QUERY_KEY, { status: "ready", context });
    await applyStoredLanguage(context);
  };
}

/** After SQLCipher has read one damaged page, the connection fails every read, so only the recovery screen can work. */
export function showRecoveryOnDamage(queryClient: QueryClient, error: unknown): void {
  const startup = queryClient.getQueryData<StartupResult>(STARTUP_QUERY_KEY);
  if (startup?.status === "ready" && isDatabaseDamagedError(error)) {
    queryClient.setQueryData<StartupResult>(STARTUP_QUERY_KEY, { status: "recoveryNeeded", reason: "databaseDamaged" });
  }
}
