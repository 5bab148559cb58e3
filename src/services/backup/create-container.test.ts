import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { setStoredEntitlement } from "@/db/entitlement";
import { getSettings } from "@/db/settings";
import { createCompleteJob, createSmallPhoto, readAllData } from "@tests/support/backup-data";
import { createBackupBytes, decodeContent, decryptFrames, PASSWORD, splitFrames } from "@tests/support/containers";
import { createTestJob } from "@tests/support/fixtures";
import { createTestContext, getDemoPhotoPath } from "@tests/support/test-context";
import { createPickedImage } from "@dev/node/system-script";
import { addPhotos } from "../photos/add-photos";
import { deletePhotos } from "../photos/delete-photos";
import { getStoredFileUri } from "../storage/stored-files";
import { createBackup, createPackage } from "./create-container";
import { openContainer } from "./open-container";

const MEBIBYTE = 1024 * 1024;

async function listContainerFiles(device) {
  const paths = await readdir(join(device.rootPath, "cache"), { recursive: true });
  return paths.filter((path) => path.endsWith(".jobseal"));
}

test("the header holds the magic bytes, version 1 and 600,000 iterations", async () => {
  const { header } = splitFrames(await createBackupBytes(await createTestContext()));

  expect(header.subarray(0, 12).toString("hex")).toBe("4a4f425345414c" + "01" + "000927c0");
});

test("every file has its own salt", async () => {
  const context = await createTestContext();

  const [first, second] = [await createBackupBytes(context), await createBackupBytes(context)];

  expect(first.subarray(12, 28)).not.toEqual(second.subarray(12, 28));
});

test("an independent decoder reads the rows and files of a backup", async () => {
  const context = await createTestContext();
  await createCompleteJob(context);
  const { rows, hashes } = await readAllData(context);

  const { tables, files } = await decodeContent(await createBackupBytes(context));

  expect(tables).toEqual(Object.fromEntries(Object.entries(rows).filter(([, tableRows]) => tableRows.length > 0)));
  expect(files.map((file) => file.path)).toEqual(Object.keys(hashes));
});

test("a file is cut into frames of 1 MiB", async () => {
  const context = await createTestContext();
  await createSmallPhoto(context, (await createTestJob(context)).id, { bytes: new Uint8Array(2 * MEBIBYTE + 1) });

  const frames = decryptFrames(await createBackupBytes(context));

  expect(frames.slice(-3).map((frame) => frame.length)).toEqual([MEBIBYTE, MEBIBYTE, 1]);
});

test("a password opens the file in either Unicode normal form", async () => {
  const context = await createTestContext();
  const { uri } = await createBackup(context, "tűzfal-őr".normalize("NFD"));

  const container = await openContainer(context.device, uri, "tűzfal-őr".normalize("NFC"));

  expect(container.manifest.kind).toBe("backup");
});

test("a password is not trimmed", async () => {
  const context = await createTestContext();
  const { uri } = await createBackup(context, `${PASSWORD} `);

  await expect(openContainer(context.device, uri, PASSWORD)).rejects.toThrow("errors.damaged");
});

test.each(["1234567", "🔧🔧🔧🔧"])("the password %s is too short", async (password) => {
  await expect(createBackup(await createTestContext(), password)).rejects.toThrow("password.tooShort");
});

test.each([
  ["a backup", (context) => createBackup(context, PASSWORD)],
  ["a package", (context, jobId) => createPackage(context, jobId, PASSWORD)],
])("%s needs the unlock", async (_description, create) => {
  const context = await createTestContext();
  const job = await createTestJob(context);
  await context.database.runTransaction((transaction) =>
    setStoredEntitlement(transaction, { basicUnlocked: false, checkedAt: null }),
  );

  await expect(create(context, job.id)).rejects.toMatchObject({ name: "LockedError" });
});

test("too little free space is refused before anything is written", async () => {
  const context = await createTestContext();
  context.device.files.getAvailableByteLength = async () => 10e6;

  await expect(createBackup(context, PASSWORD)).rejects.toThrow("errors.notEnoughSpace");
  expect(await listContainerFiles(context.device)).toEqual([]);
});

test("a missing file is counted and the other files are saved", async () => {
  const context = await createTestContext();
  const { beforePhoto } = await createCompleteJob(context);
  await context.device.files.deleteFile(getStoredFileUri(context, beforePhoto.filePath));

  const { uri, missingFileCount } = await createBackup(context, PASSWORD);

  expect(missingFileCount).toBe(1);
  expect((await openContainer(context.device, uri, PASSWORD)).manifest.fileCount).toBe(4);
});

test("a photo deleted during a backup is in it with both its row and its file", async () => {
  const context = await createTestContext();
  const { afterPhoto } = await createCompleteJob(context);
  let deletion;

  const { uri } = await createBackup(context, PASSWORD, {
    onProgress: () => (deletion ??= deletePhotos(context, [afterPhoto.id])),
  });
  await deletion;

  const { tables, files } = await decodeContent(await context.device.files.readBytes(uri));
  expect(tables.photos.map((photo) => photo.id)).toContain(afterPhoto.id);
  expect(files.map((file) => file.path)).toContain(afterPhoto.filePath);
});

test("a backup waits for photos that are still being imported", async () => {
  const context = await createTestContext();
  const job = await createTestJob(context);
  const addition = addPhotos(context, job.id, [
    await createPickedImage(context.device.files, getDemoPhotoPath("gutter")),
  ]);

  const { tables } = await decodeContent(await createBackupBytes(context));
  await addition;

  expect(tables.photos).toHaveLength(1);
});

test("cancelling deletes the partial file", async () => {
  const context = await createTestContext();
  await createCompleteJob(context);
  const controller = new AbortController();
  const onProgress = ({ phase }) => phase === "files" && controller.abort();

  await expect(createBackup(context, PASSWORD, { signal: controller.signal, onProgress })).rejects.toMatchObject({
    name: "CancelledError",
  });
  expect(await listContainerFiles(context.device)).toEqual([]);
});

test("a row that exceeds the frame limit is refused with the title of its job", async () => {
  const context = await createTestContext();
  await createSmallPhoto(context, (await createTestJob(context)).id, { note: "é".repeat(4 * MEBIBYTE) });

  await expect(createBackup(context, PASSWORD)).rejects.toMatchObject({
    messageKey: "backup:errors.rowTooLarge",
    messageValues: { title: "Boiler swap" },
  });
});

test("creating a backup does not set the last backup date", async () => {
  const context = await createTestContext();

  await createBackup(context, PASSWORD);

  expect(await getSettings(context.database)).toMatchObject({ lastBackupAt: null });
});
