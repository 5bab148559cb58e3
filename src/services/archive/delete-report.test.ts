import { getReport } from "@/db/reports";
import { createTestReport } from "@tests/support/archive-fixtures";
import { expectConsistentStorage, FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestContext } from "@tests/support/test-context";
import { deleteReport } from "./delete-report";

test("deleting a report deletes its files and leaves the other reports", async () => {
  const context = await createTestContext();
  const deletedReport = await createTestReport(context);
  const keptReport = await createTestReport(context);

  await deleteReport(context, deletedReport);

  expect(await context.database.getAll("SELECT id FROM reports")).toEqual([{ id: keptReport.id }]);
  await expectConsistentStorage(context);
});

test.each(FAULT_MODES)("a report is deleted wholly or not at all, at every %s", (mode) =>
  runWithEveryFault(mode, {
    arrange: (context) => createTestReport(context),
    act: deleteReport,
    async verify(context, { status, arranged: report }) {
      const allowedRows = { resolved: [null], rejected: [report], killed: [null, report] }[status];
      expect(allowedRows).toContainEqual(await getReport(context.database, report.id));
    },
  }),
);
