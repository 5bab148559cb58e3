import type { Transaction } from "@/db/database";
import { migrateDatabase } from "@/db/migrations/migrate";
import { listReferencedPaths } from "@/db/records";
import { insertRows } from "@/db/rows";
import type { HeadlessDeviceServices } from "@/device/device-services";
import {
  assertIntact,
  CHUNK_BYTE_LENGTH,
  DamagedContainerError,
  decodeJson,
  fileEntrySchema,
  sumRowCounts,
  type FileEntry,
  type Manifest,
} from "@/domain/backup/container-format";
import { getRecordTables, verifyRowCounts } from "@/domain/backup/container-tables";
import type { RecordTable } from "@/domain/backup/record-table";
import { getErrorText } from "@/domain/errors";
import type { ServiceContext } from "../service-context";
import { createDataDirectory, discardDataDirectory } from "../storage/data-directory";
import { getStoredFileUri } from "../storage/stored-files";
import { getContainerByteLength } from "./container-file";
import { createFileSyncer } from "./file-syncer";
import { readFrames, type FrameReader } from "./frames";
import { assertFreeSpace, estimateRequiredByteLength } from "./free-space";
import type { OpenedContainer } from "./open-container";
import type { Checkpoint } from "./progress";
import { decodeRecordFrame } from "./record-frames";

export interface UnpackedContainer {
  /** An uncommitted data directory at the current schema version. The caller commits or discards it. */
  staging: ServiceContext;
  /** Paths that rows reference but that the file does not hold. */
  missingPaths: Set<string>;
}

interface Input {
  manifest: Manifest;
  tables: RecordTable[];
  frames: FrameReader;
  checkpoint: Checkpoint;
}

async function insertRecords(transaction: Transaction, { manifest, tables, frames, checkpoint }: Input): Promise<void> {
  // The format does not fix the order of tables.
  await transaction.execute("PRAGMA defer_foreign_keys = ON");
  const totalCount = sumRowCounts(manifest.rowCounts);
  const rowCounts: Record<string, number> = {};
  for (let index = 0; index < manifest.recordFrameCount; index += 1) {
    await checkpoint({ phase: "records", completedCount: sumRowCounts(rowCounts), totalCount });
    const { table, rows } = await decodeRecordFrame(await frames.readFrame(), tables);
    rowCounts[table.name] = (rowCounts[table.name] ?? 0) + rows.length;
    assertIntact(sumRowCounts(rowCounts) <= totalCount, "The file has more rows than its manifest states");
    await insertRows(transaction, table.name, rows);
  }
  verifyRowCounts(manifest, rowCounts);
}

async function loadRecords({ database }: ServiceContext, input: Input): Promise<void> {
  try {
    await database.runTransaction((transaction) => insertRecords(transaction, input));
  } catch (error) {
    throw /constraint failed/i.test(getErrorText(error)) ? new DamagedContainerError(error) : error;
  }
}

async function extractFile(staging: ServiceContext, entry: FileEntry, { frames, checkpoint }: Input): Promise<void> {
  const writer = await staging.device.files.openWriter(getStoredFileUri(staging, entry.path));
  try {
    for (let offset = 0; offset < entry.byteLength; offset += CHUNK_BYTE_LENGTH) {
      const chunk = await frames.readFrame();
      const expectedByteLength = Math.min(CHUNK_BYTE_LENGTH, entry.byteLength - offset);
      assertIntact(chunk.byteLength === expectedByteLength, `A frame of ${entry.path} has the wrong length`);
      await writer.write(chunk);
      await checkpoint();
    }
  } finally {
    await writer.close();
  }
}

/** Accepts only the paths that validated rows reference, each once. Returns those that did not occur. */
async function extractFiles(staging: ServiceContext, input: Input): Promise<Set<string>> {
  const { manifest, tables, frames, checkpoint } = input;
  const expectedPaths = new Set(await listReferencedPaths(staging.database, { tables, jobId: null }));
  const syncer = createFileSyncer(staging.device.files);
  let byteLength = 0;
  for (let completedCount = 0; completedCount < manifest.fileCount; completedCount += 1) {
    await checkpoint({ phase: "files", completedCount, totalCount: manifest.fileCount });
    const entry = decodeJson(await frames.readFrame(), fileEntrySchema);
    assertIntact(expectedPaths.delete(entry.path), `${entry.path} is repeated or has no row`);
    byteLength += entry.byteLength;
    assertIntact(byteLength <= manifest.fileByteLength, "The files exceed fileByteLength");
    await extractFile(staging, entry, input);
    await syncer.startSync(getStoredFileUri(staging, entry.path));
  }
  assertIntact(byteLength === manifest.fileByteLength, "The files fall short of fileByteLength");
  await syncer.waitForSyncs();
  return expectedPaths;
}

/** Verifies the whole file while loading it into a new data directory, which is removed on any failure. */
export async function unpackContainer(
  device: HeadlessDeviceServices,
  container: OpenedContainer,
  checkpoint: Checkpoint,
): Promise<UnpackedContainer> {
  const { manifest } = container;
  await getContainerByteLength(device, container.uri);
  await assertFreeSpace(device.files, estimateRequiredByteLength(manifest));
  const staging = await createDataDirectory(device);
  try {
    await migrateDatabase(staging.database, manifest.schemaVersion);
    const missingPaths = await readFrames(device, container, async (frames) => {
      const input = { manifest, tables: getRecordTables(manifest.kind, manifest.schemaVersion), frames, checkpoint };
      // Skips the manifest.
      await frames.readFrame();
      await loadRecords(staging, input);
      const paths = await extractFiles(staging, input);
      assertIntact(!frames.hasMoreBytes(), "Bytes follow the last frame");
      return paths;
    });
    await migrateDatabase(staging.database);
    await checkpoint();
    return { staging, missingPaths };
  } catch (error) {
    await discardDataDirectory(staging);
    throw error;
  }
}
