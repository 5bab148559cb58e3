import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { ErrorState } from "./empty-state";
import { NotFoundScreen } from "./not-found-screen";
import { Screen } from "./screen";
import { ScreenHeader } from "./screen-header";
import { SkeletonList } from "./skeleton";

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and not-found (null) states of a pushed screen, and `children` once data exists. */
export function QueryScreen<Data>({ query, children }: QueryScreenProps<Data>): ReactElement {
  if (query.data === null) {
    return <NotFoundScreen />;
  }
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  return (
    <Screen>
      <ScreenHeader />
      {query.isError ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <SkeletonList />}
    </Screen>
  );
}
