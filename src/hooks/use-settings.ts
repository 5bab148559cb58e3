import type { UseQueryResult } from "@tanstack/react-query";
import { getSettings } from "@/db/settings";
import type { Settings } from "@/domain/settings";
import { useDatabaseQuery } from "./use-database-query";

export function useSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery(["settings"], (context) => getSettings(context.database));
}
