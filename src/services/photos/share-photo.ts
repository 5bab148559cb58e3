import { getRequiredJob } from "@/db/jobs";
import { buildFileName } from "@/domain/file-name";
import type { Photo } from "@/domain/photo";
import type { ServiceContext } from "../service-context";
import { createTemporaryFileUri } from "../storage/temporary-files";
import { getOriginalPhotoUri, getPhotoCopyUri } from "./photo-copies";

const SHARED_COPY_QUALITY = 0.85;

/** Opens the share sheet with a full-size copy of `photo`, markup included, named `<job title> - <photoNumber>.jpg`. */
export async function sharePhoto(context: ServiceContext, photo: Photo, photoNumber: number): Promise<void> {
  const { device } = context;
  const job = await getRequiredJob(context.database, photo.jobId);
  const maxEdge = Math.max(photo.width, photo.height);
  const sourceUri =
    photo.markup.length > 0
      ? await getPhotoCopyUri(context, photo, { maxEdge, quality: SHARED_COPY_QUALITY })
      : await getOriginalPhotoUri(context, photo.filePath);
  const sharedUri = await createTemporaryFileUri(device, buildFileName([job.title, String(photoNumber)], "jpg"));
  await device.files.copyFile(sourceUri, sharedUri);
  await device.sharing.shareFile(sharedUri, "jpeg");
}
