import type { UseQueryResult } from "@tanstack/react-query";
import type { PendingReport } from "@/domain/report/report-content";
import { getPendingReport } from "@/services/reports/pending-report";
import { useDatabaseQuery } from "./use-database-query";

export function usePendingReport(jobId: string): UseQueryResult<PendingReport | null> {
  return useDatabaseQuery(["pendingReport", jobId], (context) => getPendingReport(context, jobId));
}
