import type { Transaction } from "@/db/database";
import { scheduleFileDeletions } from "@/db/pending-file-deletions";
import { deletePendingShot, insertPendingShot } from "@/db/pending-photos";
import { getPhoto } from "@/db/photos";
import { deletePickerTarget, getPickerTarget } from "@/db/picker-target";
import type { CameraShot, PendingShot, PickerTarget } from "@/domain/photo";
import { getFailureReason, mergeResults, type AddPhotosResult } from "@/domain/photo-failure";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";
import { deleteScheduledFiles, getStoredFileUri } from "../storage/stored-files";
import { writePair } from "./pair-photos";
import { addFailedShot, enqueuePhoto, getJobQueueState, removeFailedShot } from "./photo-queue";
import { deleteCacheFile, isPhotoNeeded, storePhoto } from "./store-photo";

/** The file path follows from the stored `target`, so a moved file can be found before it has a row. */
export function createPendingShot(target: PickerTarget, takenAt: string | null): PendingShot {
  const { photoId, jobId, beforePhotoId } = target;
  return { id: photoId, jobId, filePath: `captures/${photoId}.jpg`, takenAt, beforePhotoId };
}

async function isInDataDirectory(context: ServiceContext, shot: PendingShot): Promise<boolean> {
  return (await context.device.files.getFileSize(getStoredFileUri(context, shot.filePath))) !== null;
}

/**
 * Moves the camera's file into the data directory and records it. Idempotent.
 * It does not use `stageFile`: a move needs no free space, and the only copy must never be scheduled for deletion.
 */
export async function persistShot(context: ServiceContext, { shot, cacheUri }: CameraShot): Promise<void> {
  const uri = getStoredFileUri(context, shot.filePath);
  if (cacheUri !== null && !(await isInDataDirectory(context, shot))) {
    await context.device.files.moveFile(cacheUri, uri);
  }
  await context.device.files.syncFile(uri);
  await context.database.runTransaction(
    async (transaction) => {
      await insertPendingShot(transaction, shot);
      await deletePickerTarget(transaction, shot.id);
    },
    { isSilent: true },
  );
}

/** Returns the shot of the stored picker target when a kill or a full disk left its moved file without a row. */
export async function findUnrecordedShot(context: ServiceContext): Promise<PendingShot | null> {
  const target = await getPickerTarget(context.database);
  const shot = target && createPendingShot(target, null);
  return shot && (await isInDataDirectory(context, shot)) ? shot : null;
}

async function releaseShot(transaction: Transaction, shot: PendingShot): Promise<void> {
  await deletePendingShot(transaction, shot.id);
  await scheduleFileDeletions(transaction, [shot.filePath]);
}

async function processShot(context: ServiceContext, shot: PendingShot): Promise<void> {
  const sourceUri = getStoredFileUri(context, shot.filePath);
  await storePhoto(context, { ...shot, origin: "camera", sourceUri }, async (transaction) => {
    await releaseShot(transaction, shot);
    const beforePhoto = shot.beforePhotoId === null ? null : await getPhoto(transaction, shot.beforePhotoId);
    if (beforePhoto) {
      await writePair(transaction, createId(context.device), { beforePhotoId: beforePhoto.id, afterPhotoId: shot.id });
    }
  });
  await deleteScheduledFiles(context, [shot.filePath]);
}

/** Persists the shot at once and resizes it in its turn. After any failure it stays among the job's failed shots. */
export function addCameraShot(context: ServiceContext, { shot, cacheUri }: CameraShot): Promise<AddPhotosResult> {
  const persistence = persistShot(context, { shot, cacheUri });
  // The queued task handles the rejection, possibly much later.
  persistence.catch(() => undefined);

  return enqueuePhoto(context, { ...shot, origin: "camera" }, async () => {
    try {
      await persistence;
      await processShot(context, shot);
      return { photoIds: [shot.id], failures: [] };
    } catch (error) {
      if (!(await isPhotoNeeded(context, shot))) {
        return { photoIds: [], failures: [] };
      }
      const reason = getFailureReason(error);
      addFailedShot(context, { shot, cacheUri, reason });
      return { photoIds: [], failures: [{ origin: "camera", reason, fileName: null }] };
    }
  });
}

export async function retryFailedShots(context: ServiceContext, jobId: string): Promise<AddPhotosResult> {
  const results = getJobQueueState(context, jobId).failedShots.map((failedShot) => {
    removeFailedShot(context, failedShot.shot);
    return addCameraShot(context, failedShot);
  });
  return mergeResults(await Promise.all(results));
}

/** Opens the share sheet with the camera's own file, so that the user can keep a shot that cannot be added. */
export async function shareFailedShot(context: ServiceContext, { shot, cacheUri }: CameraShot): Promise<void> {
  const isInCache = cacheUri !== null && !(await isInDataDirectory(context, shot));
  await context.device.sharing.shareFile(isInCache ? cacheUri : getStoredFileUri(context, shot.filePath), "jpeg");
}

export async function discardFailedShot(context: ServiceContext, { shot, cacheUri }: CameraShot): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await releaseShot(transaction, shot);
    await deletePickerTarget(transaction, shot.id);
  });
  removeFailedShot(context, shot);
  await deleteScheduledFiles(context, [shot.filePath]);
  if (cacheUri !== null) {
    await deleteCacheFile(context, cacheUri);
  }
}
