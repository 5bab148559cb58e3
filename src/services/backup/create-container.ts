import type { SqlReader } from "@/db/database";
import { getRequiredJob } from "@/db/jobs";
import { getSettings } from "@/db/settings";
import { CHUNK_BYTE_LENGTH, encodeJson, sumRowCounts } from "@/domain/backup/container-format";
import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from "@/domain/backup/password";
import { UserError } from "@/domain/errors";
import { buildFileName } from "@/domain/file-name";
import { toCalendarDate } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";
import { assertUnlocked } from "../purchase/unlock-gate";
import type { ServiceContext } from "../service-context";
import { getStoredFileUri } from "../storage/stored-files";
import { createTemporaryFileUri } from "../storage/temporary-files";
import { deleteContainerFile, type ContainerFile } from "./container-file";
import { createContainerKey, writeFrames, type WriteFrame } from "./frames";
import { assertFreeSpace, estimateRequiredByteLength } from "./free-space";
import { createCheckpoint, type Checkpoint, type ContainerTaskOptions } from "./progress";
import { waitForQueuedPhotos } from "./queued-photos";
import { encodeRecordFrame } from "./record-frames";
import { takeSnapshot, visitRecordBatches, type Snapshot } from "./snapshot";

export interface CreatedContainer extends ContainerFile {
  createdAt: string;
  /** Files that rows reference but that no longer exist on this device. */
  missingFileCount: number;
}

interface Output {
  writeFrame: WriteFrame;
  checkpoint: Checkpoint;
}

async function getFileName(reader: SqlReader, jobId: string | null): Promise<string> {
  const t = i18n.getFixedT((await getSettings(reader)).appLanguage, "backup");
  const parts =
    jobId === null
      ? [t("create.backup.fileName")]
      : [t("create.package.fileName"), (await getRequiredJob(reader, jobId)).title];
  return buildFileName([...parts, toCalendarDate(new Date())], "jobseal");
}

async function writeRecords(reader: SqlReader, snapshot: Snapshot, { writeFrame, checkpoint }: Output): Promise<void> {
  const totalCount = sumRowCounts(snapshot.manifest.rowCounts);
  let completedCount = 0;
  await visitRecordBatches(reader, snapshot.scope, async (batch) => {
    await checkpoint({ phase: "records", completedCount, totalCount });
    await writeFrame(await encodeRecordFrame(batch));
    completedCount += batch.rows.length;
  });
}

async function writeFiles(
  context: ServiceContext,
  snapshot: Snapshot,
  { writeFrame, checkpoint }: Output,
): Promise<void> {
  for (const [completedCount, entry] of snapshot.entries.entries()) {
    await writeFrame(encodeJson(entry));
    const reader = await context.device.files.openReader(getStoredFileUri(context, entry.path));
    try {
      for (let offset = 0; offset < entry.byteLength; offset += CHUNK_BYTE_LENGTH) {
        await checkpoint({ phase: "files", completedCount, totalCount: snapshot.entries.length });
        const expectedByteLength = Math.min(CHUNK_BYTE_LENGTH, entry.byteLength - offset);
        const chunk = await reader.read(expectedByteLength);
        if (chunk.byteLength !== expectedByteLength) {
          throw new Error(`${entry.path} ended before its ${entry.byteLength} bytes were read`);
        }
        await writeFrame(chunk);
      }
    } finally {
      await reader.close();
    }
  }
}

async function createContainer(
  context: ServiceContext,
  { jobId, password }: { jobId: string | null; password: string },
  options: ContainerTaskOptions,
): Promise<CreatedContainer> {
  const { device } = context;
  await assertUnlocked(context);
  if (!isPasswordLongEnough(password)) {
    throw new UserError("backup:password.tooShort", { minLength: MIN_PASSWORD_LENGTH });
  }
  await waitForQueuedPhotos(context, options.signal);
  const checkpoint = createCheckpoint(options);

  // A file is deleted only after its row, so the open transaction keeps both rows and files unchanged.
  return context.database.runTransaction(async (reader) => {
    const snapshot = await takeSnapshot(context, { reader, jobId }, checkpoint);
    const { manifest, missingFileCount } = snapshot;
    await assertFreeSpace(device.files, estimateRequiredByteLength(manifest));
    const containerKey = await createContainerKey(device.crypto, password);
    const fileName = await getFileName(reader, jobId);
    const uri = await createTemporaryFileUri(device, fileName);
    try {
      await writeFrames(device, { uri, ...containerKey }, async (writeFrame) => {
        await writeFrame(encodeJson(manifest));
        await writeRecords(reader, snapshot, { writeFrame, checkpoint });
        await writeFiles(context, snapshot, { writeFrame, checkpoint });
      });
      await checkpoint();
    } catch (error) {
      await deleteContainerFile(device, { uri });
      throw error;
    }
    const byteLength = (await device.files.getFileSize(uri)) ?? 0;
    return { uri, fileName, byteLength, createdAt: manifest.createdAt, missingFileCount };
  });
}

/** Writes all data to a temporary file. */
export function createBackup(
  context: ServiceContext,
  password: string,
  options: ContainerTaskOptions = {},
): Promise<CreatedContainer> {
  return createContainer(context, { jobId: null, password }, options);
}

/** Writes one job, with its customer, photos and archived reports, to a temporary file. */
export function createPackage(
  context: ServiceContext,
  jobId: string,
  password: string,
  options: ContainerTaskOptions = {},
): Promise<CreatedContainer> {
  return createContainer(context, { jobId, password }, options);
}
