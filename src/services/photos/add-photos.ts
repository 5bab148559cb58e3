import { deletePendingImport, insertPendingImports } from "@/db/pending-photos";
import type { PickedImage } from "@/device/photo-picker";
import { throwIfCancelled } from "@/domain/errors";
import { parseExifTime } from "@/domain/exif-time";
import type { PendingImport } from "@/domain/photo";
import { getFailureReason, mergeResults, type AddPhotosResult } from "@/domain/photo-failure";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";
import { enqueuePhoto } from "./photo-queue";
import { deleteCacheFile, isPhotoNeeded, storePhoto } from "./store-photo";

async function processImport(
  context: ServiceContext,
  { id, jobId, uri, fileName, takenAt }: PendingImport,
  persistence: Promise<void>,
  signal: AbortSignal,
): Promise<AddPhotosResult> {
  try {
    await persistence;
    throwIfCancelled(signal);
    await storePhoto(context, { id, jobId, takenAt, origin: "library", sourceUri: uri }, async (transaction) => {
      throwIfCancelled(signal);
      await deletePendingImport(transaction, id);
    });
    return { photoIds: [id], failures: [] };
  } catch (error) {
    // A row that cannot be deleted has no file at the next start-up, which reports and deletes it.
    await context.database
      .runTransaction((transaction) => deletePendingImport(transaction, id), { isSilent: true })
      .catch(() => undefined);
    const isCancelled = signal.aborted || !(await isPhotoNeeded(context, { id, jobId }));
    const failures = isCancelled ? [] : [{ origin: "library" as const, reason: getFailureReason(error), fileName }];
    return { photoIds: [], failures };
  } finally {
    await deleteCacheFile(context, uri);
  }
}

/** `persistence` settles when the rows of `imports` are written. */
export async function enqueueImports(
  context: ServiceContext,
  imports: PendingImport[],
  persistence: Promise<void> = Promise.resolve(),
): Promise<AddPhotosResult> {
  // The queued tasks handle the rejection, possibly much later.
  persistence.catch(() => undefined);
  const results = imports.map((pendingImport) =>
    enqueuePhoto(context, { ...pendingImport, origin: "library" }, (signal) =>
      processImport(context, pendingImport, persistence, signal),
    ),
  );
  return mergeResults(await Promise.all(results));
}

/** Appends library `images` to the job, in order, and deletes their cache files. Resolves when all are processed. */
export function addPhotos(context: ServiceContext, jobId: string, images: PickedImage[]): Promise<AddPhotosResult> {
  const imports = images.map(({ uri, fileName, exifDateTime, exifUtcOffset }) => ({
    id: createId(context.device),
    jobId,
    uri,
    fileName,
    takenAt: parseExifTime(exifDateTime, exifUtcOffset),
  }));
  const persistence = context.database.runTransaction((transaction) => insertPendingImports(transaction, imports), {
    isSilent: true,
  });
  return enqueueImports(context, imports, persistence);
}
