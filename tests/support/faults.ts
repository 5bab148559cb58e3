import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { FILE_DIRECTORIES } from "@/domain/stored-path";
import { openContext } from "@dev/node/node-context";
import { createTestContext, restartContext } from "./test-context";

const FILE_WRITE_METHODS = [
  "createDirectory",
  "deleteDirectory",
  "writeBytes",
  "syncFile",
  "copyFile",
  "moveFile",
  "deleteFile",
];

/** Every column that references a stored file. */
const PATH_QUERIES = [
  "SELECT filePath AS path FROM photos",
  "SELECT filePath AS path FROM pending_photos",
  "SELECT pdfPath AS path FROM reports",
  "SELECT coverPath AS path FROM reports",
  "SELECT signaturePngPath AS path FROM reports",
  "SELECT signaturePngPath AS path FROM pending_reports",
  "SELECT path FROM pending_report_files",
  "SELECT logoPath AS path FROM company",
  "SELECT contractorSignaturePath AS path FROM company",
];

/** `fail` rejects one write with a full disk. `kill` lets no write from that one on happen or return. */
export const FAULT_MODES = ["fail", "kill"];

function createFaultyDevice(device, mode, faultIndex) {
  const state = { isArmed: false, writeCount: 0, hasFaulted: false };
  let notifyKilled;
  const killed = new Promise((resolve) => (notifyKilled = resolve));

  function interceptWrite(write) {
    return async (...parameters) => {
      const isFault = state.isArmed && state.writeCount++ === faultIndex;
      state.hasFaulted ||= isFault;
      if (mode === "kill" && state.hasFaulted) {
        notifyKilled({ status: "killed" });
        return new Promise(() => undefined);
      }
      if (isFault) {
        throw new Error("ENOSPC: no space left on device");
      }
      return write(...parameters);
    };
  }

  const files = {
    ...device.files,
    ...Object.fromEntries(FILE_WRITE_METHODS.map((name) => [name, interceptWrite(device.files[name])])),
    async openWriter(uri) {
      const writer = await interceptWrite(device.files.openWriter)(uri);
      state.openHandles.push(writer);
      return { ...writer, write: interceptWrite(writer.write) };
    },
    async openReader(uri) {
      const reader = await device.files.openReader(uri);
      state.openHandles.push(reader);
      return reader;
    },
  };
  state.openHandles = [];
  const sqlite = {
    async openConnection(...parameters) {
      const connection = await device.sqlite.openConnection(...parameters);
      const executeWrite = interceptWrite(connection.execute);
      return {
        ...connection,
        run: interceptWrite(connection.run),
        execute: (sql) => (sql === "BEGIN" || sql === "ROLLBACK" ? connection.execute(sql) : executeWrite(sql)),
      };
    },
  };
  return { faultyDevice: { ...device, files, sqlite }, state, killed };
}

/** Asserts that rows and stored files match one to one, and that every recorded hash holds. */
export async function expectConsistentStorage({ database, device, dataDirectory }) {
  const rows = await database.getAll(`SELECT path FROM (${PATH_QUERIES.join(" UNION ")}) WHERE path IS NOT NULL`);
  const storedPaths = [];
  for (const directory of FILE_DIRECTORIES) {
    const names = await readdir(join(fileURLToPath(dataDirectory), directory));
    storedPaths.push(...names.map((name) => `${directory}/${name}`));
  }
  expect(storedPaths.sort()).toEqual(rows.map((row) => row.path).sort());

  const hashedRows = await database.getAll(
    "SELECT filePath AS path, sha256 FROM photos UNION ALL SELECT pdfPath, sha256 FROM reports",
  );
  for (const { path, sha256 } of hashedRows) {
    expect(await device.files.hashFile(`${dataDirectory}/${path}`)).toBe(sha256);
  }
}

/**
 * Runs `act` once for every file or database write that it makes, with a fault at that write, and once without a fault.
 * After each run it restarts the app, awaits the optional `recover(context)`, checks the storage, and calls
 * `verify(context, { status, result, arranged })`, where `status` is "resolved", "rejected" or "killed" and `arranged` is the result of `arrange(context)`.
 */
export async function runWithEveryFault(mode, { arrange, act, recover, verify }) {
  for (let faultIndex = 0, hasFaulted = true; hasFaulted; faultIndex += 1) {
    const context = await createTestContext();
    const arranged = await arrange(context);
    await context.device.closeConnections();

    const { faultyDevice, state, killed } = createFaultyDevice(context.device, mode, faultIndex);
    const faultyContext = await openContext(faultyDevice);
    state.isArmed = true;
    const settled = act(faultyContext, arranged).then(
      (result) => ({ status: "resolved", result }),
      (error) => ({ status: "rejected", result: error }),
    );
    const outcome = await Promise.race([settled, killed]);
    hasFaulted = state.hasFaulted;
    state.isArmed = false;
    await Promise.all(state.openHandles.map((handle) => handle.close()));
    if (!hasFaulted && outcome.status === "rejected") {
      throw outcome.result;
    }

    const restartedContext = await restartContext(context);
    await recover?.(restartedContext);
    await expectConsistentStorage(restartedContext);
    await verify(restartedContext, { ...outcome, arranged });
    await context.device.dispose();
  }
}
