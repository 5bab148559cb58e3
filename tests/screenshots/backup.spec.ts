import {
  chooseFile,
  confirmRestore,
  enterNewPassword,
  submitPassword,
  waitForUnlockedForm,
} from "@tests/support/backup-preview";
import { test } from "@tests/support/preview-test";

/** Delays every WebCrypto call of `operation`, so that a task runs long enough for a screenshot. */
function setCryptoDelay(page, operation, delayMs) {
  return page.evaluate(
    ([name, delay]) => {
      crypto.subtle[name] = async (...parameters) => {
        await new Promise((resolve) => setTimeout(resolve, delay));
        return SubtleCrypto.prototype[name].apply(crypto.subtle, parameters);
      };
    },
    [operation, delayMs],
  );
}

/** Deletes a file or directory from the first data directory. */
function deleteDataEntry(page, entryName) {
  return page.evaluate(async (name) => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle("documents");
    await (await documents.getDirectoryHandle("data-1")).removeEntry(name, { recursive: true });
  }, entryName);
}

async function saveProgressScreenshot(preview, page, { operation, start, titleKey, name }) {
  await setCryptoDelay(page, operation, 200);
  await start();
  await preview.getText(preview.t(titleKey)).waitFor();
  await page.waitForTimeout(1000);
  await preview.saveScreenshot(name);
  await setCryptoDelay(page, operation, 0);
}

test("creating and restoring a backup", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/backup?demo");
  await preview.saveScreenshot("backup-overview");
  await preview.press(t("backup:create.backup.title"));
  await preview.saveScreenshot("backup-create");
  await enterNewPassword(preview, "site2024");
  await preview.press(t("backup:create.backup.action"));
  await preview.saveScreenshot("backup-create-mismatch");
  await enterNewPassword(preview);
  const file = await preview.receiveSharedFile(() =>
    saveProgressScreenshot(preview, page, {
      operation: "encrypt",
      start: () => preview.press(t("backup:create.backup.action")),
      titleKey: "backup:progress.write.files",
      name: "backup-create-running",
    }),
  );
  await preview.saveScreenshot("backup-question");
  await preview.press(t("backup:create.backup.yes"));
  await preview.saveScreenshot("backup-saved");
  await preview.press(t("common:actions.done"));
  await preview.saveScreenshot("backup-overview-saved");

  await preview.press(new RegExp(t("backup:open.backup.title")));
  await preview.saveScreenshot("backup-restore");
  await chooseFile(preview, "backup:open.backup.choose", { name: "notes.txt", bytes: Buffer.from("notes") });
  await preview.saveScreenshot("backup-restore-wrong-file");
  await chooseFile(preview, "backup:open.backup.choose", { ...file, bytes: file.bytes.subarray(0, -1) });
  await submitPassword(preview, "site2023!");
  await preview.getText(t("backup:errors.damaged")).waitFor();
  await preview.saveScreenshot("backup-restore-wrong-password");
  await submitPassword(preview);
  await preview.getText(t("backup:restore.replaceTitle")).waitFor();
  await preview.saveScreenshot("backup-restore-review");
  await preview.press(t("backup:restore.action"));
  await preview.saveScreenshot("backup-restore-confirm");
  await saveProgressScreenshot(preview, page, {
    operation: "decrypt",
    start: () => preview.press(t("backup:restore.confirm")),
    titleKey: "backup:progress.read.files",
    name: "backup-restore-running",
  });
  await preview.getText(t("backup:open.unchanged")).waitFor();
  await preview.saveScreenshot("backup-restore-damaged");

  await preview.open("/?loseKey");
  await preview.saveScreenshot("backup-key-missing");
  await chooseFile(preview, "backup:open.backup.choose", file);
  await submitPassword(preview);
  await preview.getText(t("backup:restore.replaceTitle")).waitFor();
  await preview.saveScreenshot("backup-key-missing-review");
  await confirmRestore(preview);
  await preview.getText(t("backup:restore.done")).waitFor();
  await preview.saveScreenshot("backup-restored");
});

test("a handover package, and the states that block a backup", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/?demo");
  await preview.getControl(/Boiler swap/).click({ delay: 900 });
  await preview.press(new RegExp(t("jobs:menu.package")));
  await enterNewPassword(preview);
  await preview.saveScreenshot("backup-package");
  const file = await preview.receiveSharedFile(() => preview.press(t("backup:create.package.action")));
  await preview.saveScreenshot("backup-package-ready");

  await preview.open("/backup?billing=success");
  await preview.press(new RegExp(t("backup:open.package.title")));
  await preview.saveScreenshot("backup-import");
  await preview.press(t("common:actions.back"));
  await page.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 20e6, usage: 0 })));
  await preview.press(t("backup:create.backup.title"));
  await preview.saveScreenshot("backup-create-locked-no-space");
  await page.evaluate(() => delete navigator.storage.estimate);
  await preview.press(t("common:actions.back"));

  await preview.press(new RegExp(t("backup:open.backup.title")));
  await chooseFile(preview, "backup:open.backup.choose", file);
  await submitPassword(preview);
  await preview.getText(t("backup:errors.isPackage")).waitFor();
  await preview.saveScreenshot("backup-import-review");
  await preview.press(t("backup:import.action"));
  await preview.getText(t("backup:import.done")).waitFor();
  await preview.saveScreenshot("backup-imported");

  await page.clock.setFixedTime(Date.now() + 20 * 24 * 60 * 60 * 1000);
  await preview.open("/");
  await preview.getText(t("backup:reminder.oldWork")).waitFor();
  await preview.saveScreenshot("backup-reminder");
});

test("a missing file, newer work and a damaged database", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/backup/create?demo");
  await waitForUnlockedForm(preview);
  await deleteDataEntry(page, "logos");
  await enterNewPassword(preview);
  const file = await preview.receiveSharedFile(() => preview.press(t("backup:create.backup.action")));
  await preview.saveScreenshot("backup-missing-file");

  await preview.open("/customers");
  await preview.press(t("customers:newCustomer"));
  await preview.enterText(t("customers:fields.name"), "Ferry Café");
  await preview.press(t("customers:form.save"));
  await preview.getControl(t("customers:page.newJob")).waitFor();
  await preview.open("/backup/restore");
  await chooseFile(preview, "backup:open.backup.choose", file);
  await submitPassword(preview);
  await preview.getText(t("backup:restore.newerWorkTitle")).waitFor();
  await preview.saveScreenshot("backup-restore-newer-work");

  await deleteDataEntry(page, "jobseal.db");
  await preview.open("/");
  await preview.getText(t("backup:recovery.databaseDamaged.title")).waitFor();
  await preview.saveScreenshot("backup-database-damaged");
});
