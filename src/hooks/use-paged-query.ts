import { keepPreviousData, useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ServiceContext } from "@/services/service-context";
import { useDatabaseQueryOptions } from "./use-database-query";
import { useServiceContext } from "./use-services";

const PAGE_SIZE = 30;

/** Like `useDatabaseQuery`, for a list that loads a page at a time. `data` holds the rows of all loaded pages. */
export function usePagedQuery<Row>(
  key: QueryKey,
  readPage: (context: ServiceContext, page: { offset: number; limit: number }) => Promise<Row[]>,
): UseInfiniteQueryResult<Row[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    ...useDatabaseQueryOptions(key),
    queryFn: ({ pageParam }) => readPage(context, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined),
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}
