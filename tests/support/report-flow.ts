import { screen, waitFor } from "@testing-library/react-native";
import { createTestJob, createTestPhoto } from "./fixtures";
import { renderApp } from "./render-app";
import { setJobSections } from "./report-fixtures";

/** Creates the job "Boiler swap" with one photo, and starts the app on its report builder. */
export async function openReportBuilder(context, jobFields = {}) {
  const job = await createTestJob(context, { siteAddress: "14 Mill Lane", ...jobFields });
  await createTestPhoto(context, job.id);
  return { job, app: await renderApp(context.device, `/job/${job.id}/report`) };
}

/** Starts the app on the report builder of a worksheet with the open defects "Loose tile in row 1" and so on. */
export async function openReportBuilderWithDefects(context, defectCount) {
  const job = await createTestJob(context, { kind: "worksheet" });
  const defects = Array.from({ length: defectCount }, (_, index) => ({
    description: `Loose tile in row ${index + 1}`,
  }));
  await setJobSections(context, job.id, { defects });
  await renderApp(context.device, `/job/${job.id}/report`);
}

/** Returns the HTML of the first preview page on screen, without its styles and images. */
export async function findPreviewHtml() {
  const [viewer] = await screen.findAllByTestId("html-viewer");
  return viewer.props.html.replace(/<style>.*?<\/style>/gs, "").replace(/data:[^"]+/g, "");
}

/** Printing starts Chromium, so this waits longer than other queries do. */
export function waitForShareSheet(device, sharedFileCount = 1) {
  return waitFor(() => expect(device.script.sharedFiles).toHaveLength(sharedFileCount), { timeout: 90_000 });
}
