import type { UseQueryResult } from "@tanstack/react-query";
import { getStoredEntitlement } from "@/db/entitlement";
import type { Entitlement } from "@/domain/settings";
import { useDatabaseQuery } from "./use-database-query";

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useDatabaseQuery(["entitlement"], (context) => getStoredEntitlement(context.database));
}

/** False while the stored entitlement loads, so that a paying user never sees a lock flash. */
export function useIsLocked(): boolean {
  return useEntitlement().data?.basicUnlocked === false;
}
