import { createTestCustomer, createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { countJobsByStatus, listJobSummaries } from "./job-summaries";
import { recordJobEvent } from "./jobs";

async function listTitles(context, filter = {}, page = { offset: 0, limit: 30 }) {
  const jobs = await listJobSummaries(context.database, { query: "", status: null, ...filter }, page);
  return jobs.map((job) => job.title);
}

async function createSearchableJobs() {
  const context = await createTestContext();
  const customer = await createTestCustomer(context, { name: "Szűcs Kft." });
  await createTestJob(context, { title: "Boiler swap", customerId: customer.id, siteAddress: "Königstraße 4" });
  await createTestJob(context, { title: "Gutter 100% clear" });
  return context;
}

test.each([
  ["BOILER", ["Boiler swap"]],
  ["szucs", ["Boiler swap"]],
  ["konigstrasse", ["Boiler swap"]],
  ["szucs boiler", ["Boiler swap"]],
  ["%", ["Gutter 100% clear"]],
  ["szucs gutter", []],
])("the query %s finds %j", async (query, expectedTitles) => {
  const context = await createSearchableJobs();

  expect(await listTitles(context, { query })).toEqual(expectedTitles);
});

test("a status filter lists only jobs with that status", async () => {
  const context = await createSearchableJobs();

  expect(await listTitles(context, { status: "draft" })).toEqual(["Gutter 100% clear"]);
});

test("status counts follow the query", async () => {
  const context = await createSearchableJobs();

  expect(await countJobsByStatus(context.database, "boiler")).toEqual({ in_progress: 1 });
});

test("the most recently changed job is on the first page", async () => {
  const context = await createTestContext();
  const olderJob = await createTestJob(context, { title: "Older" });
  await createTestJob(context, { title: "Newer" });
  await new Promise((resolve) => setTimeout(resolve, 5));

  await context.database.runTransaction((transaction) => recordJobEvent(transaction, olderJob.id, "contentChanged"));

  expect(await listTitles(context, {}, { offset: 0, limit: 1 })).toEqual(["Older"]);
});

test("a summary has the photo count and the first three photos", async () => {
  const context = await createTestContext();
  const job = await createTestJob(context);
  const photos = [];
  for (let index = 0; index < 4; index += 1) {
    photos.push(await createTestPhoto(context, job.id));
  }

  const [summary] = await listJobSummaries(context.database, { query: "", status: null }, { offset: 0, limit: 1 });

  expect(summary).toMatchObject({
    photoCount: 4,
    coverPhotos: photos.slice(0, 3).map(({ filePath }) => ({ filePath, markup: [] })),
  });
});
