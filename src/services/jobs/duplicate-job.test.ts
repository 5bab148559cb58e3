import { getJobSections, replaceJobSections } from "@/db/job-sections";
import { getJob } from "@/db/jobs";
import { createTestCustomer, createTestJob } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { duplicateJob } from "./duplicate-job";

test("a duplicate has the same kind, customer and site", async () => {
  const context = await createTestContext();
  const customer = await createTestCustomer(context);
  const fields = { kind: "worksheet", customerId: customer.id, siteAddress: "14 Mill Lane" };
  const job = await createTestJob(context, fields);

  const copyId = await duplicateJob(context, job.id, "Boiler swap (copy)");

  expect(await getJob(context.database, copyId)).toMatchObject({ ...fields, title: "Boiler swap (copy)" });
});

test("a duplicate has only the work items and the checklist, unticked", async () => {
  const context = await createTestContext();
  const job = await createTestJob(context);
  await context.database.runTransaction((transaction) =>
    replaceJobSections(transaction, job.id, {
      workItems: [{ id: "w1", description: "Fit boiler", done: true }],
      checklistItems: [{ id: "c1", label: "Gas test", checked: true }],
      defects: [],
      timeEntries: [{ id: "t1", date: "2027-01-08", minutes: 60, note: null }],
      materials: [{ id: "m1", name: "Pipe", quantity: 2, unit: "m" }],
    }),
  );

  const copyId = await duplicateJob(context, job.id, "Copy");

  expect(await getJobSections(context.database, copyId)).toMatchObject({
    workItems: [{ description: "Fit boiler", done: false }],
    checklistItems: [{ label: "Gas test", checked: false }],
    timeEntries: [],
    materials: [],
  });
});
