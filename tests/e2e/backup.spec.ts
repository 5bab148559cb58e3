import {
  chooseFile,
  confirmRestore,
  enterNewPassword,
  submitPassword,
  waitForUnlockedForm,
} from "@tests/support/backup-preview";
import { expect, test } from "@tests/support/preview-test";

test("a downloaded backup restores after a reinstall and survives a reload", async ({ preview, page }) => {
  await preview.open("/backup/create?demo");
  await waitForUnlockedForm(preview);
  await enterNewPassword(preview);
  const file = await preview.receiveSharedFile(() => preview.press("Create backup"));

  await preview.open("/?reinstall");
  await preview.press("Restore a backup");
  await chooseFile(preview, "backup:open.backup.choose", file);
  await submitPassword(preview);
  await confirmRestore(preview);
  await expect(preview.getText("Backup restored.")).toBeVisible();
  await page.reload();

  await expect(
    preview
      .getControl(/Boiler swap/)
      .locator("img")
      .first(),
  ).toBeVisible();
});
