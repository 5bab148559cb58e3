import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { listArchivedReports, listJobReports, type ArchiveFilter } from "@/db/archive";
import { getJob } from "@/db/jobs";
import { getReport } from "@/db/reports";
import type { Report } from "@/domain/report";
import { deleteReport } from "@/services/archive/delete-report";
import { isReportFileIntact, openReport, shareReport } from "@/services/archive/report-file";
import { useAppMutation, type AppMutation } from "./use-app-mutation";
import { useDatabaseQuery } from "./use-database-query";
import { usePagedQuery } from "./use-paged-query";
import { useServiceContext } from "./use-services";

export function useArchivedReports(filter: ArchiveFilter): UseInfiniteQueryResult<Report[]> {
  return usePagedQuery(["archive", filter], (context, page) => listArchivedReports(context.database, filter, page));
}

export function useJobReports(jobId: string): UseQueryResult<Report[]> {
  return useDatabaseQuery(["jobReports", jobId], (context) => listJobReports(context.database, jobId));
}

interface ReportWithJobStatus {
  report: Report;
  isJobHandedOver: boolean;
}

export function useReport(reportId: string): UseQueryResult<ReportWithJobStatus | null> {
  return useDatabaseQuery(["report", reportId], async ({ database }) => {
    const report = await getReport(database, reportId);
    const job = report?.jobId ? await getJob(database, report.jobId) : null;
    return report && { report, isJobHandedOver: job?.status === "handed_over" };
  });
}

/** Undefined while the check runs. A file that cannot be read counts as altered. */
export function useIsReportFileIntact(report: Report): boolean | undefined {
  const { data, isError } = useDatabaseQuery(["reportFile", report.id], (context) =>
    isReportFileIntact(context, report),
  );
  return isError ? false : data;
}

export function useShareReport(): AppMutation<Report> {
  const context = useServiceContext();
  return useAppMutation({ mutationFn: (report: Report) => shareReport(context, report) });
}

export function useOpenReport(): AppMutation<Report> {
  const context = useServiceContext();
  return useAppMutation({ mutationFn: (report: Report) => openReport(context, report) });
}

export function useDeleteReport(onDeleted: () => void): AppMutation<Report> {
  const context = useServiceContext();
  return useAppMutation({ mutationFn: (report: Report) => deleteReport(context, report), onSuccess: onDeleted });
}
