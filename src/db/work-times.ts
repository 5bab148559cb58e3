import type { SqlReader } from "./database";

/** Whether a job, draft, photo, signature, report or customer was saved in the open interval (`start`, `end`). */
export async function hasWorkBetween(reader: SqlReader, start: string | null, end: string | null): Promise<boolean> {
  const isInInterval = (column: string): string => `${column} > startTime AND (endTime IS NULL OR ${column} < endTime)`;
  // Adding a photo updates its job, so only the photos of recently updated jobs need a scan.
  const row = await reader.getFirst<{ hasWork: number }>(
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM jobs WHERE ${isInInterval("updatedAt")}) THEN 1
       WHEN EXISTS (SELECT 1 FROM reports WHERE ${isInInterval("finalisedAt")}) THEN 1
       WHEN EXISTS (SELECT 1 FROM pending_reports WHERE ${isInInterval("signedAt")}) THEN 1
       WHEN EXISTS (SELECT 1 FROM drafts WHERE ${isInInterval("savedAt")}) THEN 1
       WHEN EXISTS (
         SELECT 1 FROM jobs WHERE updatedAt > startTime AND (
           ${isInInterval("createdAt")}
           OR EXISTS (SELECT 1 FROM photos WHERE jobId = jobs.id AND ${isInInterval("addedAt")})
         )
       ) THEN 1
       ELSE EXISTS (SELECT 1 FROM customers WHERE ${isInInterval("createdAt")} OR ${isInInterval("updatedAt")})
     END AS hasWork
     FROM (SELECT ? AS startTime, ? AS endTime)`,
    [start ?? "", end],
  );
  return row?.hasWork === 1;
}

export async function getFirstReportTime(reader: SqlReader): Promise<string | null> {
  const row = await reader.getFirst<{ finalisedAt: string | null }>(
    "SELECT min(finalisedAt) AS finalisedAt FROM reports",
  );
  return row?.finalisedAt ?? null;
}
