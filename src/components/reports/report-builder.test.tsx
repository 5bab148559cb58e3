import { act, screen, waitFor } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { getJob } from "@/db/jobs";
import { getReportDraft } from "@/db/report-drafts";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { readSharedPdfText } from "@tests/support/archive-fixtures";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createAppContext, enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";
import {
  findPreviewHtml,
  openReportBuilder,
  openReportBuilderWithDefects,
  waitForShareSheet,
} from "@tests/support/report-flow";
import { drawSignature } from "@tests/support/signing";
import { getDemoPhotoPath } from "@tests/support/test-context";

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

  test("a closing note that is still being typed survives a force-quit", async () => {
    const context = await createAppContext();
    const { job, app } = await openReportBuilder(context);
    await press(/Closing note/);
    await enterText("Closing note", "Two keys handed back");
    await waitFor(async () => expect(await getReportDraft(context.database, job.id)).not.toBeNull());

    await app.forceQuit();
    await renderApp(context.device, `/job/${job.id}/report`);

    expect(await screen.findByRole("button", { name: /Two keys handed back/ })).toBeOnTheScreen();
  });

  test("a camera shot that could not be added is shown before the report is made", async () => {
    const context = await createAppContext();
    const job = await createTestJob(context);
    context.device.script.cameraPaths = [getDemoPhotoPath("boiler-before")];
    jest.spyOn(context.device.files, "moveFile").mockRejectedValueOnce(new Error("ENOSPC: no space left on device"));
    await renderApp(context.device, `/job/${job.id}`);
    await press("Take photo");
    await screen.findByText("A photo is waiting to be added");

    await press("Report");

    await screen.findByRole("button", { name: "Preview" });
    expect(screen.getByText("A photo is waiting to be added")).toBeOnTheScreen();
  });
});

describe("preview", () => {
  test("a long report mounts only the pages near the screen", async () => {
    await openReportBuilderWithDefects(await createAppContext(), 100);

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
