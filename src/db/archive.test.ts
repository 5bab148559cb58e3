import { insertReportRows } from "@dev/node/report-rows";
import { createTestReport } from "@tests/support/archive-fixtures";
import { createTestJob } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { listArchivedReports, listJobReports } from "./archive";

async function listTitles(context, filter, page = { offset: 0, limit: 30 }) {
  const reports = await listArchivedReports(context.database, { query: "", type: null, ...filter }, page);
  return reports.map((report) => report.jobTitle);
}

test("pages run from the newest report to the oldest", async () => {
  const context = await createTestContext();
  await insertReportRows(context, 5);

  expect(await listTitles(context, {}, { offset: 2, limit: 2 })).toEqual(["Job 3", "Job 4"]);
});

test.each([
  ["the title without its accents", "futes"],
  ["the customer in another letter case", "MÜLLER"],
  ["the report number", "261218-ab"],
  ["words from two fields", "muller csere"],
])("search finds a report by %s", async (_description, query) => {
  const context = await createTestContext();
  await createTestReport(context);
  await createTestReport(context, { jobTitle: "Fűtés csere", customerName: "Müller", reportNumber: "261218-AB3D" });

  expect(await listTitles(context, { query })).toEqual(["Fűtés csere"]);
});

test("a percent sign in a search is text, not a wildcard", async () => {
  const context = await createTestContext();
  await createTestReport(context);
  await createTestReport(context, { jobTitle: "50% deposit" });

  expect(await listTitles(context, { query: "%" })).toEqual(["50% deposit"]);
});

test("the type filter and the search apply together", async () => {
  const context = await createTestContext();
  await createTestReport(context, { jobTitle: "Boiler swap", type: "handover" });
  await createTestReport(context, { jobTitle: "Boiler service", type: "photo" });
  await createTestReport(context, { jobTitle: "Gutter repair", type: "photo" });

  expect(await listTitles(context, { query: "boiler", type: "photo" })).toEqual(["Boiler service"]);
});

test("a job lists only its own reports", async () => {
  const context = await createTestContext();
  const job = await createTestJob(context);
  const report = await createTestReport(context, { jobId: job.id });
  await createTestReport(context);

  expect(await listJobReports(context.database, job.id)).toEqual([report]);
});
