import { fileURLToPath } from "node:url";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStoredEntitlement } from "@/db/entitlement";
import { getSettings, updateSettings } from "@/db/settings";
import { createBackup, createPackage } from "@/services/backup/create-container";
import { refreshEntitlement } from "@/services/purchase/entitlement";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { createCompleteJob, createUnfinishedJob } from "@tests/support/backup-data";
import { confirmRestore, enterNewPassword, submitPassword, waitForSharedPath } from "@tests/support/backup-screens";
import { PASSWORD } from "@tests/support/containers";
import { createTestJob } from "@tests/support/fixtures";
import { createAppContext, press, renderApp, waitUntilGone } from "@tests/support/render-app";
import { getDemoPhotoPath } from "@tests/support/test-context";
import { openContext } from "@dev/node/node-context";

const QUESTION = "Is the backup saved away from this phone?";

async function createSourcePath(kind, settings = {}) {
  const source = await createAppContext();
  const { job } = await createCompleteJob(source);
  await source.database.runTransaction((transaction) =>
    updateSettings(transaction, { lastBackupAt: null, ...settings }),
  );
  const { uri } = await (kind === "backup" ? createBackup(source, PASSWORD) : createPackage(source, job.id, PASSWORD));
  return fileURLToPath(uri);
}

async function startBackup(device) {
  await renderApp(device, "/backup/create");
  await enterNewPassword();
  await press("Create backup");
}

async function openFile(device, path, { url = "/backup/restore", label = "Choose backup file" } = {}) {
  device.script.documentPath = path;
  await renderApp(device, url);
  await press(label);
  await submitPassword();
}

/** Suspends the next call of `object[name]`. Returns the function that lets it continue. */
function suspendNextCall(object, name) {
  const original = object[name];
  let resume;
  const suspension = new Promise((resolve) => (resume = resolve));
  jest.spyOn(object, name).mockImplementationOnce((...parameters) => suspension.then(() => original(...parameters)));
  return resume;
}

