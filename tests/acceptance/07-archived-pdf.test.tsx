import { screen } from "@testing-library/react-native";
import { readSharedPdfText } from "@tests/support/archive-fixtures";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createAppContext, enterText, press, renderApp } from "@tests/support/render-app";
import { waitForShareSheet } from "@tests/support/report-flow";

test("the Archive shares the PDF with the old title after the job is renamed", async () => {
  const context = await createAppContext();
  const job = await createTestJob(context, { title: "Boiler swap" });
  await createTestPhoto(context, job.id);
  await renderApp(context.device);
  await press(/Boiler swap/);
  await press("Report");
  await press(/Photo report/, "radio");
  await press("Preview");
  await press("Finalise");
  await waitForShareSheet(context.device);
  await press("Done");

  await enterText("Job title", "Heat pump install");
  await press("Back");
  await screen.findByRole("button", { name: /Heat pump install/ });
  await press("Archive", "tab");
  await press(/^Share report/);

  await waitForShareSheet(context.device, 2);
  const text = await readSharedPdfText(context.device);
  expect(text).toContain("Boiler swap");
  expect(text).not.toContain("Heat pump install");
});
