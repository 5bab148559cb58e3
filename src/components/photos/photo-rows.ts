import { getPairNumbers } from "@/domain/pairing";
import type { Photo } from "@/domain/photo";

export const GRID_COLUMN_COUNT = 3;

export interface PhotoCell {
  photo: Photo;
  /** The photo's index in the job. */
  index: number;
  /** Null when the photo is unpaired, or its pair is the job's only one. */
  pairNumber: number | null;
}

/** Stands for a queued photo. Only the first is `processing`. */
export type PlaceholderCell = "processing" | "waiting";

export interface PhotoRow {
  key: string;
  cells: (PhotoCell | PlaceholderCell)[];
  isFirst: boolean;
  nextRowCellCount: number;
}

export function buildPhotoCells(photos: Photo[]): PhotoCell[] {
  const pairNumbers = getPairNumbers(photos);
  return photos.map((photo, index) => ({
    photo,
    index,
    pairNumber: photo.pairId !== null && pairNumbers.size > 1 ? (pairNumbers.get(photo.pairId) ?? null) : null,
  }));
}

export function buildPhotoRows(photos: Photo[], placeholderCount = 0): PhotoRow[] {
  const placeholders = Array.from({ length: placeholderCount }, (_, index): PlaceholderCell =>
    index === 0 ? "processing" : "waiting",
  );
  const cells = [...buildPhotoCells(photos), ...placeholders];
  const getRowCells = (rowIndex: number): PhotoRow["cells"] =>
    cells.slice(rowIndex * GRID_COLUMN_COUNT, (rowIndex + 1) * GRID_COLUMN_COUNT);
  return Array.from({ length: Math.ceil(cells.length / GRID_COLUMN_COUNT) }, (_, rowIndex) => ({
    key: `photo-row-${rowIndex}`,
    cells: getRowCells(rowIndex),
    isFirst: rowIndex === 0,
    nextRowCellCount: getRowCells(rowIndex + 1).length,
  }));
}
