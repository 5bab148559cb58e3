import { recordJobEvent } from "@/db/jobs";
import { getPhoto, updatePhoto } from "@/db/photos";
import { markupShapeSchema, type MarkupShape } from "@/domain/markup";
import type { Photo } from "@/domain/photo";
import type { ServiceContext } from "../service-context";
import { deleteOutdatedPhotoCopies } from "./photo-copies";

/** Returns the changed photo, or null when the photo is deleted or already has `value`. */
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
    return { ...photo, [field]: value };
  });
}

/** A blank `note` removes the note. */
export async function setPhotoNote(context: ServiceContext, photoId: string, note: string | null): Promise<void> {
  await setPhotoField(context, photoId, "note", note?.trim() || null);
}

/** Replaces the photo's shapes. The stored image file is never written. */
export async function setPhotoMarkup(context: ServiceContext, photoId: string, markup: MarkupShape[]): Promise<void> {
  const shapes = markup.map((shape) => markupShapeSchema.parse(shape));
  const changedPhoto = await setPhotoField(context, photoId, "markup", shapes);
  if (changedPhoto) {
    // The markup is already committed; an outdated copy only takes space until the next edit.
    await deleteOutdatedPhotoCopies(context, changedPhoto).catch(() => undefined);
  }
}
