import { screen } from "@testing-library/react-native";
import { createCompleteJob, readAllData } from "@tests/support/backup-data";
import { confirmRestore, enterNewPassword, submitPassword, waitForSharedPath } from "@tests/support/backup-screens";
import { createAppContext, press, renderApp } from "@tests/support/render-app";
import { createTestDevice, restartContext } from "@tests/support/test-context";

test("a backup restores all data after a reinstall, and only with its password", async () => {
  const context = await createAppContext();
  await createCompleteJob(context);
  const expectedData = await readAllData(context);
  const firstInstall = await renderApp(context.device, "/settings");
  await press(/Backup and restore/);
  await press("Create backup");
  await enterNewPassword("site2024!");
  await press("Create backup");
  const backupPath = await waitForSharedPath(context.device);
  await firstInstall.forceQuit();

  const device = await createTestDevice();
  device.script.documentPath = backupPath;
  const secondInstall = await renderApp(device);
  await press("Restore a backup");
  await press("Choose backup file");
  await submitPassword("site2023!");

  expect(await screen.findByText("Wrong password or damaged file")).toBeOnTheScreen();

  await submitPassword("site2024!");
  await confirmRestore();

  expect(await screen.findByRole("button", { name: /Boiler swap/ })).toBeOnTheScreen();
  await secondInstall.forceQuit();
  expect(await readAllData(await restartContext({ device }))).toEqual(expectedData);
});
