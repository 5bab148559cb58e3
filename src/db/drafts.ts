import type { DraftPayload } from "@/domain/job-form/job-form";
import type { SqlReader, Transaction } from "./database";

export interface DraftSummary {
  jobId: string;
  jobTitle: string;
  savedAt: string;
}

export async function upsertDraft(transaction: Transaction, jobId: string, payload: DraftPayload): Promise<void> {
  // Selecting from jobs writes nothing when the job was deleted while its editor was open.
  await transaction.run(
    "INSERT OR REPLACE INTO drafts (jobId, payload, savedAt) SELECT id, ?, ? FROM jobs WHERE id = ?",
    [JSON.stringify(payload), new Date().toISOString(), jobId],
  );
}

export async function deleteDraft(transaction: Transaction, jobId: string): Promise<void> {
  await transaction.run("DELETE FROM drafts WHERE jobId = ?", [jobId]);
}

export async function getDraftJson(reader: SqlReader, jobId: string): Promise<string | null> {
  const row = await reader.getFirst<{ payload: string }>("SELECT payload FROM drafts WHERE jobId = ?", [jobId]);
  return row?.payload ?? null;
}

export function getLatestDraft(reader: SqlReader): Promise<DraftSummary | null> {
  return reader.getFirst<DraftSummary>(
    `SELECT jobId, (SELECT title FROM jobs WHERE id = jobId) AS jobTitle, savedAt
     FROM drafts ORDER BY savedAt DESC LIMIT 1`,
  );
}
