import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ServiceContext } from "@/services/service-context";
import { useServiceContext } from "./use-services";

/** Every committed write invalidates the queries whose key starts with this. */
export const DATABASE_QUERY_KEY = "database";

interface DatabaseQueryOptions {
  queryKey: QueryKey;
  enabled: boolean;
  gcTime: number;
}

/** A hidden screen refetches when it regains focus, and a new screen never starts from cached rows. */
export function useDatabaseQueryOptions(key: QueryKey): DatabaseQueryOptions {
  const { dataDirectory } = useServiceContext();
  return { queryKey: [DATABASE_QUERY_KEY, dataDirectory, ...key], enabled: useIsFocused(), gcTime: 0 };
}

/** Reads from the database and follows its changes. `key` must contain every value that `read` depends on. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  read: (context: ServiceContext) => Promise<Data>,
  { keepsPreviousData = false }: { keepsPreviousData?: boolean } = {},
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery<Data>({
    ...useDatabaseQueryOptions(key),
    queryFn: () => read(context),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
