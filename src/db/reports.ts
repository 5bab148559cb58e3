import type { Report } from "@/domain/report";
import { buildSearchText } from "@/domain/search-text";
import type { SqlReader, Transaction } from "./database";
import { insertRows } from "./rows";

export const REPORT_COLUMNS = `id, jobId, reportNumber, type, paper, docLang, jobTitle, customerName, pdfPath, coverPath,
  pageCount, byteLength, sha256, signerName, signaturePngPath, acceptedAt, finalisedAt`;

export async function insertReport(transaction: Transaction, report: Report): Promise<void> {
  const searchText = buildSearchText(report.jobTitle, report.customerName, report.reportNumber, report.signerName);
  await insertRows(transaction, "reports", [{ ...report, searchText }]);
}

export function getReport(reader: SqlReader, id: string): Promise<Report | null> {
  return reader.getFirst<Report>(`SELECT ${REPORT_COLUMNS} FROM reports WHERE id = ?`, [id]);
}

export function findReport(
  reader: SqlReader,
  { jobId, reportNumber, acceptedAt }: Pick<Report, "jobId" | "reportNumber" | "acceptedAt">,
): Promise<Report | null> {
  return reader.getFirst<Report>(
    `SELECT ${REPORT_COLUMNS} FROM reports WHERE jobId = ? AND reportNumber = ? AND acceptedAt IS ?`,
    [jobId, reportNumber, acceptedAt],
  );
}
