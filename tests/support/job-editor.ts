import { screen, waitFor } from "@testing-library/react-native";
import { getJobSections } from "@/db/job-sections";
import { createTestWorksheet } from "./job-forms";
import { createAppContext, press, renderApp, waitUntilGone } from "./render-app";

/** Opens the job from the Jobs list, so that there is a screen to go back to. */
export async function openJob(context) {
  const app = await renderApp(context.device);
  await press(/Boiler swap/);
  await screen.findByLabelText("Job title");
  return app;
}

export async function openWorksheet(sections, fields) {
  const context = await createAppContext();
  const job = await createTestWorksheet(context, sections, fields);
  const app = await openJob(context);
  return { context, job, app, readSections: () => getJobSections(context.database, job.id) };
}

export function waitForJobsList() {
  return waitFor(() => expect(screen.queryByLabelText("Job title", { includeHiddenElements: true })).toBeNull());
}

export async function leaveEditor() {
  await press("Back");
  await waitForJobsList();
}

export async function closeSheet() {
  await press("Close");
  await waitUntilGone("Done");
}
