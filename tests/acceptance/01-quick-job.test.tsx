import { screen, within } from "@testing-library/react-native";
import { enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";
import { createTestDevice, getDemoPhotoPath } from "@tests/support/test-context";

test("a quick job with two photos shows as one card in progress", async () => {
  const device = await createTestDevice();
  device.script.cameraPaths = [getDemoPhotoPath("boiler-before"), getDemoPhotoPath("boiler-after")];
  await renderApp(device);
  await press("Skip for now");
  await waitUntilGone("Skip for now");

  await press("New job");
  await enterText("Title", "Boiler swap");
  await press("Create job");
  await press("Take photo");
  await screen.findByRole("button", { name: "Photo 1" });
  await press("Take photo");
  await screen.findByRole("button", { name: "Photo 2" });
  await press("Back");

  await screen.findByText("2 photos");
  const cards = screen.getAllByRole("button", { name: /Boiler swap/ });
  expect(cards).toHaveLength(1);
  expect(within(cards[0]).getByText("In progress")).toBeOnTheScreen();
});
