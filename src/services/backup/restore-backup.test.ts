import { randomBytes } from "node:crypto";
import { fileURLToPath } from "node:url";
import { insertCustomers } from "@/db/customers";
import { getStoredEntitlement, setStoredEntitlement } from "@/db/entitlement";
import { createCompleteJob, createSmallPhoto, fillEveryTable, readAllData } from "@tests/support/backup-data";
import {
  createBackupBytes,
  createPackageBytes,
  decryptFrames,
  encryptFrames,
  listDataDirectories,
  openBytes,
  PASSWORD,
  restoreBytes,
} from "@tests/support/containers";
import { FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestCustomer, createTestJob } from "@tests/support/fixtures";
import { createTestContext, restartContext } from "@tests/support/test-context";
import { createDataDirectory } from "../storage/data-directory";
import { startApp } from "../storage/start-app";
import { getStoredFileUri } from "../storage/stored-files";
import { getBackupStatus } from "./backup-status";
import { pickContainerFile } from "./container-file";
import { createBackup } from "./create-container";
import { deleteReplacedData, restoreBackup } from "./restore-backup";

const MEBIBYTE = 1024 * 1024;

async function createSourceBackup(arrange = createCompleteJob) {
  const source = await createTestContext();
  await arrange(source);
  return { bytes: await createBackupBytes(source), expectedData: await readAllData(source) };
}

async function createUsedContext() {
  const context = await createTestContext();
  await createSmallPhoto(context, (await createTestJob(context, { title: "Old job" })).id);
  return context;
}

async function createKeylessInstall() {
  const { device, dataDirectory } = await createUsedContext();
  await device.closeConnections();
  device.deleteKey();
  return { device, databaseUri: `${dataDirectory}/jobseal.db` };
}

test("a restore replaces every row and file, also after a restart", async () => {
  const { bytes, expectedData } = await createSourceBackup(fillEveryTable);
  const context = await createUsedContext();

  await restoreBytes(context, bytes);

  expect(await readAllData(await restartContext(context))).toEqual(expectedData);
});

test("files of 0 bytes and of one byte either side of a frame keep their content", async () => {
  const { bytes, expectedData } = await createSourceBackup(async (source) => {
    const job = await createTestJob(source);
    for (const byteLength of [0, 1, MEBIBYTE - 1, MEBIBYTE, MEBIBYTE + 1, 0]) {
      await createSmallPhoto(source, job.id, { bytes: randomBytes(byteLength) });
    }
  });

  const { context } = await restoreBytes(await createTestContext(), bytes);

  expect(await readAllData(context)).toEqual(expectedData);
});

test("a table of several frames keeps its rows and their order", async () => {
  const { bytes, expectedData } = await createSourceBackup(async (source) => {
    const customer = await createTestCustomer(source, { address: "ő".repeat(1000) });
    const customers = Array.from({ length: 599 }, (_, index) => ({ ...customer, id: `customer-${index}` }));
    await source.database.runTransaction((transaction) => insertCustomers(transaction, customers));
  });

  const { context } = await restoreBytes(await createTestContext(), bytes);

  expect(JSON.parse(decryptFrames(bytes)[0].toString()).recordFrameCount).toBe(4);
  expect(await readAllData(context)).toEqual(expectedData);
});

test("a row just below the frame limit is restored", async () => {
  const { bytes } = await createSourceBackup(async (source) =>
    createSmallPhoto(source, (await createTestJob(source)).id, { note: "x".repeat(8 * MEBIBYTE - 1500) }),
  );

  const { context } = await restoreBytes(await createTestContext(), bytes);

  expect(await context.database.getAll("SELECT length(note) AS length FROM photos")).toEqual([{ length: 8_387_108 }]);
});

test("files that were missing at backup time are counted", async () => {
  const source = await createTestContext();
  const { beforePhoto } = await createCompleteJob(source);
  await source.device.files.deleteFile(getStoredFileUri(source, beforePhoto.filePath));

  const result = await restoreBytes(await createTestContext(), await createBackupBytes(source));

  expect(result.missingFileCount).toBe(1);
});

test.each([true, false])("a device with basicUnlocked %s keeps its entitlement", async (basicUnlocked) => {
  const { bytes } = await createSourceBackup();
  const previousContext = await createTestContext();
  await previousContext.database.runTransaction((transaction) =>
    setStoredEntitlement(transaction, { basicUnlocked, checkedAt: null }),
  );

  const { context } = await restoreBytes(previousContext, bytes);

  expect(await getStoredEntitlement(context.database)).toEqual({ basicUnlocked, checkedAt: null });
});