describe("creating a backup", () => {
  test.each([
    ["1234567", "1234567", "Use at least 8 characters."],
    [PASSWORD, "site2024?", "The passwords do not match."],
  ])("the passwords %s and %s are refused", async (password, repeatedPassword, expectedMessage) => {
    await renderApp((await createAppContext()).device, "/backup/create");

    await enterNewPassword(password, repeatedPassword);
    await press("Create backup");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("too little space is shown before the user starts", async () => {
    const { device } = await createAppContext();
    device.files.getAvailableByteLength = async () => 40e6;

    await renderApp(device, "/backup/create");

    expect(await screen.findByText(/not enough space on this phone. Free 11 MB/)).toBeOnTheScreen();
  });

  test("without the unlock it opens the purchase screen", async () => {
    const context = await createAppContext();
    context.device.billing.setScenario("success");
    await refreshEntitlement(context);

    await startBackup(context.device);

    expect(await screen.findByRole("heading", { name: "Unlock Jobseal" })).toBeOnTheScreen();
  });

  test("a double tap creates one file", async () => {
    const { device } = await createAppContext();
    const openWriter = jest.spyOn(device.files, "openWriter");
    await renderApp(device, "/backup/create");
    await enterNewPassword();
    const button = screen.getByRole("button", { name: "Create backup" });

    await fireEvent.press(button);
    await fireEvent.press(button);

    await screen.findByText(QUESTION);
    expect(openWriter).toHaveBeenCalledTimes(1);
  });

  test("the screen stays awake until Cancel returns to the form", async () => {
    const { device } = await createAppContext();
    const resume = suspendNextCall(device.files, "openWriter");
    await startBackup(device);
    await waitFor(() => expect(device.script.isKeptAwake).toBe(true));

    await press("Cancel");
    resume();

    await screen.findByRole("button", { name: "Create backup" });
    expect(device.script).toMatchObject({ isKeptAwake: false, sharedFiles: [] });
  });

  test("a missing file is reported", async () => {
    const context = await createAppContext();
    const { beforePhoto } = await createCompleteJob(context);
    await context.device.files.deleteFile(getStoredFileUri(context, beforePhoto.filePath));

    await startBackup(context.device);

    expect(await screen.findByText("1 photo or document is missing from this phone")).toBeOnTheScreen();
  });

  test("Not yet shares again and sets no last backup date", async () => {
    const { device, database } = await createAppContext();
    await startBackup(device);
    await waitForSharedPath(device);

    await press("Not yet, share again");

    await waitFor(() => expect(device.script.sharedFiles).toHaveLength(2));
    expect(await getSettings(database)).toMatchObject({ lastBackupAt: null });
  });

  test("Yes ends the reminder on the Jobs list", async () => {
    const context = await createAppContext();
    await createCompleteJob(context);
    await renderApp(context.device);
    await press("Back up now");
    await enterNewPassword();
    await press("Create backup");

    await press("Yes, it is saved");
    await press("Done");

    await screen.findByRole("button", { name: /Boiler swap/ });
    await waitUntilGone("Back up now");
    expect((await getSettings(context.database)).lastBackupAt).not.toBeNull();
  });
});

test("the reminder can be dismissed", async () => {
  const context = await createAppContext();
  await createCompleteJob(context);
  await renderApp(context.device);
  await screen.findByText("Back up now");

  await press("Dismiss");

  await waitFor(() => expect(screen.queryByText("Back up now")).toBeNull());
});

describe("restoring", () => {
  test("another kind of file is refused before the password", async () => {
    const { device } = await createAppContext();
    device.script.documentPath = getDemoPhotoPath("gutter");
    await renderApp(device, "/backup/restore");

    await press("Choose backup file");

    expect(await screen.findByText(/This is not a Jobseal file/)).toBeOnTheScreen();
  });

  test("the backup's counts stand beside the phone's", async () => {
    await openFile((await createAppContext()).device, await createSourcePath("backup"));

    expect(await screen.findByLabelText("Photos, Backup 2, This phone 0")).toBeOnTheScreen();
  });

  test("work that is newer than the backup gets a warning", async () => {
    const path = await createSourcePath("backup");
    const context = await createAppContext();
    await createTestJob(context);

    await openFile(context.device, path);

    expect(await screen.findByText("This phone has newer work")).toBeOnTheScreen();
  });

  test("mounted screens show the restored data and language without a restart", async () => {
    const context = await createAppContext();
    await createTestJob(context, { title: "Old job" });
    context.device.script.documentPath = await createSourcePath("backup", { appLanguage: "de" });
    await renderApp(context.device);
    await screen.findByText("Old job");
    await press("Settings", "tab");
    await press(/Backup and restore/);
    await press(/Restore a backup/);
    await press("Choose backup file");
    await submitPassword();

    await confirmRestore();

    expect(await screen.findByRole("button", { name: /Boiler swap/ })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Aufträge" })).toBeSelected();
    expect(screen.queryByText("Old job")).toBeNull();
  });

  test("a full disk is shown and changes nothing", async () => {
    const { device } = await createAppContext();
    await openFile(device, await createSourcePath("backup"));
    jest.spyOn(device.files, "openWriter").mockRejectedValue(new Error("ENOSPC"));

    await confirmRestore();

    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByText("Nothing on this phone was changed.")).toBeOnTheScreen();
  });

  test("the recovery screen restores, and the store is asked again", async () => {
    const { device } = await createAppContext();
    device.deleteKey();
    await openFile(device, await createSourcePath("backup"), { url: "/" });

    await confirmRestore();

    await screen.findByText("Backup restored.");
    expect(await screen.findByRole("button", { name: /Boiler swap/ })).toBeOnTheScreen();
    const { database } = await openContext(device);
    await waitFor(async () => expect(await getStoredEntitlement(database)).toMatchObject({ basicUnlocked: true }));
  });

  test("the recovery screen says what to do with a package", async () => {
    const { device } = await createAppContext();
    device.deleteKey();

    await openFile(device, await createSourcePath("package"), { url: "/" });

    expect(await screen.findByText(/Restore a backup first/)).toBeOnTheScreen();
  });
});

describe("handover packages", () => {
  test("a package is named after its job", async () => {
    const context = await createAppContext();
    const job = await createTestJob(context, { title: "Flat 2/3" });
    await renderApp(context.device, `/job/${job.id}/package`);

    await enterNewPassword();
    await press("Create package");

    expect(await waitForSharedPath(context.device)).toMatch(/\/Jobseal package - Flat 2 3 - [\d-]{10}\.jobseal$/);
  });

  test("a signed report that is not finalised gets a warning", async () => {
    const context = await createAppContext();
    const job = await createUnfinishedJob(context);

    await renderApp(context.device, `/job/${job.id}/package`);

    expect(await screen.findByText("The signed report is not included")).toBeOnTheScreen();
  });

  test("a package picked for a restore is offered for import, which opens the job", async () => {
    await openFile((await createAppContext()).device, await createSourcePath("package"));
    await screen.findByText("This is a handover package, not a backup");

    await press("Import job");

    expect(await screen.findByDisplayValue("Boiler swap")).toBeOnTheScreen();
  });

  test("a backup picked for an import is offered for restore", async () => {
    const entry = { url: "/backup/import-package", label: "Choose package file" };

    await openFile((await createAppContext()).device, await createSourcePath("backup"), entry);

    expect(await screen.findByText("This is a backup, not a handover package")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Restore this backup" })).toBeOnTheScreen();
  });
});
