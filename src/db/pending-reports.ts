import type { PendingReport, PreparedReport } from "@/domain/report/report-content";
import { listReportFilePaths } from "@/domain/report/report-files";
import type { SqlReader, Transaction } from "./database";
import { insertRows } from "./rows";

/** Also lists the files of `content`, which are then kept until the pending report is deleted. */
export async function insertPendingReport(
  transaction: Transaction,
  { jobId, jobRevision, content }: PreparedReport,
): Promise<void> {
  if (!content.signature) {
    throw new Error(`content.signature of report ${content.reportNumber} is null`);
  }
  const { pngPath, signedAt } = content.signature;
  await insertRows(transaction, "pending_reports", [
    { jobId, jobRevision, content, signaturePngPath: pngPath, signedAt },
  ]);
  await insertRows(
    transaction,
    "pending_report_files",
    listReportFilePaths(content).map((path) => ({ jobId, path })),
  );
}

export async function findPendingReport(reader: SqlReader, jobId: string): Promise<PendingReport | null> {
  const row = await reader.getFirst<{ content: string; jobRevision: number; revision: number; signedAt: string }>(
    "SELECT content, jobRevision, revision, signedAt FROM pending_reports JOIN jobs ON jobs.id = jobId WHERE jobId = ?",
    [jobId],
  );
  if (!row) {
    return null;
  }
  const content = JSON.parse(row.content);
  return {
    jobId,
    jobRevision: row.jobRevision,
    content,
    signerName: content.signature.signerName,
    signedAt: row.signedAt,
    hasJobChanged: row.revision !== row.jobRevision,
  };
}

export async function deletePendingReport(transaction: Transaction, jobId: string): Promise<void> {
  await transaction.run("DELETE FROM pending_reports WHERE jobId = ?", [jobId]);
}
