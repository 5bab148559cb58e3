import sharp from "sharp";
import { setStoredEntitlement } from "@/db/entitlement";
import { getJob, recordJobEvent } from "@/db/jobs";
import { CancelledError } from "@/domain/errors";
import { getErrorMessage } from "@/i18n/i18n";
import { deletePhotos } from "@/services/photos/delete-photos";
import { LockedError } from "@/services/purchase/unlock-gate";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { expectConsistentStorage, FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { installBlankPrinter, prepareTestReport, signTestReport } from "@tests/support/report-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { finaliseReport } from "./finalise-report";
import { discardPendingReport, getPendingReport } from "./pending-report";

async function arrangeSignedReport(context, options) {
  const printHtml = installBlankPrinter(context);
  const job = await createTestJob(context, { siteAddress: "14 Mill Lane" });
  const photo = await createTestPhoto(context, job.id);
  const prepared = await prepareTestReport(context, job.id, options);
  return { context, printHtml, job, photo, prepared, signed: await signTestReport(context, prepared) };
}

async function createSignedReport(options) {
  return arrangeSignedReport(await createTestContext(), options);
}

async function getState(context, jobId) {
  return {
    reportCount: (await context.database.getAll("SELECT id FROM reports")).length,
    isPending: (await getPendingReport(context, jobId)) !== null,
    status: (await getJob(context.database, jobId)).status,
  };
}

const SIGNED_STATE = { reportCount: 0, isPending: true, status: "in_progress" };
const HANDED_OVER_STATE = { reportCount: 1, isPending: false, status: "handed_over" };

test("a signed handover document is archived and hands the job over", async () => {
  const { context, job, signed } = await createSignedReport();

  const report = await finaliseReport(context, signed);

  expect(report).toMatchObject({ jobTitle: "Boiler swap", signerName: "Alex Morgan", acceptedAt: signed.signedAt });
  expect(await getState(context, job.id)).toEqual(HANDED_OVER_STATE);
  await expectConsistentStorage(context);
});

test("a job that changed after signing stays in progress", async () => {
  const { context, job, signed } = await createSignedReport();
  await context.database.runTransaction((transaction) => recordJobEvent(transaction, job.id, "contentChanged"));

  await finaliseReport(context, signed);

  expect(await getState(context, job.id)).toEqual({ reportCount: 1, isPending: false, status: "in_progress" });
});

test("a signed work report leaves the status alone", async () => {
  const { context, job, signed } = await createSignedReport({ type: "work" });

  await finaliseReport(context, signed);

  expect(await getState(context, job.id)).toEqual({ reportCount: 1, isPending: false, status: "in_progress" });
});

test("an unsigned report leaves a waiting signed one alone", async () => {
  const { context, job } = await createSignedReport();

  await finaliseReport(context, await prepareTestReport(context, job.id, { type: "work" }));

  expect(await getState(context, job.id)).toEqual({ ...SIGNED_STATE, reportCount: 1 });
});

test("a signed report prints its stored content, not the content that is passed", async () => {
  const { context, printHtml, signed } = await createSignedReport();

  await finaliseReport(context, { ...signed, content: { ...signed.content, title: "Another title" } });

  expect(printHtml.mock.calls[0][0]).not.toContain("Another title");
});

test("a photo deleted after signing is printed, and its file is deleted afterwards", async () => {
  const { context, printHtml, photo, signed } = await createSignedReport();
  await deletePhotos(context, [photo.id]);

  await finaliseReport(context, signed);

  expect(printHtml.mock.calls[0][0]).toContain('alt="Photo 1"');
  await expectConsistentStorage(context);
});

test("the cover is a small JPEG of the first photo", async () => {
  const { context, signed } = await createSignedReport();

  const { coverPath } = await finaliseReport(context, signed);

  const bytes = await context.device.files.readBytes(getStoredFileUri(context, coverPath));
  expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width: 480, height: 360 });
});

test("repeated calls print once and return the same report", async () => {
  const { context, printHtml, signed } = await createSignedReport();

  const [first, second] = await Promise.all([finaliseReport(context, signed), finaliseReport(context, signed)]);

  expect(second).toEqual(first);
  expect(printHtml).toHaveBeenCalledTimes(1);
});

test("an unsigned handover document is refused", async () => {
  const { context, prepared } = await createSignedReport();

  await expect(finaliseReport(context, prepared)).rejects.toThrow("signatureRequired");
});

test("a discarded report is refused", async () => {
  const { context, job, signed } = await createSignedReport();
  await discardPendingReport(context, job.id);

  await expect(finaliseReport(context, signed)).rejects.toThrow("discarded");
});

test("without the unlock the signed report stays waiting", async () => {
  const { context, job, signed } = await createSignedReport();
  await context.database.runTransaction((transaction) =>
    setStoredEntitlement(transaction, { basicUnlocked: false, checkedAt: null }),
  );

  await expect(finaliseReport(context, signed)).rejects.toThrow(LockedError);

  expect(await getState(context, job.id)).toEqual(SIGNED_STATE);
});

test("a failed print can be retried", async () => {
  const { context, printHtml, job, signed } = await createSignedReport();
  printHtml.mockRejectedValueOnce(new Error("The web process ended"));
  await expect(finaliseReport(context, signed)).rejects.toThrow("printFailed");

  await finaliseReport(context, signed);

  expect(await getState(context, job.id)).toEqual(HANDED_OVER_STATE);
});

test("cancelling after the last page archives nothing", async () => {
  const { context, job, signed } = await createSignedReport();
  const controller = new AbortController();
  const onProgress = ({ completedCount, totalCount }) => completedCount === totalCount && controller.abort();

  const result = finaliseReport(context, signed, { signal: controller.signal, onProgress });

  await expect(result).rejects.toThrow(CancelledError);
  expect(await getState(context, job.id)).toEqual(SIGNED_STATE);
  await expectConsistentStorage(context);
});

test("a missing photo file is named by its position in the job and in the report", async () => {
  const { context, job, photo: excludedPhoto } = await createSignedReport();
  const photo = await createTestPhoto(context, job.id);
  const prepared = await prepareTestReport(context, job.id, { type: "photo", excludedPhotoIds: [excludedPhoto.id] });
  await context.device.files.deleteFile(getStoredFileUri(context, photo.filePath));

  const error = await finaliseReport(context, prepared).catch((reason) => reason);

  expect(getErrorMessage(error, "en")).toMatch(/^The file of photo 2 in this job \(Photo 1 in the report\) is missing/);
});

test.each(FAULT_MODES)("finalising is all or nothing under a %s at any write", async (mode) => {
  await runWithEveryFault(mode, {
    arrange: arrangeSignedReport,
    act: (context, { signed }) => finaliseReport(context, signed),
    async verify(context, { status, arranged }) {
      const expectedStates = {
        resolved: [HANDED_OVER_STATE],
        rejected: [SIGNED_STATE],
        killed: [SIGNED_STATE, HANDED_OVER_STATE],
      };
      expect(expectedStates[status]).toContainEqual(await getState(context, arranged.job.id));
    },
  });
});
