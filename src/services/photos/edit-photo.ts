import { recordJobEvent } from "@/db/jobs";
import { getPhoto, updatePhoto } from "@/db/photos";
import { UserError } from "@/domain/errors";
import { markupShapeSchema, type MarkupShape } from "@/domain/markup";
import type { Photo } from "@/domain/photo";
import type { ServiceContext } from "../service-context";
import { deletePhotoCopies } from "./photo-copies-directory";

/** About 40,000 freehand samples. It keeps the row well below the size that a backup accepts. */
const MAX_MARKUP_JSON_LENGTH = 1_000_000;

/** Does nothing when the photo is deleted or already has `value`. */
function setPhotoField<Field extends "note" | "markup">(
  context: ServiceContext,
  photoId: string,
  field: Field,
  value: Photo[Field],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const photo = await getPhoto(transaction, photoId);
    if (!photo || JSON.stringify(photo[field]) === JSON.stringify(value)) {
      return;
    }
    await updatePhoto(transaction, photoId, { [field]: value });
    await recordJobEvent(transaction, photo.jobId, "contentChanged");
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
  const photo = await getPhoto(context.database, photoId);
  if (photo) {
    // The cached copies show the previous markup. One that stays costs only cache space, so it must not stop the save.
    await deletePhotoCopies(context.device.files, photo.filePath).catch(() => undefined);
  }
  await setPhotoField(context, photoId, "markup", shapes);
}
