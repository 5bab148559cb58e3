import { recordJobEvent } from "@/db/jobs";
import { getPhoto, updatePhoto } from "@/db/photos";
import { UserError } from "@/domain/errors";
import { markupShapeSchema, type MarkupShape } from "@/domain/markup";
import type { Photo } from "@/domain/photo";
import type { ServiceContext } from "../service-context";
import { deletePhotoCopies } from "./photo-copies-directory";

/** About 40,000 freehand samples. It keeps the row well below the size that a backup accepts. */
const MAX_MARKUP_JSON_LENGTH = 1_000_000;

/** Returns the changed photo as it was before, or null when the photo is deleted or already has `value`. */
function setPhotoField<Field extends "note" | "markup">(
  context: ServiceContext,
  photoId: string,
  field: Field,
  value: Photo[Field],
): Promise<Photo | null> {
  return context.database.runTransaction(async (transaction) => {
    const photo = await getPhoto(transaction, photoId);
    if (!photo || JSON.stringify(photo[field]) === JSON.stringify(value)) {
      return null;
    }
    await updatePhoto(transaction, photoId, { [field]: value });
    await recordJobEvent(transaction, photo.jobId, "contentChanged");
    return photo;
  });
}

/** A blank `note` removes the note. */
export async function setPhotoNote(context: ServiceContext, photoId: string, note: string | null): Promise<void> {
  await setPhotoField(context, photoId, "note", note?.trim() || null);
}

/** Replaces the photo's shapes. The stored image file is never written. */
export async function setPhotoMarkup(context: ServiceContext, photoId: string, markup: MarkupShape[]): Promise<void> {
  const shapes = markup.map((shape) => markupShapeSchema.parse(shape));
  if (JSON.stringify(shapes).length > MAX_MARKUP_JSON_LENGTH) {
    throw new UserError("markup:errors.tooManyMarks");
  }
  const changedPhoto = await setPhotoField(context, photoId, "markup", shapes);
  if (changedPhoto) {
    // The cached copies show the previous markup. The markup is saved, so a copy that stays costs only cache space.
    await deletePhotoCopies(context.device.files, changedPhoto.filePath).catch(() => undefined);
  }
}
