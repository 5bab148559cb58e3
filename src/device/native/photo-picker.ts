import * as ImagePicker from "expo-image-picker";
import type { PhotoPicker, PickedImage } from "../photo-picker";
import { toPermissionStatus } from "./permission-status";

/** Quality 1 copies the original instead of encoding it, so that a photo is compressed only once, by the resizer. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: "images", quality: 1, exif: true };

function toPickedImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    fileName: fileName ?? null,
    exifDateTime: exif?.DateTimeOriginal ?? null,
    exifUtcOffset: exif?.OffsetTimeOriginal ?? null,
  }));
}

export const nativePhotoPicker: PhotoPicker = {
  getCameraPermission: async () => toPermissionStatus(await ImagePicker.getCameraPermissionsAsync()),
  requestCameraPermission: async () => toPermissionStatus(await ImagePicker.requestCameraPermissionsAsync()),
  takePhoto: async () => toPickedImages(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))[0] ?? null,
  async pickImages({ allowsMultiple }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: true,
      // The system's own maximum. Android throws on a higher explicit limit.
      selectionLimit: 0,
    });
    return toPickedImages(result);
  },
  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && "code" in result) {
      throw new Error(`The pending picker result is error ${result.code}: ${result.message}`);
    }
    return result ? toPickedImages(result) : [];
  },
};
