import type { UseQueryResult } from "@tanstack/react-query";
import { findPendingReport } from "@/db/pending-reports";
import type { PendingReport } from "@/domain/report/report-content";
import { useDatabaseQuery } from "./use-database-query";

export function usePendingReport(jobId: string): UseQueryResult<PendingReport | null> {
  return useDatabaseQuery(["pendingReport", jobId], (context) => findPendingReport(context.database, jobId));
}
