import type { SqlReader, Transaction } from "@/db/database";
import { recordJobEvent } from "@/db/jobs";
import { cancelFileDeletions } from "@/db/pending-file-deletions";
import { deletePendingReport, findPendingReport } from "@/db/pending-reports";
import { deleteReportDraft } from "@/db/report-drafts";
import { findReport, insertReport } from "@/db/reports";
import { createTaskQueue, type TaskOptions, type TaskQueue } from "@/domain/async";
import { throwIfCancelled, UserError } from "@/domain/errors";
import type { Report } from "@/domain/report";
import type { PendingReport, PreparedReport } from "@/domain/report/report-content";
import { listReportFilePaths } from "@/domain/report/report-files";
import { listPageImages, type ReportLayout } from "@/domain/report/report-layout";
import { createId } from "../create-id";
import { assertUnlocked } from "../purchase/unlock-gate";
import type { ServiceContext } from "../service-context";
import { deleteScheduledFiles, getStoredFileUri, stageFile } from "../storage/stored-files";
import { printReport } from "./printing/print-report";
import { createReportImageLoader } from "./report-images";
import { layoutReport } from "./report-pages";

const COVER_OPTIONS = { maxEdge: 480, format: "jpeg", quality: 0.8 } as const;

/** A repeated call waits for the first, then finds its report in the archive. */
const finaliseQueues = new WeakMap<ServiceContext, TaskQueue>();

/** Rejects when the stored pending report is not the one that `prepared` was signed as. */
async function getMatchingPendingReport(reader: SqlReader, prepared: PreparedReport): Promise<PendingReport> {
  const pendingReport = await findPendingReport(reader, prepared.jobId);
  if (!pendingReport || pendingReport.content.signature?.pngPath !== prepared.content.signature?.pngPath) {
    throw new UserError("document:errors.discarded");
  }
  return pendingReport;
}

/** Returns null when the report has no photo. The print copy is the source, because it is small and has the markup. */
async function stageCover(context: ServiceContext, { content, pages }: ReportLayout): Promise<string | null> {
  const firstPhoto = pages.flatMap(listPageImages).find((element) => element.kind === "photo");
  if (!firstPhoto) {
    return null;
  }
  const { imageResizer, files } = context.device;
  const printCopyUri = await createReportImageLoader(context, content).getPrintCopyUri(firstPhoto);
  return stageFile(context, { directory: "covers", extension: "jpg" }, async (destinationUri) => {
    const { uri } = await imageResizer.resizeImage(printCopyUri, COVER_OPTIONS);
    await files.moveFile(uri, destinationUri);
  });
}

/** The job counts as handed over only when it is still what the customer accepted. */
async function completePendingReport(transaction: Transaction, prepared: PreparedReport): Promise<void> {
  const { hasJobChanged } = await getMatchingPendingReport(transaction, prepared);
  await deletePendingReport(transaction, prepared.jobId);
  if (prepared.content.type === "handover" && !hasJobChanged) {
    await recordJobEvent(transaction, prepared.jobId, "handedOver");
  }
}

async function printAndArchive(
  context: ServiceContext,
  prepared: PreparedReport,
  taskOptions: TaskOptions,
): Promise<Report> {
  const { device, database } = context;
  const { jobId, content } = prepared;
  const layout = await layoutReport(context, content);
  const pdfBytes = await printReport(context, layout, taskOptions);
  const stagedPaths: string[] = [];
  try {
    const pdfPath = await stageFile(context, { directory: "reports", extension: "pdf" }, (uri) =>
      device.files.writeBytes(uri, pdfBytes),
    );
    stagedPaths.push(pdfPath);
    const coverPath = await stageCover(context, layout);
    stagedPaths.push(...(coverPath ? [coverPath] : []));
    const sha256 = await device.crypto.hashBytes(pdfBytes);
    if ((await device.files.hashFile(getStoredFileUri(context, pdfPath))) !== sha256) {
      throw new Error(`The file ${pdfPath} differs from the ${pdfBytes.byteLength} bytes that were written`);
    }
    const report: Report = {
      id: createId(device),
      jobId,
      reportNumber: content.reportNumber,
      type: content.type,
      paper: content.paper,
      docLang: content.docLang,
      jobTitle: content.title,
      customerName: content.customerName,
      pdfPath,
      coverPath,
      pageCount: layout.pages.length,
      byteLength: pdfBytes.byteLength,
      sha256,
      signerName: content.signature?.signerName ?? null,
      signaturePngPath: content.signature?.pngPath ?? null,
      acceptedAt: content.signature?.signedAt ?? null,
      finalisedAt: new Date().toISOString(),
    };
    throwIfCancelled(taskOptions.signal);
    await database.runTransaction(async (transaction) => {
      if (content.signature) {
        await completePendingReport(transaction, prepared);
      }
      await insertReport(transaction, report);
      await deleteReportDraft(transaction, jobId, content.type);
      await cancelFileDeletions(transaction, stagedPaths);
    });
    return report;
  } finally {
    // After a failure the staged files go; after success, the files that only the pending report still used.
    await deleteScheduledFiles(context, [...stagedPaths, ...(content.signature ? listReportFilePaths(content) : [])]);
  }
}

async function finaliseOnce(
  context: ServiceContext,
  prepared: PreparedReport,
  taskOptions: TaskOptions,
): Promise<Report> {
  const { reportNumber, signature } = prepared.content;
  const acceptedAt = signature?.signedAt ?? null;
  const archivedReport = await findReport(context.database, { jobId: prepared.jobId, reportNumber, acceptedAt });
  if (archivedReport) {
    return archivedReport;
  }
  const printedReport = signature ? await getMatchingPendingReport(context.database, prepared) : prepared;
  return printAndArchive(context, printedReport, taskOptions);
}

/**
 * Prints `prepared` and archives the PDF, all or nothing. A signed report prints the content stored with its signature.
 * Repeating the call returns the same report. Progress counts pages.
 */
export async function finaliseReport(
  context: ServiceContext,
  prepared: PreparedReport,
  taskOptions: TaskOptions = {},
): Promise<Report> {
  await assertUnlocked(context);
  if (prepared.content.type === "handover" && !prepared.content.signature) {
    throw new UserError("document:errors.signatureRequired");
  }
  const enqueue = finaliseQueues.get(context) ?? createTaskQueue();
  finaliseQueues.set(context, enqueue);
  return enqueue(() => finaliseOnce(context, prepared, taskOptions));
}
