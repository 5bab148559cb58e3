import { screen } from "@testing-library/react-native";
import { getJob } from "@/db/jobs";
import { createAppContext, enterText, press } from "@tests/support/render-app";
import { openReportBuilder, waitForShareSheet } from "@tests/support/report-flow";
import { drawSignature, signHandover } from "@tests/support/signing";

test("Confirm stays disabled with an empty pad, and says what is missing", async () => {
  await openReportBuilder(await createAppContext());
  await press("Preview");
  await press("Collect acceptance");

  await press("I accept the work", "checkbox");
  await enterText("Your name", "Alex Morgan");

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  expect(screen.getByText("Still needed: your signature")).toBeOnTheScreen();
});

test("Confirm stays disabled without the tick", async () => {
  await openReportBuilder(await createAppContext());
  await press("Preview");
  await press("Collect acceptance");

  await enterText("Your name", "Alex Morgan");
  await drawSignature();

  expect(await screen.findByText("Still needed: a tick in the box")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("Confirm returns to the builder, and Finalise hands the job over", async () => {
  const context = await createAppContext();
  const { job } = await openReportBuilder(context);

  await signHandover();
  expect(await getJob(context.database, job.id)).toMatchObject({ status: "in_progress" });
  await press("Finalise");

  await waitForShareSheet(context.device);
  expect(screen.getByRole("heading", { name: "Handed over" })).toBeOnTheScreen();
  expect(await getJob(context.database, job.id)).toMatchObject({ status: "handed_over" });
});
