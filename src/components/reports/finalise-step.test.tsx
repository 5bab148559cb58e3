import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listJobReports } from "@/db/archive";
import { findPendingReport } from "@/db/pending-reports";
import { saveJob } from "@/services/jobs/save-job";
import { createAppContext, press, renderApp } from "@tests/support/render-app";
import { openReportBuilder, waitForShareSheet } from "@tests/support/report-flow";
import { signHandover } from "@tests/support/signing";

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
    let abortPrint;
    context.device.printer.printHtml = () => new Promise((_resolve, reject) => (abortPrint = reject));
    const { job } = await openReportBuilder(context);
    await signHandover();
    await press("Finalise");
    await waitFor(() => expect(abortPrint).toBeDefined());

    await press("Cancel");

    await screen.findByRole("button", { name: "Finalise" });
    expect(await listJobReports(context.database, job.id)).toEqual([]);
    expect(await findPendingReport(context.database, job.id)).not.toBeNull();
    // Ends the abandoned call, whose timeout would keep the process alive.
    abortPrint(new Error("The test has ended"));
  });
});
