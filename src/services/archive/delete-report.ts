import { deleteReportRow } from "@/db/archive";
import { scheduleFileDeletions } from "@/db/pending-file-deletions";
import type { Report } from "@/domain/report";
import type { ServiceContext } from "../service-context";
import { deleteScheduledFiles } from "../storage/stored-files";

/** Deletes the report with its PDF, cover and signature. The job and its status stay as they are. */
export async function deleteReport(context: ServiceContext, report: Report): Promise<void> {
  const paths = [report.pdfPath, report.coverPath, report.signaturePngPath].filter((path) => path !== null);
  await context.database.runTransaction(async (transaction) => {
    await deleteReportRow(transaction, report.id);
    await scheduleFileDeletions(transaction, paths);
  });
  await deleteScheduledFiles(context, paths);
}
