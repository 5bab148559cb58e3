import type { Transaction } from "@/db/database";
import { recordJobEvent } from "@/db/jobs";
import { dissolvePairs, getPhoto, getPhotoPair, updatePhoto } from "@/db/photos";
import { UserError } from "@/domain/errors";
import type { PhotoPair } from "@/domain/photo";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";

export interface PairPhotoIds {
  beforePhotoId: string;
  afterPhotoId: string;
}

/** Dissolves the previous pairs of both photos. The caller records the job event. */
export async function writePair(
  transaction: Transaction,
  pairId: string,
  { beforePhotoId, afterPhotoId }: PairPhotoIds,
): Promise<void> {
  await dissolvePairs(transaction, [beforePhotoId, afterPhotoId]);
  await updatePhoto(transaction, beforePhotoId, { pairId, pairRole: "before" });
  await updatePhoto(transaction, afterPhotoId, { pairId, pairRole: "after" });
}

/** Pairs two photos of one job and returns the pair's id. */
export function pairPhotos(context: ServiceContext, photoIds: PairPhotoIds): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const before = await getPhoto(transaction, photoIds.beforePhotoId);
    const after = await getPhoto(transaction, photoIds.afterPhotoId);
    if (!before || !after || before.id === after.id || before.jobId !== after.jobId) {
      throw new UserError("photos:errors.invalidPair");
    }
    if (before.pairId !== null && before.pairId === after.pairId && before.pairRole === "before") {
      return before.pairId;
    }
    const pairId = createId(context.device);
    await writePair(transaction, pairId, photoIds);
    await recordJobEvent(transaction, before.jobId, "contentChanged");
    return pairId;
  });
}

/** Does nothing when the pair no longer exists. */
function changePair(
  context: ServiceContext,
  pairId: string,
  change: (transaction: Transaction, pair: PhotoPair) => Promise<void>,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const pair = await getPhotoPair(transaction, pairId);
    if (pair) {
      await change(transaction, pair);
      await recordJobEvent(transaction, pair.before.jobId, "contentChanged");
    }
  });
}

export function swapPair(context: ServiceContext, pairId: string): Promise<void> {
  return changePair(context, pairId, (transaction, { before, after }) =>
    writePair(transaction, pairId, { beforePhotoId: after.id, afterPhotoId: before.id }),
  );
}

export function unpairPhotos(context: ServiceContext, pairId: string): Promise<void> {
  return changePair(context, pairId, (transaction, { before }) => dissolvePairs(transaction, [before.id]));
}
