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
