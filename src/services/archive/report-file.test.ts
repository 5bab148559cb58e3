import { createTestReport } from "@tests/support/archive-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { getStoredFileUri } from "../storage/stored-files";
import { isReportFileIntact, openReport, shareReport } from "./report-file";

const OTHER_BYTES = new TextEncoder().encode("%PDF-1.7 edited");

test("sharing hands over the archived bytes under a readable name", async () => {
  const context = await createTestContext();
  const report = await createTestReport(context);

  await shareReport(context, report);

  const [{ uri }] = context.device.script.sharedFiles;
  expect(decodeURIComponent(uri)).toMatch(/\/Handover document - Boiler swap - 270110-K7Q4\.pdf$/);
  expect(await context.device.files.hashFile(uri)).toBe(report.sha256);
});

test("a viewer that saves changes does not alter the archived file", async () => {
  const context = await createTestContext();
  const report = await createTestReport(context);
  await openReport(context, report);

  await context.device.files.writeBytes(context.device.script.openedUris[0], OTHER_BYTES);

  expect(await isReportFileIntact(context, report)).toBe(true);
});

describe.each([
  ["an altered", (files, uri) => files.writeBytes(uri, OTHER_BYTES)],
  ["a missing", (files, uri) => files.deleteFile(uri)],
])("%s file", (_description, damageFile) => {
  test.each([
    ["shared", shareReport],
    ["opened", openReport],
  ])("is not %s", async (_action, handOverReport) => {
    const context = await createTestContext();
    const report = await createTestReport(context);
    await damageFile(context.device.files, getStoredFileUri(context, report.pdfPath));

    await expect(handOverReport(context, report)).rejects.toMatchObject({ messageKey: "archive:file.altered" });

    expect(context.device.script).toMatchObject({ sharedFiles: [], openedUris: [] });
  });
});
