import type { ReportType } from "@/domain/report";
import type { ReportOptions } from "@/domain/report/report-options";
import type { SqlReader, Transaction } from "./database";

export async function upsertReportDraft(
  transaction: Transaction,
  jobId: string,
  options: ReportOptions,
): Promise<void> {
  // Selecting from jobs writes nothing when the job was deleted in the meantime.
  await transaction.run("INSERT OR REPLACE INTO report_drafts (jobId, options) SELECT id, ? FROM jobs WHERE id = ?", [
    JSON.stringify(options),
    jobId,
  ]);
}

export async function getReportDraft(reader: SqlReader, jobId: string): Promise<ReportOptions | null> {
  const row = await reader.getFirst<{ options: string }>("SELECT options FROM report_drafts WHERE jobId = ?", [jobId]);
  return row && JSON.parse(row.options);
}

/** Keeps a draft of another `type`, so that a handover that was sent as a work report can still be signed later. */
export async function deleteReportDraft(transaction: Transaction, jobId: string, type: ReportType): Promise<void> {
  await transaction.run("DELETE FROM report_drafts WHERE jobId = ? AND json_extract(options, '$.type') = ?", [
    jobId,
    type,
  ]);
}
