import { load } from "exifreader";
import type { PickedImage } from "@/device/photo-picker";

/** Reads the EXIF fields that the phone's picker returns. A file without readable metadata gives nulls. */
export async function readExifTime(bytes: Uint8Array): Promise<Pick<PickedImage, "exifDateTime" | "exifUtcOffset">> {
  try {
    const tags = load(new Uint8Array(bytes).buffer, { expanded: true, includeTags: { exif: true } });
    return {
      exifDateTime: tags.exif?.DateTimeOriginal?.description ?? null,
      exifUtcOffset: tags.exif?.OffsetTimeOriginal?.description ?? null,
    };
  } catch {
    return { exifDateTime: null, exifUtcOffset: null };
  }
}
