import { screen, waitFor } from "@testing-library/react-native";
import { getDraftJson } from "@/db/drafts";
import { createTestWorksheet } from "@tests/support/job-forms";
import { createAppContext, enterText, press, renderApp } from "@tests/support/render-app";

test("after a force-quit, Resume draft restores the typed defect", async () => {
  const context = await createAppContext();
  const job = await createTestWorksheet(context);
  const app = await renderApp(context.device, `/job/${job.id}`);
  await press("Add defect");
  await enterText("Description", "Cracked plaster by the fl");
  await waitFor(async () => expect(await getDraftJson(context.database, job.id)).toContain("Cracked"));

  await app.forceQuit();
  await renderApp(context.device);
  await press(/Resume draft.*Boiler swap/);

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Cracked plaster by the fl");
});
