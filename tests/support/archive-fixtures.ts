import { cancelFileDeletions } from "@/db/pending-file-deletions";
import { insertReport } from "@/db/reports";
import { createId } from "@/services/create-id";
import { stageFile } from "@/services/storage/stored-files";
import { buildReportRow } from "@dev/node/report-rows";
import { readPdfText } from "./read-pdf";

/** Archives a signed report without printing: its PDF, cover and signature files hold a few placeholder bytes. */
export async function createTestReport(context, fields = {}) {
  const id = createId(context.device);
  const bytes = new TextEncoder().encode(`%PDF-1.7 ${id}`);
  const storeFile = (directory, extension) =>
    stageFile(context, { directory, extension }, (uri) => context.device.files.writeBytes(uri, bytes));
  const paths = {
    pdfPath: await storeFile("reports", "pdf"),
    coverPath: await storeFile("reports", "jpg"),
    signaturePngPath: await storeFile("signatures", "png"),
  };
  const report = buildReportRow({ id, ...paths, sha256: await context.device.crypto.hashBytes(bytes), ...fields });
  await context.database.runTransaction(async (transaction) => {
    await insertReport(transaction, report);
    await cancelFileDeletions(transaction, Object.values(paths));
  });
  return report;
}

/** Returns the text of the PDF that was handed to the share sheet last. */
export async function readSharedPdfText({ files, script }) {
  const { text } = await readPdfText(await files.readBytes(script.sharedFiles.at(-1).uri));
  return text;
}
