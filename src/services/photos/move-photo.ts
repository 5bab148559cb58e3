import { recordJobEvent } from "@/db/jobs";
import { listJobPhotos, updateSortOrders } from "@/db/photos";
import { moveItem } from "@/domain/arrays";
import type { ServiceContext } from "../service-context";

export interface PhotoMove {
  photoId: string;
  /** The photo's index after the move; clamped to the job's photos. */
  toIndex: number;
}

export function movePhoto(context: ServiceContext, jobId: string, { photoId, toIndex }: PhotoMove): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const photoIds = (await listJobPhotos(transaction, jobId)).map((photo) => photo.id);
    const fromIndex = photoIds.indexOf(photoId);
    const clampedIndex = Math.max(0, Math.min(toIndex, photoIds.length - 1));
    if (fromIndex === -1 || fromIndex === clampedIndex) {
      return;
    }
    await updateSortOrders(transaction, moveItem(photoIds, fromIndex, clampedIndex));
    await recordJobEvent(transaction, jobId, "contentChanged");
  });
}
