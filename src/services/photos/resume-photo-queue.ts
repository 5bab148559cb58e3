import type { Database } from "@/db/database";
import { listPendingImports, listPendingShots } from "@/db/pending-photos";
import { getPickerTarget } from "@/db/picker-target";
import { parseExifTime } from "@/domain/exif-time";
import { mergeResults, type AddPhotosResult } from "@/domain/photo-failure";
import type { ServiceContext } from "../service-context";
import { addPhotos, enqueueImports } from "./add-photos";
import { addCameraShot, createPendingShot, findUnrecordedShot } from "./camera-shots";
import { clearTarget } from "./open-picker";

const resumedDatabases = new WeakSet<Database>();

/** Adds the result of a picker whose activity Android destroyed to the job that opened it. */
export async function recoverPickerResult(context: ServiceContext): Promise<AddPhotosResult> {
  const target = await getPickerTarget(context.database);
  const images = target ? await context.device.photoPicker.getPendingImages() : [];
  const [image] = images;
  if (!target || !image) {
    // The target stays: its picker may still be open.
    return { photoIds: [], failures: [] };
  }
  if (target.source === "camera") {
    const takenAt = parseExifTime(image.exifDateTime, image.exifUtcOffset);
    return addCameraShot(context, { shot: createPendingShot(target, takenAt), cacheUri: image.uri });
  }
  await clearTarget(context, target);
  return addPhotos(context, target.jobId, images);
}

/** Queues the photos that the previous process left unfinished. A second call on the same database does nothing. */
export async function resumePhotoQueue(context: ServiceContext): Promise<AddPhotosResult> {
  if (resumedDatabases.has(context.database)) {
    return { photoIds: [], failures: [] };
  }
  resumedDatabases.add(context.database);
  const recordedShots = await listPendingShots(context.database);
  const unrecordedShot = await findUnrecordedShot(context);
  const shots = unrecordedShot ? [...recordedShots, unrecordedShot] : recordedShots;
  const imports = await listPendingImports(context.database);
  const results = await Promise.all([
    ...shots.map((shot) => addCameraShot(context, { shot, cacheUri: null })),
    enqueueImports(context, imports),
    recoverPickerResult(context),
  ]);
  return mergeResults(results);
}
