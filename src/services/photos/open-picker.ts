import { deletePickerTarget, setPickerTarget } from "@/db/picker-target";
import type { PickedImage } from "@/device/photo-picker";
import { UserError } from "@/domain/errors";
import type { CameraShot, PickerTarget } from "@/domain/photo";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";
import { createPendingShot, findUnrecordedShot, persistShot } from "./camera-shots";
import { getJobQueueState } from "./photo-queue";
import { assertBelowPhotoLimit, assertStorageAvailable } from "./store-photo";

export interface PickerOptions {
  /** Awaited before the picker opens, because Android may kill the app behind it. */
  onBeforeLaunch?: () => Promise<unknown> | void;
}

export interface CameraOptions {
  /** Pairs the shot with this photo, as its after photo. */
  beforePhotoId?: string;
  /** Receives the future photo's id before `onBeforeLaunch`. After a cancelled shot, no photo has that id. */
  onPhotoId?: (photoId: string) => void;
  /** Called when no shot came back, whether the user cancelled or an error occurred. */
  onCancel?: () => void;
}

/** Refuses before the picker opens, so that the user does not take a shot that the job cannot keep. */
async function assertCanAddPhoto(context: ServiceContext, jobId: string): Promise<void> {
  await assertBelowPhotoLimit(context.database, jobId, getJobQueueState(context, jobId).queuedPhotos.length);
  await assertStorageAvailable(context);
}

async function saveTarget(context: ServiceContext, target: PickerTarget): Promise<void> {
  // The previous target may be the only reference to a shot.
  const unrecordedShot = await findUnrecordedShot(context);
  if (unrecordedShot) {
    await persistShot(context, { shot: unrecordedShot, cacheUri: null });
  }
  await context.database.runTransaction((transaction) => setPickerTarget(transaction, target), { isSilent: true });
}

export async function clearTarget(context: ServiceContext, { photoId }: PickerTarget): Promise<void> {
  await context.database.runTransaction((transaction) => deletePickerTarget(transaction, photoId), { isSilent: true });
}

async function launchCamera(
  context: ServiceContext,
  jobId: string,
  { beforePhotoId, onPhotoId, onBeforeLaunch }: CameraOptions & PickerOptions,
): Promise<CameraShot | null> {
  const { photoPicker } = context.device;
  await assertCanAddPhoto(context, jobId);
  if ((await photoPicker.requestCameraPermission()) !== "granted") {
    throw new UserError("photos:errors.cameraDenied");
  }
  const photoId = createId(context.device);
  const target: PickerTarget = { jobId, source: "camera", photoId, beforePhotoId: beforePhotoId ?? null };
  onPhotoId?.(photoId);
  await onBeforeLaunch?.();
  await saveTarget(context, target);

  const image = await photoPicker.takePhoto();
  if (!image) {
    await clearTarget(context, target);
    return null;
  }
  return { shot: createPendingShot(target, new Date().toISOString()), cacheUri: image.uri };
}

/** Resolves to null when the user cancels. Pass the result to `addCameraShot` at once. */
export async function openCamera(
  context: ServiceContext,
  jobId: string,
  options: CameraOptions & PickerOptions = {},
): Promise<CameraShot | null> {
  let cameraShot: CameraShot | null = null;
  try {
    cameraShot = await launchCamera(context, jobId, options);
    return cameraShot;
  } finally {
    if (!cameraShot) {
      options.onCancel?.();
    }
  }
}

/** Resolves to the images in selection order; empty when the user cancels. Pass them to `addPhotos`. */
export async function openLibrary(
  context: ServiceContext,
  jobId: string,
  { onBeforeLaunch }: PickerOptions = {},
): Promise<PickedImage[]> {
  await assertCanAddPhoto(context, jobId);
  const target: PickerTarget = { jobId, source: "library", photoId: createId(context.device), beforePhotoId: null };
  await onBeforeLaunch?.();
  await saveTarget(context, target);
  try {
    return await context.device.photoPicker.pickImages({ allowsMultiple: true });
  } finally {
    await clearTarget(context, target);
  }
}
