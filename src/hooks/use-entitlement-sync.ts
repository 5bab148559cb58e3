import { useEffect } from "react";
import { refreshEntitlement } from "@/services/purchase/entitlement";
import { showErrorToast } from "./use-app-mutation";
import { useServiceContext } from "./use-services";

/** Asks the store at start-up and after a restore, without delaying either. */
export function useEntitlementSync(): void {
  const context = useServiceContext();
  useEffect(() => {
    refreshEntitlement(context).catch(showErrorToast);
  }, [context]);
}
