import { toDataCounts, type DataCounts } from "@/db/data-counts";
import type { SqlReader } from "@/db/database";
import { getJob } from "@/db/jobs";
import { SCHEMA_VERSION } from "@/db/migrations/migrate";
import { countRows, listReferencedPaths, visitRowPages, type RecordScope } from "@/db/records";
import {
  CHUNK_BYTE_LENGTH,
  encodeJson,
  MAX_FRAME_BYTE_LENGTH,
  sumRowCounts,
  type ContainerKind,
  type FileEntry,
  type Manifest,
} from "@/domain/backup/container-format";
import { getRecordTables } from "@/domain/backup/container-tables";
import type { RecordRow } from "@/domain/backup/record-table";
import { UserError } from "@/domain/errors";
import type { ServiceContext } from "../service-context";
import { getStoredFileUri } from "../storage/stored-files";
import { findSpaceError } from "./free-space";
import { createCheckpoint, type Checkpoint } from "./progress";
import type { RecordBatch } from "./record-frames";

/** Leaves room in a frame for the ZIP structure. */
const MAX_ROW_BYTE_LENGTH = MAX_FRAME_BYTE_LENGTH - 1024;
/** For size estimates only: a typical photo row as JSON. */
const TYPICAL_ROW_BYTE_LENGTH = 500;

export interface Snapshot {
  manifest: Manifest;
  scope: RecordScope;
  entries: FileEntry[];
  missingFileCount: number;
}

export interface ContainerEstimate extends DataCounts {
  byteLength: number;
  spaceError: UserError | null;
}

function getKind(jobId: string | null): ContainerKind {
  return jobId === null ? "backup" : "package";
}

function getScope(jobId: string | null): RecordScope {
  return { jobId, tables: getRecordTables(getKind(jobId), SCHEMA_VERSION) };
}

function sumByteLengths(entries: FileEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.byteLength, 0);
}

/** Omits the paths whose file is missing. */
async function measureFiles(context: ServiceContext, paths: string[], checkpoint: Checkpoint): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for (const path of paths) {
    const byteLength = await context.device.files.getFileSize(getStoredFileUri(context, path));
    if (byteLength !== null) {
      entries.push({ path, byteLength });
    }
    await checkpoint();
  }
  return entries;
}

async function createRowTooLargeError(reader: SqlReader, row: RecordRow): Promise<UserError> {
  const job = await getJob(reader, String(row.jobId ?? row.id));
  return new UserError("backup:errors.rowTooLarge", { title: (job?.title ?? String(row.name)).slice(0, 80) });
}

/** Calls `visit` with the rows of each record frame. A row larger than `CHUNK_BYTE_LENGTH` gets a frame of its own. */
export async function visitRecordBatches(
  reader: SqlReader,
  { tables, jobId }: RecordScope,
  visit: (batch: RecordBatch) => Promise<void>,
): Promise<void> {
  for (const table of tables) {
    let rows: RecordRow[] = [];
    let batchByteLength = 0;
    await visitRowPages(reader, { table, jobId }, async (page) => {
      for (const row of page) {
        const rowByteLength = encodeJson(row).byteLength + ",".length;
        if (rowByteLength > MAX_ROW_BYTE_LENGTH) {
          throw await createRowTooLargeError(reader, row);
        }
        if (rows.length > 0 && batchByteLength + rowByteLength > CHUNK_BYTE_LENGTH) {
          await visit({ table, rows });
          rows = [];
          batchByteLength = 0;
        }
        rows.push(row);
        batchByteLength += rowByteLength;
      }
    });
    if (rows.length > 0) {
      await visit({ table, rows });
    }
  }
}

/**
 * Describes the package of `jobId`, or the backup when it is null. `reader` must be a transaction that stays open until
 * the file is written. Rows pass the reader's schemas here, so that a file that cannot be restored is never written.
 */
export async function takeSnapshot(
  context: ServiceContext,
  { reader, jobId }: { reader: SqlReader; jobId: string | null },
  checkpoint: Checkpoint,
): Promise<Snapshot> {
  const createdAt = new Date().toISOString();
  const scope = getScope(jobId);
  let recordFrameCount = 0;
  await visitRecordBatches(reader, scope, ({ table, rows }) => {
    rows.forEach((row) => table.rowSchema.parse(row));
    recordFrameCount += 1;
    return checkpoint();
  });
  const paths = await listReferencedPaths(reader, scope);
  const entries = await measureFiles(context, paths, checkpoint);
  const manifest: Manifest = {
    kind: getKind(jobId),
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    rowCounts: await countRows(reader, scope),
    recordFrameCount,
    fileCount: entries.length,
    fileByteLength: sumByteLengths(entries),
  };
  return { manifest, scope, entries, missingFileCount: paths.length - entries.length };
}

/** Returns what the package of `jobId` would hold, or the backup when it is null, without reading every row. */
export async function estimateContainer(context: ServiceContext, jobId: string | null): Promise<ContainerEstimate> {
  const scope = getScope(jobId);
  const rowCounts = await countRows(context.database, scope);
  const entries = await measureFiles(context, await listReferencedPaths(context.database, scope), createCheckpoint({}));
  const byteLength = sumByteLengths(entries) + sumRowCounts(rowCounts) * TYPICAL_ROW_BYTE_LENGTH;
  return { ...toDataCounts(rowCounts), byteLength, spaceError: await findSpaceError(context.device.files, byteLength) };
}
