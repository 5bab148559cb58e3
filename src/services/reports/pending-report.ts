import { format } from "date-fns/format";
import { getRequiredJob } from "@/db/jobs";
import { cancelFileDeletions, scheduleFileDeletions } from "@/db/pending-file-deletions";
import { deletePendingReport, findPendingReport, insertPendingReport } from "@/db/pending-reports";
import { UserError } from "@/domain/errors";
import type { LanguageCode } from "@/domain/language";
import { addSignatureBlock, type PendingReport, type PreparedReport } from "@/domain/report/report-content";
import { listReportFilePaths } from "@/domain/report/report-files";
import { getFormatter } from "@/i18n/format";
import type { ServiceContext } from "../service-context";
import { deleteScheduledFiles, stageFile } from "../storage/stored-files";
import { assertReportFilesExist } from "./report-images";

export interface Signing {
  signerName: string;
  /** Blank for none. */
  remarks: string;
  signaturePng: Uint8Array;
}

/** 10 January 2027, 15:42 (UTC+01:00) */
function formatSigningTime(instant: string, language: LanguageCode): string {
  const { formatLongDate, formatTime } = getFormatter(language);
  return `${formatLongDate(instant)}, ${formatTime(instant)} (UTC${format(new Date(instant), "xxx")})`;
}

/** Stores the signature with the content that was shown, until it is finalised or discarded. It needs no unlock. */
export async function signReport(
  context: ServiceContext,
  { jobId, jobRevision, content: shownContent }: PreparedReport,
  signing: Signing,
): Promise<PendingReport> {
  const signerName = signing.signerName.trim();
  if (signerName === "") {
    throw new UserError("document:errors.signerNameRequired");
  }
  const signedAt = new Date().toISOString();
  // A signed report cannot be edited, so one with a missing file could never be finalised.
  await assertReportFilesExist(context, shownContent);
  const pngPath = await stageFile(context, { directory: "signatures", extension: "png" }, (uri) =>
    context.device.files.writeBytes(uri, signing.signaturePng),
  );
  const time = formatSigningTime(signedAt, shownContent.docLang);
  const signature = { signerName, remarks: signing.remarks.trim(), pngPath, signedAt, time };
  const report = { jobId, jobRevision, content: { ...addSignatureBlock(shownContent), signature } };
  try {
    return await context.database.runTransaction(async (transaction) => {
      if (await findPendingReport(transaction, jobId)) {
        throw new UserError("document:errors.alreadyPending");
      }
      await insertPendingReport(transaction, report);
      await cancelFileDeletions(transaction, [pngPath]);
      const job = await getRequiredJob(transaction, jobId);
      return { ...report, signerName, signedAt, hasJobChanged: job.revision !== jobRevision };
    });
  } catch (error) {
    await deleteScheduledFiles(context, [pngPath]);
    throw error;
  }
}

export function getPendingReport(context: ServiceContext, jobId: string): Promise<PendingReport | null> {
  return findPendingReport(context.database, jobId);
}

/** Deletes the signature, and the files that only the pending report still used. */
export async function discardPendingReport(context: ServiceContext, jobId: string): Promise<void> {
  const releasedPaths = await context.database.runTransaction(async (transaction) => {
    const pendingReport = await findPendingReport(transaction, jobId);
    if (!pendingReport?.content.signature) {
      return [];
    }
    await deletePendingReport(transaction, jobId);
    await scheduleFileDeletions(transaction, [pendingReport.content.signature.pngPath]);
    return listReportFilePaths(pendingReport.content);
  });
  await deleteScheduledFiles(context, releasedPaths);
}
