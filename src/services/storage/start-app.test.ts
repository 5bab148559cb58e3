import { readFile, rename, rm, truncate } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { getCompany } from "@/db/company";
import { getJob } from "@/db/jobs";
import { getSettings } from "@/db/settings";
import { createNodeFileStore } from "@dev/node/file-store";
import { openContext } from "@dev/node/node-context";
import { damageTable } from "@tests/support/damage-table";
import { expectConsistentStorage } from "@tests/support/faults";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createTestContext, createTestDevice, restartContext } from "@tests/support/test-context";
import { createDataDirectory } from "./data-directory";
import { startApp } from "./start-app";
import { stageFile } from "./stored-files";

async function createClosedInstall() {
  const context = await createTestContext();
  const job = await createTestJob(context);
  await createTestPhoto(context, job.id);
  await context.device.closeConnections();
  return { device: context.device, job, databasePath: fileURLToPath(`${context.dataDirectory}/jobseal.db`) };
}

test("a fresh install stores a 256-bit key", async () => {
  const device = await createTestDevice();

  await startApp(device);

  expect(await device.keyStore.getKey()).toMatch(/^[0-9a-f]{64}$/);
});

test("a fresh install takes its languages and paper from the device locale", async () => {
  const device = await createTestDevice();
  device.script.locales = [{ languageCode: "es", regionCode: "MX" }];

  const { database } = await openContext(device);

  expect(await getSettings(database)).toMatchObject({ appLanguage: "es" });
  expect(await getCompany(database)).toMatchObject({ defaultDocLang: "es", defaultPaper: "Letter" });
});

test("a key left from an earlier install gives a fresh install", async () => {
  const device = await createTestDevice();
  await device.keyStore.setKey("ab".repeat(32));

  expect(await startApp(device)).toMatchObject({ status: "ready" });
});

test("the database file contains no plaintext", async () => {
  const { databasePath } = await createClosedInstall();

  expect(await readFile(databasePath, "latin1")).not.toMatch(/Boiler swap|SQLite format/);
});

test("start-up rejects a SQLite build without SQLCipher", async () => {
  const device = await createTestDevice();
  const connection = { execute: async () => {}, getAll: async () => [], close: async () => {} };

  await expect(startApp({ ...device, sqlite: { openConnection: async () => connection } })).rejects.toThrow(
    "refusing to store data unencrypted",
  );
});

test("a missing key needs recovery and creates no new key", async () => {
  const { device } = await createClosedInstall();
  device.deleteKey();

  expect(await startApp(device)).toEqual({ status: "recoveryNeeded", reason: "keyMissing" });
  expect(await device.keyStore.getKey()).toBeNull();
});

test("a wrong key needs recovery and leaves the database unchanged", async () => {
  const { device, databasePath } = await createClosedInstall();
  const originalBytes = await readFile(databasePath);
  await device.keyStore.setKey("ab".repeat(32));

  expect(await startApp(device)).toEqual({ status: "recoveryNeeded", reason: "keyMissing" });
  expect(originalBytes.equals(await readFile(databasePath))).toBe(true);
});

test.each([
  ["missing", (path) => rm(path)],
  ["empty", (path) => truncate(path, 0)],
  ["truncated", (path) => truncate(path, 8192)],
])("a %s database file is reported as damaged", async (_description, damageFile) => {
  const { device, databasePath } = await createClosedInstall();
  await damageFile(databasePath);

  expect(await startApp(device)).toEqual({ status: "recoveryNeeded", reason: "databaseDamaged" });
});

test("a damaged page of the settings table is reported as a damaged database", async () => {
  const context = await createTestContext();

  await damageTable(context, "settings");

  expect(await startApp(context.device)).toEqual({ status: "recoveryNeeded", reason: "databaseDamaged" });
});

test("a key store error rejects without writing a key", async () => {
  const { device } = await createClosedInstall();
  const keyStore = { getKey: () => Promise.reject(new Error("Keychain is locked")), setKey: jest.fn() };

  await expect(startApp({ ...device, keyStore })).rejects.toThrow("Keychain is locked");
  expect(keyStore.setKey).not.toHaveBeenCalled();
});

test("a database of a newer schema version asks for an app update", async () => {
  const context = await createTestContext();
  await context.database.runTransaction((transaction) => transaction.execute("PRAGMA user_version = 99"));

  await expect(restartContext(context)).rejects.toMatchObject({ messageKey: "common:errors.dataTooNew" });
});

test("an uncommitted data directory is deleted", async () => {
  const { device } = await createClosedInstall();
  await createDataDirectory(device);

  await restartContext({ device });

  expect(await device.files.listDirectory(device.files.documentDirectory)).toEqual(["data-1"]);
});

test("a staged file that no row references is deleted", async () => {
  const context = await createTestContext();
  const { files } = context.device;
  await stageFile(context, { directory: "photos", extension: "jpg" }, (uri) => files.writeBytes(uri, Uint8Array.of(1)));

  await restartContext(context);

  expect(await files.listDirectory(`${context.dataDirectory}/photos`)).toEqual([]);
});

test("an unknown file is never deleted", async () => {
  const context = await createTestContext();
  const { files } = context.device;
  await files.writeBytes(`${context.dataDirectory}/photos/unknown.jpg`, Uint8Array.of(1));

  await restartContext(context);

  expect(await files.listDirectory(`${context.dataDirectory}/photos`)).toEqual(["unknown.jpg"]);
});

test("data opens after the system moves the document directory", async () => {
  const { device, job } = await createClosedInstall();
  const files = createNodeFileStore(join(device.rootPath, "moved"));
  await rename(fileURLToPath(device.files.documentDirectory), fileURLToPath(files.documentDirectory));

  const context = await openContext({ ...device, files });

  expect(await getJob(context.database, job.id)).toMatchObject({ title: "Boiler swap" });
  await expectConsistentStorage(context);
});
