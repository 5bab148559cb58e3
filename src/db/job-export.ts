import type { Job } from "@/domain/job";
import type { SqlReader } from "./database";

export interface JobExportRow extends Pick<
  Job,
  "title" | "siteAddress" | "status" | "startAt" | "endAt" | "createdAt"
> {
  customerName: string | null;
  photoCount: number;
  defectCount: number;
  openDefectCount: number;
  totalMinutes: number;
}

/** Newest first. */
export function listJobExportRows(reader: SqlReader): Promise<JobExportRow[]> {
  return reader.getAll<JobExportRow>(
    `SELECT title, siteAddress, status, startAt, endAt, jobs.createdAt, customers.name AS customerName,
       (SELECT count(*) FROM photos WHERE jobId = jobs.id) AS photoCount,
       (SELECT count(*) FROM defects WHERE jobId = jobs.id) AS defectCount,
       (SELECT count(*) FROM defects WHERE jobId = jobs.id AND NOT resolved) AS openDefectCount,
       (SELECT coalesce(sum(minutes), 0) FROM time_entries WHERE jobId = jobs.id) AS totalMinutes
     FROM jobs LEFT JOIN customers ON customers.id = jobs.customerId
     ORDER BY jobs.createdAt DESC, jobs.id`,
  );
}
