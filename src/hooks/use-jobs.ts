import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import {
  countJobsByStatus,
  listCustomerJobSummaries,
  listJobSummaries,
  type JobFilter,
  type JobStatusCounts,
  type JobSummary,
} from "@/db/job-summaries";
import { countJobContent, getJob, type JobContentCounts } from "@/db/jobs";
import type { Job } from "@/domain/job";
import { useDatabaseQuery } from "./use-database-query";
import { usePagedQuery } from "./use-paged-query";

export function useJob(jobId: string): UseQueryResult<Job | null> {
  return useDatabaseQuery(["job", jobId], (context) => getJob(context.database, jobId));
}

export function useJobSummaries(filter: JobFilter): UseInfiniteQueryResult<JobSummary[]> {
  return usePagedQuery(["jobs", filter], (context, page) => listJobSummaries(context.database, filter, page));
}

export function useJobStatusCounts(query: string): UseQueryResult<JobStatusCounts> {
  return useDatabaseQuery(["jobStatusCounts", query], (context) => countJobsByStatus(context.database, query), {
    keepsPreviousData: true,
  });
}

export function useCustomerJobs(customerId: string): UseQueryResult<JobSummary[]> {
  return useDatabaseQuery(["customerJobs", customerId], (context) =>
    listCustomerJobSummaries(context.database, customerId),
  );
}

export function useJobContentCounts(jobId: string): UseQueryResult<JobContentCounts | null> {
  return useDatabaseQuery(["jobContentCounts", jobId], (context) => countJobContent(context.database, jobId));
}
