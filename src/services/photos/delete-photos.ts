import { recordJobEvent } from "@/db/jobs";
import { scheduleFileDeletions } from "@/db/pending-file-deletions";
import { deletePhotoRows, dissolvePairs, listPhotosByIds } from "@/db/photos";
import type { ServiceContext } from "../service-context";
import { deleteScheduledFiles } from "../storage/stored-files";

/** Deletes all of `photoIds` or none, and dissolves their pairs. Unknown ids are ignored. */
export async function deletePhotos(context: ServiceContext, photoIds: string[]): Promise<void> {
  const deletedPaths = await context.database.runTransaction(async (transaction) => {
    const photos = await listPhotosByIds(transaction, photoIds);
    const filePaths = photos.map((photo) => photo.filePath);
    await dissolvePairs(transaction, photoIds);
    await deletePhotoRows(transaction, photoIds);
    await scheduleFileDeletions(transaction, filePaths);
    for (const jobId of new Set(photos.map((photo) => photo.jobId))) {
      await recordJobEvent(transaction, jobId, "contentChanged");
    }
    return filePaths;
  });
  await deleteScheduledFiles(context, deletedPaths);
}
