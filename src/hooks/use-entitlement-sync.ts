import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshEntitlement } from "@/services/purchase/entitlement";
import { showErrorToast } from "./use-app-mutation";
import { useServiceContext } from "./use-services";

/** Asks the store at start-up, after a restore, on entering the foreground and on a store event. Nothing waits for it. */
export function useEntitlementSync(): void {
  const context = useServiceContext();

  useEffect(() => {
    let isContextCurrent = true;
    function startRefresh(): void {
      // A restore closes the previous database, which fails a refresh that is still waiting for the store.
      refreshEntitlement(context).catch((error: unknown) => isContextCurrent && showErrorToast(error));
    }

    const unsubscribeFromStore = context.device.billing.subscribe(startRefresh);
    const appStateSubscription = AppState.addEventListener("change", (state) => state === "active" && startRefresh());
    startRefresh();
    return () => {
      isContextCurrent = false;
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [context]);
}
