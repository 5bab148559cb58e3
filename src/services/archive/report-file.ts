import { UserError } from "@/domain/errors";
import type { Report } from "@/domain/report";
import { getReportFileName } from "../reports/report-file-name";
import type { ServiceContext } from "../service-context";
import { getStoredFileUri } from "../storage/stored-files";
import { createTemporaryFileUri } from "../storage/temporary-files";

/** Returns whether the PDF exists and has the hash that was recorded when the report was finalised. */
export async function isReportFileIntact(context: ServiceContext, report: Report): Promise<boolean> {
  const { files } = context.device;
  const uri = getStoredFileUri(context, report.pdfPath);
  return (await files.getFileSize(uri)) !== null && (await files.hashFile(uri)) === report.sha256;
}

/** Other apps get a copy under a readable name, so that one that edits the PDF cannot change the archived file. */
async function createVerifiedCopy(context: ServiceContext, report: Report): Promise<string> {
  if (!(await isReportFileIntact(context, report))) {
    throw new UserError("archive:file.altered");
  }
  const copyUri = await createTemporaryFileUri(context.device, getReportFileName(report));
  await context.device.files.copyFile(getStoredFileUri(context, report.pdfPath), copyUri);
  return copyUri;
}

export async function shareReport(context: ServiceContext, report: Report): Promise<void> {
  await context.device.sharing.shareFile(await createVerifiedCopy(context, report), "pdf");
}

/** Opens the report in the system's PDF viewer. */
export async function openReport(context: ServiceContext, report: Report): Promise<void> {
  await context.device.sharing.openPdf(await createVerifiedCopy(context, report));
}
