import type { UseQueryResult } from "@tanstack/react-query";
import { getCompany } from "@/db/company";
import type { Company } from "@/domain/settings";
import { useDatabaseQuery } from "./use-database-query";

export function useCompany(): UseQueryResult<Company> {
  return useDatabaseQuery(["company"], (context) => getCompany(context.database));
}
