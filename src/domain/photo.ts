import type { MarkupShape } from "./markup";

export const MAX_PHOTOS_PER_JOB = 300;

export type PairRole = "before" | "after";

export interface Photo {
  id: string;
  jobId: string;
  filePath: string;
  width: number;
  height: number;
  sha256: string;
  /** Capture time; null when the source file does not record one. */
  takenAt: string | null;
  addedAt: string;
  note: string | null;
  sortOrder: number;
  markup: MarkupShape[];
  pairId: string | null;
  pairRole: PairRole | null;
}

/** The fields needed to render a photo, with its markup, at any size. */
export type PhotoSource = Pick<Photo, "filePath" | "width" | "height" | "markup">;

export type PairedPhotos = Record<PairRole, Photo>;

export interface PhotoPair extends PairedPhotos {
  pairId: string;
}

export type PhotoOrigin = "camera" | "library";

/** A camera shot that is not yet resized. `id` becomes the id of the photo. */
export interface PendingShot extends Pick<Photo, "id" | "jobId" | "filePath" | "takenAt"> {
  /** The photo that the shot is paired with, as its after photo. */
  beforePhotoId: string | null;
}

export interface CameraShot {
  shot: PendingShot;
  /** The file that the camera returned; null for a shot that an earlier process moved into the data directory. */
  cacheUri: string | null;
}

/** A library image that is not yet resized. `id` becomes the id of the photo. */
export interface PendingImport extends Pick<Photo, "id" | "jobId" | "takenAt"> {
  /** The picker's copy in the cache directory. */
  uri: string;
  fileName: string | null;
}

/** The destination of the open camera or library picker. */
export interface PickerTarget {
  jobId: string;
  source: PhotoOrigin;
  /** The id that a camera shot gets. */
  photoId: string;
  beforePhotoId: string | null;
}
