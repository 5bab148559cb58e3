import { getDataCounts } from "@/db/data-counts";
import { getJobSections } from "@/db/job-sections";
import { getJob } from "@/db/jobs";
import { listJobPhotos } from "@/db/photos";
import { createCompleteJob, fillEveryTable, readAllData } from "@tests/support/backup-data";
import {
  createBackupBytes,
  createPackageBytes,
  decodeContent,
  encodeContent,
  listDataDirectories,
  openBytes,
} from "@tests/support/containers";
import { expectConsistentStorage, FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestCustomer } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { deleteJob } from "../jobs/delete-job";
import { importPackage } from "./import-package";

let original;
let content;

beforeAll(async () => {
  const source = await createTestContext();
  await createTestCustomer(source, { name: "Other customer" });
  original = await fillEveryTable(source);
  content = await decodeContent(await createPackageBytes(source, original.job.id));
});

async function openPackage(device, edit = () => undefined) {
  const editedContent = { ...content, tables: JSON.parse(JSON.stringify(content.tables)), files: [...content.files] };
  edit(editedContent);
  return openBytes(device, await encodeContent(editedContent));
}

async function importInto(context, edit) {
  return importPackage(context, await openPackage(context.device, edit));
}

test("a package holds one job and nothing of any other job or customer", () => {
  const rowCounts = Object.fromEntries(Object.entries(content.tables).map(([name, rows]) => [name, rows.length]));

  expect(rowCounts).toEqual({
    customers: 1,
    jobs: 1,
    work_items: 1,
    checklist_items: 1,
    defects: 1,
    time_entries: 1,
    materials: 1,
    photos: 2,
    reports: 1,
  });
  expect(content.files).toHaveLength(5);
});

test("pairs, markup and defect photos follow the new photo ids", async () => {
  const context = await createTestContext();

  const { jobId } = await importInto(context);

  const [beforePhoto, afterPhoto] = await listJobPhotos(context.database, jobId);
  expect(beforePhoto).toMatchObject({
    pairRole: "before",
    pairId: expect.any(String),
    markup: original.beforePhoto.markup,
  });
  expect(afterPhoto).toMatchObject({ pairRole: "after", pairId: beforePhoto.pairId, note: "Új 🔧" });
  expect((await getJobSections(context.database, jobId)).defects).toMatchObject([{ photoIds: [afterPhoto.id] }]);
});

test("a report keeps its bytes, hash and number", async () => {
  const context = await createTestContext();

  const { jobId } = await importInto(context);

  expect(await context.database.getAll("SELECT jobId, reportNumber, sha256 FROM reports")).toEqual([
    { jobId, reportNumber: "270110-K7Q4", sha256: original.report.sha256 },
  ]);
  await expectConsistentStorage(context);
});

test("importing on the device that made the package changes no existing row or file", async () => {
  const context = await createTestContext();
  const { job } = await createCompleteJob(context);
  const previousData = await readAllData(context);

  await importPackage(context, await openBytes(context.device, await createPackageBytes(context, job.id)));

  const { rows, hashes } = await readAllData(context);
  expect(Object.values(rows).flat()).toEqual(expect.arrayContaining(Object.values(previousData.rows).flat()));
  expect(hashes).toMatchObject(previousData.hashes);
  expect(await getDataCounts(context.database)).toEqual({
    jobCount: 2,
    customerCount: 1,
    photoCount: 4,
    reportCount: 2,
  });
});

test("deleting one of two imports leaves the other whole", async () => {
  const context = await createTestContext();
  const [first, second] = [await importInto(context), await importInto(context)];

  await deleteJob(context, first.jobId);

  expect(await listJobPhotos(context.database, second.jobId)).toHaveLength(2);
  await expectConsistentStorage(context);
});

test.each([
  ["an identical customer is reused", "0117 496 0001", true],
  ["a customer with another phone number is not reused", "0117 496 0002", false],
])("%s", async (_description, phone, isReused) => {
  const context = await createTestContext();
  const customer = await createTestCustomer(context, { phone });

  const { jobId } = await importInto(context);

  expect((await getJob(context.database, jobId)).customerId === customer.id).toBe(isReused);
});

test("a job without a customer is imported", async () => {
  const context = await createTestContext();

  const { jobId } = await importInto(context, ({ tables }) => {
    delete tables.customers;
    tables.jobs[0].customerId = null;
  });

  expect(await getJob(context.database, jobId)).toMatchObject({ title: "Boiler swap", customerId: null });
});

test("a defect cannot reference a photo of the recipient", async () => {
  const context = await createTestContext();
  const { beforePhoto } = await createCompleteJob(context);

  const { jobId } = await importInto(context, ({ tables }) => (tables.defects[0].photoIds = `["${beforePhoto.id}"]`));

  expect((await getJobSections(context.database, jobId)).defects).toMatchObject([{ photoIds: [] }]);
});

test("a row without a file cannot take over a file of the recipient", async () => {
  const context = await createTestContext();
  const { beforePhoto } = await createCompleteJob(context);
  const { jobId } = await importInto(context, ({ tables, files }) => {
    tables.photos[0].filePath = beforePhoto.filePath;
    files.shift();
  });

  await deleteJob(context, jobId);

  await expectConsistentStorage(context);
});

test("the next defect number follows the highest defect", async () => {
  const context = await createTestContext();

  const { jobId } = await importInto(context, ({ tables }) => (tables.defects[0].defectNumber = 7));

  expect(await getJob(context.database, jobId)).toMatchObject({ nextDefectNumber: 8 });
});

test.each([
  ["a table that only backups hold", ({ tables }) => (tables.pending_file_deletions = [{ path: "photos/a.jpg" }])],
  ["a second job", ({ tables }) => tables.jobs.push({ ...tables.jobs[0], id: "second" })],
  ["a second customer", ({ tables }) => tables.customers.push({ ...tables.customers[0], id: "second" })],
  ["a report of no job", ({ tables }) => (tables.reports[0].jobId = null)],
  ["half a pair", ({ tables }) => Object.assign(tables.photos[0], { pairId: null, pairRole: null })],
  [
    "two rows that share a file",
    ({ tables }) => tables.photos.push({ ...tables.photos[0], id: "third", pairId: null, pairRole: null }),
  ],
])("a package with %s is refused and leaves nothing behind", async (_description, edit) => {
  const context = await createTestContext();

  await expect(importInto(context, edit)).rejects.toThrow("errors.damaged");

  expect(await listDataDirectories(context.device)).toEqual(["data-1"]);
  await expectConsistentStorage(context);
});

test("a backup is refused", async () => {
  const context = await createTestContext();
  const container = await openBytes(context.device, await createBackupBytes(context));

  await expect(importPackage(context, container)).rejects.toThrow("errors.isBackup");
});

test.each(FAULT_MODES)(
  "an import happens wholly or not at all, with a %s fault at any write",
  async (mode) => {
    const container = await openPackage((await createTestContext()).device);
    const noCounts = { jobCount: 0, customerCount: 0, photoCount: 0, reportCount: 0 };
    const allCounts = { jobCount: 1, customerCount: 1, photoCount: 2, reportCount: 1 };

    await runWithEveryFault(mode, {
      arrange: async () => undefined,
      act: (context) => importPackage(context, container),
      async verify({ database, device }, { status }) {
        const allowedCounts = { resolved: [allCounts], rejected: [noCounts], killed: [noCounts, allCounts] };
        expect(allowedCounts[status]).toContainEqual(await getDataCounts(database));
        expect(await listDataDirectories(device)).toEqual(["data-1"]);
      },
    });
  },
  120_000,
);
