import type { SqlReader, Transaction } from "@/db/database";
import { getJob, recordJobEvent } from "@/db/jobs";
import { cancelFileDeletions } from "@/db/pending-file-deletions";
import { countPendingShots } from "@/db/pending-photos";
import { countJobPhotos, getNextSortOrder, getPhoto, insertPhotos } from "@/db/photos";
import type { ResizedImage, ResizeOptions } from "@/device/image-resizer";
import { UserError } from "@/domain/errors";
import { MAX_PHOTOS_PER_JOB, type Photo, type PhotoOrigin } from "@/domain/photo";
import type { ServiceContext } from "../service-context";
import { deleteScheduledFiles, getStoredFileUri, stageFile } from "../storage/stored-files";

const STORED_PHOTO_OPTIONS: ResizeOptions = { maxEdge: 2560, format: "jpeg", quality: 0.8 };
/** Room for a full-size camera file, its resized copy and the database's write-ahead log. */
const MIN_AVAILABLE_BYTE_LENGTH = 50_000_000;

interface NewPhoto extends Pick<Photo, "id" | "jobId" | "takenAt"> {
  origin: PhotoOrigin;
  sourceUri: string;
}

export async function assertStorageAvailable({ device }: ServiceContext): Promise<void> {
  if ((await device.files.getAvailableByteLength()) < MIN_AVAILABLE_BYTE_LENGTH) {
    throw new UserError("common:errors.diskFull");
  }
}

/** Throws unless the job can take one more photo in addition to `reservedCount` photos that are not stored yet. */
export async function assertBelowPhotoLimit(reader: SqlReader, jobId: string, reservedCount: number): Promise<void> {
  if ((await countJobPhotos(reader, jobId)) + reservedCount >= MAX_PHOTOS_PER_JOB) {
    throw new UserError("photos:errors.limitReached", { limit: MAX_PHOTOS_PER_JOB });
  }
}

/** False when the job was deleted or the photo is already stored. A failure to store it then loses nothing. */
export async function isPhotoNeeded(
  { database }: ServiceContext,
  photo: Pick<Photo, "id" | "jobId">,
): Promise<boolean> {
  return (await getJob(database, photo.jobId)) !== null && (await getPhoto(database, photo.id)) === null;
}

/** Never rejects: the system empties the cache directory, so a file left there costs only disk space. */
export function deleteCacheFile({ device }: ServiceContext, uri: string): Promise<void> {
  return device.files.deleteFile(uri).catch(() => undefined);
}

async function resizePhoto(context: ServiceContext, sourceUri: string): Promise<ResizedImage> {
  try {
    return await context.device.imageResizer.resizeImage(sourceUri, STORED_PHOTO_OPTIONS);
  } catch (cause) {
    // The native encoders report a full disk as a generic write error.
    await assertStorageAvailable(context);
    throw new UserError("photos:errors.unreadable", {}, { cause });
  }
}

/**
 * Stores a resized copy of `sourceUri` as the job's last photo, and leaves the source file as it is.
 * `onInserted` runs in the transaction that inserts the row; when it throws, nothing is stored.
 * Call it only from the photo queue, which keeps the limit check valid until the insert.
 */
export async function storePhoto(
  context: ServiceContext,
  { id, jobId, takenAt, origin, sourceUri }: NewPhoto,
  onInserted: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { database, device } = context;
  // An import must not use the capacity that a waiting camera shot needs.
  await assertBelowPhotoLimit(database, jobId, origin === "library" ? await countPendingShots(database, jobId) : 0);

  const { uri, width, height } = await resizePhoto(context, sourceUri);
  const filePath = await stageFile(context, { directory: "photos", extension: "jpg" }, (destinationUri) =>
    device.files.moveFile(uri, destinationUri),
  ).finally(() => deleteCacheFile(context, uri));

  try {
    const sha256 = await device.files.hashFile(getStoredFileUri(context, filePath));
    await database.runTransaction(async (transaction) => {
      await insertPhotos(transaction, [
        {
          id,
          jobId,
          filePath,
          width,
          height,
          sha256,
          takenAt,
          addedAt: new Date().toISOString(),
          note: null,
          sortOrder: await getNextSortOrder(transaction, jobId),
          markup: [],
          pairId: null,
          pairRole: null,
        },
      ]);
      await cancelFileDeletions(transaction, [filePath]);
      await recordJobEvent(transaction, jobId, "contentChanged");
      await onInserted(transaction);
    });
  } catch (error) {
    await deleteScheduledFiles(context, [filePath]);
    throw error;
  }
}
