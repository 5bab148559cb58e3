import type { Report, ReportType } from "@/domain/report";
import { splitSearchTerms } from "@/domain/search-text";
import type { SqlReader, Transaction } from "./database";
import { REPORT_COLUMNS } from "./reports";
import { buildSearchCondition } from "./rows";

export interface ArchiveFilter {
  query: string;
  /** Null matches every type. */
  type: ReportType | null;
}

/** Returns one page of the matching reports, newest first. */
export function listArchivedReports(
  reader: SqlReader,
  filter: ArchiveFilter,
  page: { offset: number; limit: number },
): Promise<Report[]> {
  const terms = splitSearchTerms(filter.query);
  return reader.getAll<Report>(
    `SELECT ${REPORT_COLUMNS} FROM reports
     WHERE type = coalesce(?, type) AND ${buildSearchCondition("searchText", terms)}
     ORDER BY finalisedAt DESC, id LIMIT ? OFFSET ?`,
    [filter.type, ...terms, page.limit, page.offset],
  );
}

export function listJobReports(reader: SqlReader, jobId: string): Promise<Report[]> {
  return reader.getAll<Report>(`SELECT ${REPORT_COLUMNS} FROM reports WHERE jobId = ? ORDER BY finalisedAt DESC, id`, [
    jobId,
  ]);
}

export async function deleteReportRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.run("DELETE FROM reports WHERE id = ?", [id]);
}
