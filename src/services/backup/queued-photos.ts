import { listJobIdsWithQueuedPhotos } from "@/db/records";
import { throwIfCancelled } from "@/domain/errors";
import { waitForPhotoQueue } from "../photos/photo-queue";
import type { ServiceContext } from "../service-context";

/** Resolves when no job has a queued photo. Cancelling ends the wait and leaves the queue running. */
export async function waitForQueuedPhotos(context: ServiceContext, signal: AbortSignal | undefined): Promise<void> {
  const abortion = new Promise((resolve) => signal?.addEventListener("abort", resolve));
  for (const jobId of await listJobIdsWithQueuedPhotos(context.database)) {
    throwIfCancelled(signal);
    await Promise.race([waitForPhotoQueue(context, jobId), abortion]);
  }
  throwIfCancelled(signal);
}
