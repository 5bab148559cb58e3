import type { Job } from "@/domain/job";
import { getNextJobStatus, type JobEvent } from "@/domain/job-status";
import { buildSearchText } from "@/domain/search-text";
import type { SqlReader, Transaction } from "./database";
import { insertRows, updateRow } from "./rows";

const COLUMNS = `id, kind, title, customerId, siteAddress, lat, lng, startAt, endAt, status, revision, nextDefectNumber,
  createdAt, updatedAt`;

function toRow(job: Job): Job & { searchText: string } {
  return { ...job, searchText: buildSearchText(job.title, job.siteAddress) };
}

export async function insertJob(transaction: Transaction, job: Job): Promise<void> {
  await insertRows(transaction, "jobs", [toRow(job)]);
}

export async function updateJob(transaction: Transaction, job: Job): Promise<void> {
  await updateRow(transaction, "jobs", job.id, toRow(job));
}

export function getJob(reader: SqlReader, id: string): Promise<Job | null> {
  return reader.getFirst<Job>(`SELECT ${COLUMNS} FROM jobs WHERE id = ?`, [id]);
}

export async function getRequiredJob(reader: SqlReader, id: string): Promise<Job> {
  const job = await getJob(reader, id);
  if (!job) {
    throw new Error(`No job has id ${id}`);
  }
  return job;
}

/** Applies `event` to the job's status, revision and update time. Call it in the transaction of the change. */
export async function recordJobEvent(transaction: Transaction, jobId: string, event: JobEvent): Promise<void> {
  const job = await getRequiredJob(transaction, jobId);
  const isChange = event === "titleChanged" || event === "contentChanged";
  await updateRow(transaction, "jobs", jobId, {
    status: getNextJobStatus(job.status, event),
    revision: isChange ? job.revision + 1 : job.revision,
    updatedAt: new Date().toISOString(),
  });
}

export interface JobContentCounts {
  photoCount: number;
  defectCount: number;
  reportCount: number;
  pendingReportCount: number;
}

export async function countJobContent(reader: SqlReader, jobId: string): Promise<JobContentCounts | null> {
  return reader.getFirst<JobContentCounts>(
    `SELECT (SELECT count(*) FROM photos WHERE jobId = jobs.id)
              + (SELECT count(*) FROM pending_photos WHERE jobId = jobs.id) AS photoCount,
            (SELECT count(*) FROM defects WHERE jobId = jobs.id) AS defectCount,
            (SELECT count(*) FROM reports WHERE jobId = jobs.id) AS reportCount,
            (SELECT count(*) FROM pending_reports WHERE jobId = jobs.id) AS pendingReportCount
     FROM jobs WHERE id = ?`,
    [jobId],
  );
}

/** Returns the stored files that belong to the job alone. Archived reports outlive it and are not included. */
export async function listJobFilePaths(reader: SqlReader, jobId: string): Promise<string[]> {
  const rows = await reader.getAll<{ path: string }>(
    `SELECT filePath AS path FROM photos WHERE jobId = ?
     UNION SELECT filePath FROM pending_photos WHERE jobId = ?
     UNION SELECT signaturePngPath FROM pending_reports WHERE jobId = ?`,
    [jobId, jobId, jobId],
  );
  return rows.map((row) => row.path);
}

export async function deleteJobRow(transaction: Transaction, jobId: string): Promise<void> {
  await transaction.run("DELETE FROM jobs WHERE id = ?", [jobId]);
}
