import { screen } from "@testing-library/react-native";
import { listJobReports } from "@/db/archive";
import { getJob } from "@/db/jobs";
import { listJobPhotos } from "@/db/photos";
import { refreshEntitlement } from "@/services/purchase/entitlement";
import { readSharedPdfText } from "@tests/support/archive-fixtures";
import { createAppContext, press, waitUntilGone } from "@tests/support/render-app";
import { openReportBuilder, waitForShareSheet } from "@tests/support/report-flow";
import { signHandover } from "@tests/support/signing";

async function createLockedContext() {
  const context = await createAppContext();
  context.device.billing.setScenario("success");
  await refreshEntitlement(context);
  return context;
}

test("Finalise without the unlock opens the purchase screen and leaves the job intact", async () => {
  const context = await createLockedContext();
  const { job } = await openReportBuilder(context);
  const photos = await listJobPhotos(context.database, job.id);
  await press(/Photo report/, "radio");
  await press("Preview");

  await press("Finalise");

  expect(await screen.findByRole("heading", { name: "Unlock Jobseal" })).toBeOnTheScreen();
  expect(await getJob(context.database, job.id)).toEqual(job);
  expect(await listJobPhotos(context.database, job.id)).toEqual(photos);
  expect(await listJobReports(context.database, job.id)).toEqual([]);
});

test("the preview shows the lock before the customer signs", async () => {
  await openReportBuilder(await createLockedContext());

  await press("Preview");

  await screen.findByRole("button", { name: "Collect acceptance" });
  expect(await screen.findByText("Finalising is locked")).toBeOnTheScreen();
});

test("a signature that was given before the purchase is finalised after it", async () => {
  const context = await createLockedContext();
  await openReportBuilder(context);
  await signHandover("Alex Morgan");
  await press("Finalise");
  await screen.findByText("Your report and signature are saved");

  await press("Unlock for £14.99");
  await screen.findByText("Signed by Alex Morgan");
  await waitUntilGone("Finalising is locked");
  await press("Finalise");

  await waitForShareSheet(context.device);
  expect(await readSharedPdfText(context.device)).toContain("Alex Morgan");
});
