export type PermissionStatus = "granted" | "denied" | "undetermined";

/** A temporary copy in the cache directory, in the source's own format. The caller moves or deletes it. */
export interface PickedImage {
  uri: string;
  fileName: string | null;
  /** EXIF `DateTimeOriginal`: `YYYY:MM:DD HH:MM:SS`, without a time zone. */
  exifDateTime: string | null;
  /** EXIF `OffsetTimeOriginal`: `+HH:MM`. */
  exifUtcOffset: string | null;
}

export interface PhotoPicker {
  getCameraPermission(): Promise<PermissionStatus>;
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Needs the camera permission. Resolves to null when the user cancels. */
  takePhoto(): Promise<PickedImage | null>;
  /** Resolves to the images in selection order; empty when the user cancels. */
  pickImages(options: { allowsMultiple: boolean }): Promise<PickedImage[]>;
  /** Returns, once, the result of a picker whose activity Android destroyed. Otherwise empty. */
  getPendingImages(): Promise<PickedImage[]>;
}
