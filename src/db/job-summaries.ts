import type { Job, JobStatus } from "@/domain/job";
import type { PhotoSource } from "@/domain/photo";
import { splitSearchTerms } from "@/domain/search-text";
import type { SqlReader } from "./database";
import { buildSearchCondition, type StoredRow } from "./rows";

export interface JobSummary extends Pick<Job, "id" | "title" | "status" | "siteAddress" | "updatedAt"> {
  customerName: string | null;
  photoCount: number;
  openDefectCount: number;
  hasPendingReport: boolean;
  /** The first three photos. */
  coverPhotos: PhotoSource[];
}

export interface JobFilter {
  query: string;
  status: JobStatus | null;
}

export type JobStatusCounts = Partial<Record<JobStatus, number>>;

/** A term may be in the job's title or site, or in its customer's search text. */
const SEARCH_EXPRESSION =
  "jobs.searchText || ' ' || coalesce((SELECT searchText FROM customers WHERE id = jobs.customerId), '')";

/** `jobsSql` selects the page first, so that the subqueries run for its rows only. */
async function listSummaries(
  reader: SqlReader,
  jobsSql: string,
  parameters: (string | number)[],
): Promise<JobSummary[]> {
  const rows = await reader.getAll<StoredRow<JobSummary>>(
    `SELECT id, title, status, siteAddress, updatedAt,
       (SELECT name FROM customers WHERE id = page.customerId) AS customerName,
       (SELECT count(*) FROM photos WHERE jobId = page.id) AS photoCount,
       (SELECT count(*) FROM defects WHERE jobId = page.id AND NOT resolved) AS openDefectCount,
       EXISTS (SELECT 1 FROM pending_reports WHERE jobId = page.id) AS hasPendingReport,
       (SELECT json_group_array(json_object('filePath', filePath, 'width', width, 'height', height, 'markup', json(markup)))
        FROM (SELECT * FROM photos WHERE jobId = page.id ORDER BY sortOrder LIMIT 3)) AS coverPhotos
     FROM (${jobsSql}) AS page
     ORDER BY updatedAt DESC, id`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    hasPendingReport: row.hasPendingReport === 1,
    coverPhotos: JSON.parse(row.coverPhotos),
  }));
}

/** Returns the most recently changed jobs first. */
export function listJobSummaries(
  reader: SqlReader,
  filter: JobFilter,
  page: { offset: number; limit: number },
): Promise<JobSummary[]> {
  const terms = splitSearchTerms(filter.query);
  const statuses = filter.status === null ? [] : [filter.status];
  return listSummaries(
    reader,
    `SELECT * FROM jobs
     WHERE ${filter.status === null ? "TRUE" : "status = ?"} AND ${buildSearchCondition(SEARCH_EXPRESSION, terms)}
     ORDER BY updatedAt DESC, id LIMIT ? OFFSET ?`,
    [...statuses, ...terms, page.limit, page.offset],
  );
}

export function listCustomerJobSummaries(reader: SqlReader, customerId: string): Promise<JobSummary[]> {
  return listSummaries(reader, "SELECT * FROM jobs WHERE customerId = ?", [customerId]);
}

export async function countJobsByStatus(reader: SqlReader, query: string): Promise<JobStatusCounts> {
  const terms = splitSearchTerms(query);
  const rows = await reader.getAll<{ status: JobStatus; jobCount: number }>(
    `SELECT status, count(*) AS jobCount FROM jobs WHERE ${buildSearchCondition(SEARCH_EXPRESSION, terms)} GROUP BY status`,
    terms,
  );
  return Object.fromEntries(rows.map((row) => [row.status, row.jobCount]));
}
