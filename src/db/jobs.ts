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
