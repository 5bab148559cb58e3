import { deletePhotos } from "@/services/photos/delete-photos";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { expectConsistentStorage, FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { prepareTestReport, signTestReport } from "@tests/support/report-fixtures";
import { createTestContext, restartContext } from "@tests/support/test-context";
import { discardPendingReport, getPendingReport } from "./pending-report";

async function arrangeReport(context) {
  const job = await createTestJob(context);
  const photo = await createTestPhoto(context, job.id);
  return { job, photo, prepared: await prepareTestReport(context, job.id) };
}

test("a signed report survives a restart unchanged", async () => {
  const context = await createTestContext();
  const { job, prepared } = await arrangeReport(context);
  const pendingReport = await signTestReport(context, prepared);

  expect(await getPendingReport(await restartContext(context), job.id)).toEqual(pendingReport);
});

test("the signing time has its UTC offset", async () => {
  const context = await createTestContext();
  const { prepared } = await arrangeReport(context);

  const { content } = await signTestReport(context, prepared);

  expect(content.signature.time).toMatch(/^\d+ \w+ \d{4}, \d\d:\d\d \(UTC[+-]\d\d:\d\d\)$/);
});

test("a photo that is deleted after signing keeps its file, and the job counts as changed", async () => {
  const context = await createTestContext();
  const { job, photo, prepared } = await arrangeReport(context);
  await signTestReport(context, prepared);

  await deletePhotos(context, [photo.id]);

  const restartedContext = await restartContext(context);
  expect(await context.device.files.hashFile(getStoredFileUri(context, photo.filePath))).toBe(photo.sha256);
  expect(await getPendingReport(restartedContext, job.id)).toMatchObject({ hasJobChanged: true });
});

test("discarding deletes the signature and the files that only the report kept", async () => {
  const context = await createTestContext();
  const { job, photo, prepared } = await arrangeReport(context);
  await signTestReport(context, prepared);
  await deletePhotos(context, [photo.id]);

  await discardPendingReport(context, job.id);

  expect(await getPendingReport(context, job.id)).toBeNull();
  await expectConsistentStorage(context);
});

test("a second signature does not replace the first", async () => {
  const context = await createTestContext();
  const { job, prepared } = await arrangeReport(context);
  await signTestReport(context, prepared);

  await expect(signTestReport(context, prepared, { signerName: "Sam Reid" })).rejects.toThrow("alreadyPending");

  expect(await getPendingReport(context, job.id)).toMatchObject({ signerName: "Alex Morgan" });
  await expectConsistentStorage(context);
});

test("a blank signer name is refused", async () => {
  const context = await createTestContext();
  const { prepared } = await arrangeReport(context);

  await expect(signTestReport(context, prepared, { signerName: " " })).rejects.toThrow("signerNameRequired");
});

test("a report with a missing photo file cannot be signed", async () => {
  const context = await createTestContext();
  const { photo, prepared } = await arrangeReport(context);
  await context.device.files.deleteFile(getStoredFileUri(context, photo.filePath));

  await expect(signTestReport(context, prepared)).rejects.toThrow("photoUnreadable");
});

test.each(FAULT_MODES)("signing is all or nothing under a %s at any write", async (mode) => {
  await runWithEveryFault(mode, {
    arrange: arrangeReport,
    act: (context, { prepared }) => signTestReport(context, prepared),
    async verify(context, { status, arranged }) {
      expect((await getPendingReport(context, arranged.job.id)) !== null).toBe(status === "resolved");
    },
  });
});
