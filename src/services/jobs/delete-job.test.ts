import { getJob } from "@/db/jobs";
import { listJobPhotos } from "@/db/photos";
import { getReport } from "@/db/reports";
import { finaliseDescribedReport } from "@dev/job-description/finalise-described-report";
import { expectConsistentStorage, FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { getStoredFileUri, stageFile } from "../storage/stored-files";
import { deleteJob } from "./delete-job";

async function createJobWithPhotos(context) {
  const job = await createTestJob(context);
  await createTestPhoto(context, job.id);
  await createTestPhoto(context, job.id);
  return job;
}

test("deleting a job deletes its photo files", async () => {
  const context = await createTestContext();
  const job = await createJobWithPhotos(context);

  await deleteJob(context, job.id);

  expect(await context.device.files.listDirectory(`${context.dataDirectory}/photos`)).toEqual([]);
});

test("an archived report outlives its job", async () => {
  const context = await createTestContext();
  const job = await createJobWithPhotos(context);
  const report = await finaliseDescribedReport(context, job.id, { acceptance: { signerName: "Alex", remarks: "" } });

  await deleteJob(context, job.id);

  expect(await getReport(context.database, report.id)).toMatchObject({ jobId: null, jobTitle: "Boiler swap" });
  await expectConsistentStorage(context);
});

test("deleting a job keeps a file that another operation has staged", async () => {
  const context = await createTestContext();
  const { files } = context.device;
  const job = await createJobWithPhotos(context);
  const path = await stageFile(context, { directory: "photos", extension: "jpg" }, (uri) =>
    files.writeBytes(uri, Uint8Array.of(1)),
  );

  await deleteJob(context, job.id);

  expect(await files.getFileSize(getStoredFileUri(context, path))).toBe(1);
});

test.each(FAULT_MODES)("a job is deleted wholly or not at all, with a %s fault at any write", async (mode) => {
  await runWithEveryFault(mode, {
    arrange: createJobWithPhotos,
    act: (context, job) => deleteJob(context, job.id),
    async verify({ database }, { status, arranged: job }) {
      const isDeleted = (await getJob(database, job.id)) === null;
      expect(await listJobPhotos(database, job.id)).toHaveLength(isDeleted ? 0 : 2);
      expect(isDeleted ? ["resolved", "killed"] : ["rejected", "killed"]).toContain(status);
    },
  });
});
