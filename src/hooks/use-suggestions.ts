import type { UseQueryResult } from "@tanstack/react-query";
import { listChecklistSources, listUsedMaterials, type ChecklistSource, type UsedMaterial } from "@/db/suggestions";
import { splitSearchTerms } from "@/domain/search-text";
import { useDatabaseQuery } from "./use-database-query";

export function useUsedMaterials(): UseQueryResult<UsedMaterial[]> {
  return useDatabaseQuery(["usedMaterials"], (context) => listUsedMaterials(context.database));
}

export function useChecklistSources(excludedJobId: string, query: string): UseQueryResult<ChecklistSource[]> {
  return useDatabaseQuery(
    ["checklistSources", excludedJobId, query],
    (context) => listChecklistSources(context.database, excludedJobId, splitSearchTerms(query)),
    { keepsPreviousData: true },
  );
}