test("a restore does not set the last backup date", async () => {
  const { bytes } = await createSourceBackup((source) => createTestJob(source));

  const { context } = await restoreBytes(await createTestContext(), bytes);

  expect(await getBackupStatus(context)).toMatchObject({ lastBackupAt: null });
});

test("deleteReplacedData leaves only the restored directory", async () => {
  const previousContext = await createUsedContext();
  const { context } = await restoreBytes(previousContext, (await createSourceBackup()).bytes);

  await deleteReplacedData(context, previousContext);

  expect(await listDataDirectories(context.device)).toEqual(["data-2"]);
});

test("a package is refused", async () => {
  const context = await createTestContext();
  const bytes = await createPackageBytes(context, (await createTestJob(context)).id);

  await expect(restoreBytes(context, bytes)).rejects.toThrow("errors.isPackage");
});

test("too little free space is refused", async () => {
  const { bytes } = await createSourceBackup();
  const context = await createTestContext();
  context.device.files.getAvailableByteLength = async () => 10e6;

  await expect(restoreBytes(context, bytes)).rejects.toThrow("errors.notEnoughSpace");
});

test.each(["records", "files"])("cancelling among the %s removes the staging directory", async (cancelledPhase) => {
  const { bytes } = await createSourceBackup();
  const context = await createUsedContext();
  const controller = new AbortController();
  const onProgress = ({ phase }) => phase === cancelledPhase && controller.abort();

  await expect(restoreBytes(context, bytes, { signal: controller.signal, onProgress })).rejects.toMatchObject({
    name: "CancelledError",
  });
  expect(await listDataDirectories(context.device)).toEqual(["data-1"]);
});

test("a restore without a key makes the backup open at the next start-up", async () => {
  const { bytes, expectedData } = await createSourceBackup();
  const { device } = await createKeylessInstall();

  await restoreBackup(device, await openBytes(device, bytes), { currentContext: null });

  expect(await readAllData(await restartContext({ device }))).toEqual(expectedData);
});

test("a failed restore without a key leaves the old database unchanged", async () => {
  const { bytes } = await createSourceBackup();
  const { device, databaseUri } = await createKeylessInstall();
  const expectedHash = await device.files.hashFile(databaseUri);
  const container = await openBytes(device, bytes.subarray(0, -1));

  await expect(restoreBackup(device, container, { currentContext: null })).rejects.toThrow("errors.damaged");

  expect(await startApp(device)).toEqual({ status: "recoveryNeeded", reason: "keyMissing" });
  expect(await device.files.hashFile(databaseUri)).toBe(expectedHash);
});

test("picking a file without a key frees the directory of an interrupted restore", async () => {
  const { device } = await createKeylessInstall();
  await createDataDirectory(device);
  device.script.documentPath = fileURLToPath((await createBackup(await createTestContext(), PASSWORD)).uri);

  await pickContainerFile(device);

  expect(await listDataDirectories(device)).toEqual(["data-1"]);
});

test("progress counts every file when each takes long", async () => {
  const { bytes } = await createSourceBackup();
  let time = 0;
  const clock = jest.spyOn(performance, "now").mockImplementation(() => (time += 60));
  const fileCounts = new Set();
  const onProgress = ({ phase, completedCount }) => phase === "files" && fileCounts.add(completedCount);

  await restoreBytes(await createTestContext(), bytes, { onProgress }).finally(() => clock.mockRestore());

  expect([...fileCounts]).toEqual([0, 1, 2, 3, 4]);
});

test.each(FAULT_MODES)(
  "a restore happens wholly or not at all, with a %s fault at any write",
  async (mode) => {
    const { bytes, expectedData } = await createSourceBackup();
    const { device: sourceDevice } = await createTestContext();
    const container = await openBytes(sourceDevice, encryptFrames(decryptFrames(bytes)));

    await runWithEveryFault(mode, {
      async arrange(context) {
        await createSmallPhoto(context, (await createTestJob(context, { title: "Old job" })).id);
        return readAllData(context);
      },
      async act(currentContext) {
        const { context } = await restoreBackup(currentContext.device, container, { currentContext });
        await deleteReplacedData(context, currentContext);
      },
      async verify(context, { status, arranged: previousData }) {
        const allowedData = {
          resolved: [expectedData],
          rejected: [previousData],
          killed: [previousData, expectedData],
        };
        expect(allowedData[status]).toContainEqual(await readAllData(context));
        expect(await listDataDirectories(context.device)).toHaveLength(1);
      },
    });
  },
  120_000,
);
