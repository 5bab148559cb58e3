import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { insertPhotos, listJobPhotos } from "@/db/photos";
import { createId } from "@/services/create-id";
import { openCamera } from "@/services/photos/open-picker";
import { createPickedImage } from "@dev/node/system-script";
import { createTestPhoto } from "./fixtures";

/** Writes a plain JPEG outside the app's directories and returns its path. */
export async function writeImageFile({ device }, { width = 40, height = 30, exif = {}, orientation = 1 } = {}) {
  const path = join(device.rootPath, `${createId(device)}.jpg`);
  await sharp({ create: { width, height, channels: 3, background: "teal" } })
    .withMetadata({ orientation })
    .withExifMerge(exif)
    .toFile(path);
  return path;
}

export async function writeUnreadableFile({ device }, fileName = "broken.jpg") {
  const path = join(device.rootPath, fileName);
  await writeFile(path, "not an image");
  return path;
}

export async function pickImage(context, options = {}) {
  return createPickedImage(context.device.files, await writeImageFile(context, options));
}

/** Tests tell the photos apart by their width. */
export function pickImagesOfWidths(context, widths) {
  return Promise.all(widths.map((width) => pickImage(context, { width })));
}

export async function listPhotoWidths(context, jobId) {
  return (await listJobPhotos(context.database, jobId)).map((photo) => photo.width);
}

/** Opens the camera and returns its shot, which is not yet queued. */
export async function takeShot(context, jobId, { path, ...cameraOptions } = {}) {
  context.device.script.cameraPaths.push(path ?? (await writeImageFile(context)));
  return openCamera(context, jobId, cameraOptions);
}

/** Gives a job without photos `photoCount` photo rows that share one file. */
export async function fillJob(context, jobId, photoCount) {
  const photo = await createTestPhoto(context, jobId);
  const copies = Array.from({ length: photoCount - 1 }, (_, index) => ({
    ...photo,
    id: createId(context.device),
    sortOrder: index + 1,
  }));
  await context.database.runTransaction((transaction) => insertPhotos(transaction, copies));
  return [photo, ...copies];
}
