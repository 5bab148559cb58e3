import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { insertReportRows } from "@dev/node/report-rows";
import { createTestReport } from "@tests/support/archive-fixtures";
import { createAppContext, enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";

const JOB_TITLE = /^Job \d+$/;

async function openArchiveWithTwoReports() {
  const context = await createAppContext();
  const report = await createTestReport(context);
  await createTestReport(context, {
    jobTitle: "Gutter repair",
    reportNumber: "261218-AB3D",
    type: "photo",
    finalisedAt: "2026-12-18T12:00:00.000Z",
  });
  await renderApp(context.device, "/archive");
  await screen.findByText("Boiler swap");
  return { context, report };
}

function scrollArchive(y) {
  return fireEvent.scroll(screen.getByTestId("archive-list"), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: y + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

test("reports are listed under their month, newest first", async () => {
  await openArchiveWithTwoReports();

  const texts = screen.getAllByText(/^(\w+ 202\d|Boiler swap|Gutter repair)$/).map((text) => text.props.children);

  expect(texts).toEqual(["January 2027", "Boiler swap", "December 2026", "Gutter repair"]);
});

test("the type filter hides the other types", async () => {
  await openArchiveWithTwoReports();

  await press("Photo", "tab");

  await waitUntilGone("Boiler swap");
  expect(screen.getByText("Gutter repair")).toBeOnTheScreen();
});

test("a search without results offers to show all reports", async () => {
  await openArchiveWithTwoReports();
  await enterText("Search job, customer or number", "roof");

  await press("Show all reports");

  expect(await screen.findByText("Boiler swap")).toBeOnTheScreen();
});

test("a report is deleted after a confirmation that names it", async () => {
  await openArchiveWithTwoReports();
  await press(/Boiler swap/);
  await press("More");
  await press(/Delete report/);
  await screen.findByText(/Handover document 270110-K7Q4 \(Boiler swap\).*signature of Alex Morgan/);

  await press("Delete");

  await screen.findByText("Gutter repair");
  await waitUntilGone("Boiler swap");
  expect(screen.getByText("Report deleted")).toBeOnTheScreen();
});

test("Open hands the PDF to the system viewer", async () => {
  const { context } = await openArchiveWithTwoReports();
  await press(/Boiler swap/);

  await press("Open PDF");

  await waitFor(() => expect(context.device.script.openedUris).toEqual([expect.stringMatching(/K7Q4\.pdf$/)]));
});

test("sharing a report whose file is missing says so", async () => {
  const { context, report } = await openArchiveWithTwoReports();
  await context.device.files.deleteFile(getStoredFileUri(context, report.pdfPath));

  await press("Share report 270110-K7Q4 again");

  expect(await screen.findByText("File altered or missing")).toBeOnTheScreen();
});

test("the screen of an altered report says so and cannot share it", async () => {
  const { context, report } = await openArchiveWithTwoReports();
  await context.device.files.writeBytes(getStoredFileUri(context, report.pdfPath), new Uint8Array([1]));

  await press(/Boiler swap/);

  await screen.findByText("File altered or missing");
  expect(screen.getByRole("button", { name: "Share again" })).toBeDisabled();
});

test("an Archive of 5,000 reports mounts only the rows near the screen, also after loading more", async () => {
  const context = await createAppContext();
  await insertReportRows(context, 5000);
  await renderApp(context.device, "/archive");
  await screen.findByText("Job 1");

  await waitFor(async () => {
    await scrollArchive(6000);
    expect(screen.getByText("Job 65")).toBeOnTheScreen();
  });

  expect(screen.queryByText("Job 10")).toBeNull();
  expect(screen.getAllByText(JOB_TITLE).length).toBeLessThan(30);
});
