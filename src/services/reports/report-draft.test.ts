import { getCompany } from "@/db/company";
import { getJob } from "@/db/jobs";
import { getReportDraft } from "@/db/report-drafts";
import { getDefaultReportOptions } from "@/domain/report/report-options";
import { createTestJob } from "@tests/support/fixtures";
import { installBlankPrinter, signTestReport } from "@tests/support/report-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { finaliseReport } from "./finalise-report";
import { prepareReport } from "./prepare-report";
import { saveReportDraft } from "./report-draft";

async function createHandoverDraft() {
  const context = await createTestContext();
  installBlankPrinter(context);
  const job = await createTestJob(context);
  const options = { ...getDefaultReportOptions(await getCompany(context.database)), closingNote: "Keys returned" };
  await saveReportDraft(context, job.id, options);
  return { context, job, options };
}

test("saving a draft leaves the job unchanged", async () => {
  const { context, job } = await createHandoverDraft();

  expect(await getJob(context.database, job.id)).toEqual(job);
});

test("finalising the report deletes its draft", async () => {
  const { context, job, options } = await createHandoverDraft();
  const signedReport = await signTestReport(context, await prepareReport(context, job.id, options));

  await finaliseReport(context, signedReport);

  expect(await getReportDraft(context.database, job.id)).toBeNull();
});

test("sending a handover as a work report keeps its draft for a later signature", async () => {
  const { context, job, options } = await createHandoverDraft();

  await finaliseReport(context, await prepareReport(context, job.id, { ...options, type: "work" }));

  expect(await getReportDraft(context.database, job.id)).toEqual(options);
});
