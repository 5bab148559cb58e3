import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { listJobReports } from "@/db/archive";
import { updateCompany } from "@/db/company";
import { getJob } from "@/db/jobs";
import { findPendingReport } from "@/db/pending-reports";
import { saveJob } from "@/services/jobs/save-job";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { readSharedPdfText } from "@tests/support/archive-fixtures";
import { createTestCustomer, createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createAppContext, enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";
import { findPreviewHtml, openReportBuilder, waitForShareSheet } from "@tests/support/report-flow";
import { drawSignature, signHandover } from "@tests/support/signing";
import { getDemoPhotoPath } from "@tests/support/test-context";

function setDefaultLanguage(context, defaultDocLang) {
  return context.database.runTransaction((transaction) => updateCompany(transaction, { defaultDocLang }));
}

function createDefects(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `defect${index}`,
    defectNumber: index + 1,
    description: `Loose tile in row ${index + 1}`,
    severity: "medium",
    photoIds: [],
    resolved: false,
    location: null,
    dueDate: null,
    isOutOfScope: false,
  }));
}

async function openBuilderWithDefects(context, defectCount) {
  const job = await createTestJob(context, { kind: "worksheet" });
  await saveJob(context, job.id, { sections: { defects: createDefects(defectCount) } });
  await renderApp(context.device, `/job/${job.id}/report`);
}

async function openSignatureScreen() {
  await press("Preview");
  await press("Collect acceptance");
}

test("a quick job with two photos reaches the share sheet, signed, in 12 taps", async () => {
  const context = await createAppContext();
  context.device.script.cameraPaths = ["boiler-before", "boiler-after"].map(getDemoPhotoPath);
  await renderApp(context.device);

  await press("New job");
  await enterText("Title", "Boiler swap");
  await press("Create job");
  await press("Take photo");
  await screen.findByRole("button", { name: "Photo 1" });
  await press("Take photo");
  await screen.findByRole("button", { name: "Photo 2" });
  await press("Report");
  await press("Preview");
  await press("Collect acceptance");
  await press("I accept the work", "checkbox");
  // Two more taps: one focuses the name and one closes the keyboard.
  await enterText("Your name", "Alex Morgan");
  await drawSignature();
  await press("Confirm");
  await press("Finalise");

  await waitForShareSheet(context.device);
  expect(await readSharedPdfText(context.device)).toMatch(/Photo 2.*Alex Morgan/);
});

describe("set-up", () => {
  test("a report with nothing in it says what to add", async () => {
    await openReportBuilder(await createAppContext());
    await press(/Defect list/, "radio");

    await press("Preview");

    expect(await screen.findByText(/Add a defect to the job/)).toBeOnTheScreen();
  });

  test("a closing note is still there after the builder was closed", async () => {
    const context = await createAppContext();
    const job = await createTestJob(context);
    await renderApp(context.device, `/job/${job.id}`);
    await press("Report");
    await press(/Closing note/);
    await enterText("Closing note", "Two keys handed back");
    await press("Done");
    await waitUntilGone("Printed at the end of the report.");

    await press("Close");
    await press("Report");

    expect(await screen.findByRole("button", { name: /Two keys handed back/ })).toBeOnTheScreen();
  });
});

describe("preview", () => {
  test("a long report mounts only the pages near the screen", async () => {
    await openBuilderWithDefects(await createAppContext(), 100);

    await press("Preview");

    await screen.findByText(/^Page 1 of \d\d? · A4 · English$/);
    await findPreviewHtml();
    expect(screen.getAllByTestId("html-viewer").length).toBeLessThanOrEqual(3);
  });

  test("a pinch lays the page out at the new size", async () => {
    await openReportBuilder(await createAppContext());
    await press("Preview");
    const { width } = (await screen.findByTestId("html-viewer")).props;

    await act(() => {
      const pinch = createGestureController("page-pinch");
      pinch.begin();
      pinch.activate({ scale: 1, focalX: 100, focalY: 100 });
      pinch.update({ scale: 1.5 });
      pinch.end({ scale: 1.5 });
    });

    await waitFor(() => expect(screen.getByTestId("html-viewer").props.width).toBe(width * 1.5));
  });

  test("a report with a missing photo file names the photo and cannot be signed", async () => {
    const context = await createAppContext();
    const job = await createTestJob(context);
    const photo = await createTestPhoto(context, job.id);
    await context.device.files.deleteFile(getStoredFileUri(context, photo.filePath));
    await renderApp(context.device, `/job/${job.id}/report`);

    await press("Preview");

    await screen.findAllByText(/The file of photo 1 in this job/);
    await waitUntilGone("Collect acceptance");
    expect(screen.queryByRole("button", { name: "Send as work report" })).toBeNull();
  });

  test("Send as work report keeps the closing note and leaves the status alone", async () => {
    const context = await createAppContext();
    const { job } = await openReportBuilder(context);
    await press(/Closing note/);
    await enterText("Closing note", "Two keys handed back");
    await press("Done");
    await press("Preview");

    await press("Send as work report");

    await waitForShareSheet(context.device);
    expect(await readSharedPdfText(context.device)).toMatch(/Work report.*Two keys handed back/i);
    expect(await getJob(context.database, job.id)).toMatchObject({ status: "in_progress" });
  });
});

