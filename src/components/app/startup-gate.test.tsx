import { screen } from "@testing-library/react-native";
import { damageTable } from "@tests/support/damage-table";
import { createTestJob } from "@tests/support/fixtures";
import { createAppContext, press, renderApp } from "@tests/support/render-app";

test("a normal start opens the Jobs tab", async () => {
  const { device } = await createAppContext();

  await renderApp(device);

  expect(await screen.findByRole("tab", { name: "Jobs" })).toBeSelected();
});

test("a missing key shows the recovery screen", async () => {
  const { device } = await createAppContext();
  device.deleteKey();

  await renderApp(device);

  expect(await screen.findByText("Restore from a backup")).toBeOnTheScreen();
});

test("Retry starts the app after a key store error", async () => {
  const { device } = await createAppContext();
  jest.spyOn(device.keyStore, "getKey").mockRejectedValueOnce(new Error("Keychain is locked"));
  await renderApp(device);

  await press("Retry");

  expect(await screen.findByRole("tab", { name: "Jobs" })).toBeSelected();
});

test("a damaged page that a screen reads shows the recovery screen", async () => {
  const context = await createAppContext();
  await createTestJob(context);
  await damageTable(context, "jobs");

  await renderApp(context.device);

  expect(await screen.findByText("Some data is damaged")).toBeOnTheScreen();
});
