import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { getCompany } from "@/db/company";
import { getDataCounts } from "@/db/data-counts";
import { getJobSections } from "@/db/job-sections";
import { listJobPhotos } from "@/db/photos";
import { getReportDraft } from "@/db/report-drafts";
import { getRecordTables } from "@/domain/backup/container-tables";
import { expectConsistentStorage } from "@tests/support/faults";
import { createTestDevice, restartContext } from "@tests/support/test-context";
import { loadJobForm } from "../jobs/drafts";
import { resumePhotoQueue } from "../photos/resume-photo-queue";
import { getPendingReport } from "../reports/pending-report";
import { layoutReport } from "../reports/report-pages";
import { openContainer } from "./open-container";
import { restoreBackup } from "./restore-backup";

// Users hold files like this one. When a test here fails, change the app and never the fixture.
const FIXTURE_URI = pathToFileURL(join(__dirname, "../../../tests/fixtures/backup-version-1.jobseal")).href;

function openFixture(device) {
  return openContainer(device, FIXTURE_URI, "site2024!");
}

async function restoreFixture() {
  const device = await createTestDevice();
  await restoreBackup(device, await openFixture(device), { currentContext: null });
  const context = await restartContext({ device });
  const [finishedJob, unfinishedJob] = await context.database.getAll("SELECT id FROM jobs ORDER BY title");
  return { context, finishedJobId: finishedJob.id, unfinishedJobId: unfinishedJob.id };
}

test("the fixture has a row in every table of version 1", async () => {
  const { manifest } = await openFixture(await createTestDevice());

  expect(getRecordTables("backup", 1).filter(({ name }) => !manifest.rowCounts[name])).toEqual([]);
});

test("every row has its file and every hash holds", async () => {
  const { context } = await restoreFixture();

  expect(await getDataCounts(context.database)).toEqual({
    jobCount: 2,
    customerCount: 1,
    photoCount: 2,
    reportCount: 1,
  });
  await expectConsistentStorage(context);
});

test("the company, the worksheet and its photos keep their values", async () => {
  const { context, finishedJobId } = await restoreFixture();

  const photos = await listJobPhotos(context.database, finishedJobId);

  expect(await getCompany(context.database)).toMatchObject({ addressLines: ["4 Mill Lane", "Bristol"], logoWidth: 8 });
  expect(photos).toMatchObject([
    { pairRole: "before", markup: [{ type: "arrow", color: "red", end: { x: 0.7, y: 0.6 } }] },
    { pairRole: "after", note: "Új 🔧" },
  ]);
  expect(await getJobSections(context.database, finishedJobId)).toMatchObject({
    workItems: [{ description: "Fit boiler", done: true }],
    defects: [{ description: "Flue seal is cracked", dueDate: "2027-02-01", photoIds: [photos[1].id] }],
    checklistItems: [{ label: "Gas test", checked: false }],
    timeEntries: [{ date: "2027-01-10", minutes: 90 }],
    materials: [{ name: "Copper pipe", quantity: 2.5, unit: "m" }],
  });
});

test("the draft opens", async () => {
  const { context, unfinishedJobId } = await restoreFixture();

  expect(await loadJobForm(context, unfinishedJobId)).toMatchObject({ form: { details: { siteAddress: "Mill La" } } });
});

test("the report draft keeps its options", async () => {
  const { context, unfinishedJobId } = await restoreFixture();

  expect(await getReportDraft(context.database, unfinishedJobId)).toMatchObject({ type: "handover", docLang: "de" });
});

test("the signed report can be laid out", async () => {
  const { context, unfinishedJobId } = await restoreFixture();

  const { content, signerName } = await getPendingReport(context, unfinishedJobId);

  expect(signerName).toBe("Jo Weber");
  expect((await layoutReport(context, content)).pages).not.toHaveLength(0);
});

test("the queued camera shot becomes a photo", async () => {
  const { context, unfinishedJobId } = await restoreFixture();

  await resumePhotoQueue(context);

  expect(await listJobPhotos(context.database, unfinishedJobId)).toMatchObject([{ width: 8, height: 6 }]);
});