describe("signature", () => {
  test("the screen is in the document language", async () => {
    const context = await createAppContext();
    await setDefaultLanguage(context, "de");
    await openReportBuilder(context);

    await openSignatureScreen();

    expect(await screen.findByRole("checkbox", { name: "Ich nehme die Leistung ab" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Schließen" })).toBeOnTheScreen();
  });

  test("the name starts as the customer's contact person", async () => {
    const context = await createAppContext();
    const customer = await createTestCustomer(context, { contactPerson: "Sam Reed" });
    await openReportBuilder(context, { customerId: customer.id });

    await openSignatureScreen();

    expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("Sam Reed");
  });

  test("all 25 reservations are listed", async () => {
    await openBuilderWithDefects(await createAppContext(), 25);

    await openSignatureScreen();

    expect(await screen.findAllByText(/Loose tile in row \d+/)).toHaveLength(25);
  });

  test("remarks withdraw the words “without reservations”", async () => {
    await openReportBuilder(await createAppContext());
    await openSignatureScreen();
    await screen.findByText(/without reservations/);

    await enterText("Your reservations or remarks (optional)", "The tap still drips");

    expect(screen.queryByText(/without reservations/)).toBeNull();
  });

  test("ink from before Clear does not count towards the signature", async () => {
    await openReportBuilder(await createAppContext());
    await openSignatureScreen();
    await screen.findByLabelText("Signature pad");
    await drawSignature(30);

    await press("Clear");
    await drawSignature(5);

    expect(await screen.findByText(/your full signature/)).toBeOnTheScreen();
  });

  test("the ink is kept while the customer reads the document", async () => {
    await openReportBuilder(await createAppContext());
    await openSignatureScreen();
    await screen.findByLabelText("Signature pad");
    await drawSignature();

    await press(/Read the document/);
    await press("Done");

    expect(await screen.findByText("Still needed: a tick in the box, your name")).toBeOnTheScreen();
  });

  test("leaving with ink on the pad asks first", async () => {
    await openReportBuilder(await createAppContext());
    await openSignatureScreen();
    await screen.findByLabelText("Signature pad");
    await drawSignature();

    await press("Close");
    await press("Leave");

    expect(await screen.findByRole("button", { name: "Collect acceptance" })).toBeOnTheScreen();
  });
});

describe("a signed report", () => {
  test("waits on its job after a force-quit", async () => {
    const context = await createAppContext();
    const { job, app } = await openReportBuilder(context);
    await signHandover("Alex Morgan");
    await app.forceQuit();

    await renderApp(context.device, `/job/${job.id}`);
    await press(/Signed report waiting/);

    expect(await screen.findByText("Signed by Alex Morgan")).toBeOnTheScreen();
  });

  test("says that the job has changed since", async () => {
    const context = await createAppContext();
    const { job, app } = await openReportBuilder(context);
    await signHandover();
    await app.forceQuit();

    await saveJob(context, job.id, { details: { siteAddress: "2 Quay Street" } });
    await renderApp(context.device, `/job/${job.id}/report`);

    expect(await screen.findByText("The job has changed since it was signed")).toBeOnTheScreen();
  });

  test("does not announce a handover when the job has changed since", async () => {
    const context = await createAppContext();
    const { job } = await openReportBuilder(context);
    await signHandover();
    await saveJob(context, job.id, { details: { siteAddress: "2 Quay Street" } });

    await press("Finalise");

    await waitForShareSheet(context.device);
    expect(screen.getByRole("heading", { name: "Report archived" })).toBeOnTheScreen();
  });

  test("is discarded after a confirmation, and a new one can be set up", async () => {
    const context = await createAppContext();
    const { job } = await openReportBuilder(context);
    await signHandover();

    await press(/Discard signature/);
    await press("Discard");

    await screen.findByRole("button", { name: "Preview" });
    expect(await findPendingReport(context.database, job.id)).toBeNull();
  });

  test("is archived and shared once after a double tap on Finalise", async () => {
    const context = await createAppContext();
    const { job } = await openReportBuilder(context);
    await signHandover();
    const button = screen.getByRole("button", { name: "Finalise" });

    // One act(), so that the second tap arrives before the button is replaced.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    await waitForShareSheet(context.device);
    await screen.findByText("Unchanged");
    expect(await listJobReports(context.database, job.id)).toHaveLength(1);
    expect(context.device.script.sharedFiles).toHaveLength(1);
  });

  test("still waits after a failed print, which the user is told about", async () => {
    const context = await createAppContext();
    context.device.printer.printHtml = () => Promise.reject(new Error("ENOSPC: no space left on device"));
    const { job } = await openReportBuilder(context);
    await signHandover();

    await press("Finalise");

    await screen.findByText(/out of storage/);
    expect(screen.getByRole("button", { name: "Finalise" })).toBeEnabled();
    expect(await findPendingReport(context.database, job.id)).not.toBeNull();
  });

  test("still waits after Finalise is cancelled", async () => {
    const context = await createAppContext();
    const { printHtml } = context.device.printer;
    let releasePrinter;
    const isPrinterReleased = new Promise((resolve) => (releasePrinter = resolve));
    context.device.printer.printHtml = (...parameters) => isPrinterReleased.then(() => printHtml(...parameters));
    const { job } = await openReportBuilder(context);
    await signHandover();
    await press("Finalise");

    await press("Cancel");
    releasePrinter();

    await screen.findByRole("button", { name: "Finalise" });
    expect(await listJobReports(context.database, job.id)).toEqual([]);
    expect(await findPendingReport(context.database, job.id)).not.toBeNull();
  });
});
