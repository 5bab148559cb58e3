import { getStoredEntitlement } from "@/db/entitlement";
import { useDatabaseQuery } from "./use-database-query";

/** False while the stored entitlement loads, so that a paying user never sees a lock flash. */
export function useIsLocked(): boolean {
  const { data } = useDatabaseQuery(["entitlement"], (context) => getStoredEntitlement(context.database));
  return data?.basicUnlocked === false;
}
