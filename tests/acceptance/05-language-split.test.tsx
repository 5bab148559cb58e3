import { screen } from "@testing-library/react-native";
import { createAppContext, press } from "@tests/support/render-app";
import { findPreviewHtml, openReportBuilder } from "@tests/support/report-flow";

test("a German report has German headings while the app stays English", async () => {
  await openReportBuilder(await createAppContext());

  await press(/Document language/);
  await press("Deutsch", "radio");
  await press("Preview");

  const html = await findPreviewHtml();
  expect(html).toMatch(/Abnahmeprotokoll/i);
  expect(html).toMatch(/Einsatzort/i);
  expect(html).not.toMatch(/Handover document/i);
  expect(screen.getByRole("heading", { name: "Preview" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Collect acceptance" })).toBeOnTheScreen();
});
