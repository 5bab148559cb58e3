import { breakLines } from "../line-breaking";
import { TEXT_STYLES } from "../page-style";
import type { ContentPhoto } from "../report-content";
import type { Rectangle } from "../report-layout";
import type { PhotoSize } from "../report-options";
import {
  createGroup,
  fitSize,
  getTextWidth,
  HEADING_HEIGHT,
  keepTogether,
  layoutParagraphs,
  mergeGroups,
  type Block,
  type ElementGroup,
  type LayoutContext,
} from "./block";

const COLUMN_COUNTS: Record<PhotoSize, number> = { small: 3, medium: 2, large: 1 };
const CELL_GAP = 15;
const ROW_GAP = 15;
const CAPTION_GAP = 7;
const ROLE_LABEL_HEIGHT = 21;
/** The space below a photo that its caption and a one-line note take. */
const CAPTION_HEIGHT = CAPTION_GAP + TEXT_STYLES.caption.lineHeight + TEXT_STYLES.body.lineHeight;
const NOTE_LINES_KEPT_WITH_PHOTO = 3;
/** A longer note is set below its row, at the full width. */
const MAX_NOTE_LINES_IN_CELL = 8;
/** The share of its height that a row gives up to fit on the current page. */
export const MAX_SHRINK_RATIO = 0.28;
/** A taller row can always shrink to this height. */
const MAX_SHRUNK_HEIGHT = 400;
/** The share of a page that leaves room for a heading and for the note lines that stay with the photo. */
const MAX_PHOTO_HEIGHT_RATIO = 0.8;
/** A narrower photo gets a cell of these proportions, so that its caption has room. */
const MIN_CELL_ASPECT_RATIO = 9 / 16;
const MAX_CELL_ASPECT_RATIO = 16 / 9;

interface PhotoRow {
  photos: ContentPhoto[];
  columnCount: number;
  /** The left edge; the row extends to the right margin. */
  x: number;
  maxHeight: number;
  roleLabels?: string[];
}

function layoutCaption(context: LayoutContext, photo: ContentPhoto, cell: Rectangle): ElementGroup {
  const column = { x: cell.x, y: cell.y + cell.height + CAPTION_GAP, width: cell.width };
  const label = { text: photo.label, style: "strongCaption" } as const;
  const time = { text: photo.time, style: "caption", color: "muted" } as const;
  const labelWidth = getTextWidth(context, photo.label, label.style) + CAPTION_GAP;
  if (labelWidth + getTextWidth(context, photo.time ?? "", time.style) > cell.width) {
    return layoutParagraphs(context, column, [label, time]);
  }
  const timeColumn = { ...column, x: cell.x + labelWidth, width: cell.width - labelWidth, align: "right" } as const;
  return mergeGroups([
    layoutParagraphs(context, { ...column, width: labelWidth }, [label]),
    layoutParagraphs(context, timeColumn, [time]),
  ]);
}

/** Centres `photo` in `cell`, uncropped, on a background where it does not fill it, with its caption and note below. */
export function layoutPhotoCell(
  context: LayoutContext,
  photo: ContentPhoto,
  noteText: string | null,
  cell: Rectangle,
): ElementGroup {
  const size = fitSize(photo, cell);
  const position = { x: cell.x + (cell.width - size.width) / 2, y: cell.y + (cell.height - size.height) / 2 };
  const isCellFilled = position.x - cell.x < 1 && position.y - cell.y < 1;
  const background = isCellFilled ? [] : [createGroup({ kind: "fill", color: "fill", radius: 6, ...cell })];
  const caption = layoutCaption(context, photo, cell);
  const note = layoutParagraphs(context, { x: cell.x, y: caption.bottom, width: cell.width }, [
    { text: noteText, style: "body" },
  ]);
  const group = mergeGroups([
    ...background,
    createGroup({ kind: "photo", photo, ...position, ...size }),
    caption,
    note,
  ]);
  const keptBottom = caption.bottom + NOTE_LINES_KEPT_WITH_PHOTO * TEXT_STYLES.body.lineHeight;
  return keepTogether(group, Math.min(group.bottom, keptBottom));
}

/** Two photos share the width in proportion, so that a portrait beside a landscape has its height. */
function getCellSizes(context: LayoutContext, row: PhotoRow): { widths: number[]; height: number } {
  const availableWidth = context.body.width - row.x - (row.columnCount - 1) * CELL_GAP;
  const ratios = row.photos.map((photo) => Math.max(photo.width / photo.height, MIN_CELL_ASPECT_RATIO));
  if (row.columnCount === 2 && row.photos.length === 2) {
    const cellRatios = ratios.map((ratio) => Math.min(ratio, MAX_CELL_ASPECT_RATIO));
    const height = availableWidth / cellRatios.reduce((sum, ratio) => sum + ratio);
    if (height <= row.maxHeight) {
      return { widths: cellRatios.map((ratio) => ratio * height), height };
    }
  }
  const width = availableWidth / row.columnCount;
  return { widths: ratios.map(() => width), height: Math.min(width / Math.min(...ratios), row.maxHeight) };
}

export function hasLongNote(context: LayoutContext, photo: ContentPhoto, cellWidth: number): boolean {
  const lines = breakLines(photo.note ?? "", cellWidth, TEXT_STYLES.body, context.measureText);
  return lines.length > MAX_NOTE_LINES_IN_CELL;
}

function buildNoteBlock(context: LayoutContext, { label, note }: ContentPhoto, x: number): Block {
  const group = layoutParagraphs(context, { x, y: 0, width: context.body.width - x }, [
    { text: label, style: "strongCaption" },
    { text: note, style: "body" },
  ]);
  return { ...group, spaceBefore: CAPTION_GAP };
}

function buildRowBlocks(context: LayoutContext, row: PhotoRow): Block[] {
  const { widths, height } = getCellSizes(context, row);
  const y = row.roleLabels ? ROLE_LABEL_HEIGHT : 0;
  const longNotePhotos = row.photos.filter(
    (photo, index) => row.columnCount > 1 && hasLongNote(context, photo, widths[index] ?? 0),
  );

  function layoutCells(cellHeight: number): Block {
    let x = row.x;
    const groups = row.photos.flatMap((photo, index) => {
      const cell = { x, y, width: widths[index] ?? 0, height: cellHeight };
      x += cell.width + CELL_GAP;
      const roleLabel = { text: row.roleLabels?.[index] ?? null, style: "label" } as const;
      const note = longNotePhotos.includes(photo) ? null : photo.note;
      return [layoutParagraphs(context, { ...cell, y: 0 }, [roleLabel]), layoutPhotoCell(context, photo, note, cell)];
    });
    return { ...mergeGroups(groups), spaceBefore: ROW_GAP };
  }

  const shrink = {
    maxReduction: Math.max(height * MAX_SHRINK_RATIO, height - MAX_SHRUNK_HEIGHT),
    reduceHeight: (reduction: number) => layoutCells(height - reduction),
  };
  return [{ ...layoutCells(height), shrink }, ...longNotePhotos.map((photo) => buildNoteBlock(context, photo, row.x))];
}

/** Returns the photo height at which `rowCount` rows, with one-line notes, fill a page below a heading. */
function getMaxPhotoHeight(context: LayoutContext, rowCount: number): number {
  return Math.floor((context.body.height - HEADING_HEIGHT) / rowCount) - ROW_GAP - CAPTION_HEIGHT;
}

function getRowsPerPage(photos: ContentPhoto[], photoSize: PhotoSize): number {
  if (photoSize === "large") {
    return photos.some((photo) => photo.height > photo.width) ? 1 : 2;
  }
  return COLUMN_COUNTS[photoSize];
}

export function buildPhotoBlocks(
  context: LayoutContext,
  photos: ContentPhoto[],
  { photoSize, x }: { photoSize: PhotoSize; x: number },
): Block[] {
  const columnCount = COLUMN_COUNTS[photoSize];
  const blocks: Block[] = [];
  for (let index = 0; index < photos.length; index += columnCount) {
    const rowPhotos = photos.slice(index, index + columnCount);
    const maxHeight = Math.min(
      getMaxPhotoHeight(context, getRowsPerPage(rowPhotos, photoSize)),
      context.body.height * MAX_PHOTO_HEIGHT_RATIO,
    );
    blocks.push(...buildRowBlocks(context, { photos: rowPhotos, columnCount, x, maxHeight }));
  }
  return blocks;
}

/** A pair is two across at every photo size. */
export function buildPairBlocks(context: LayoutContext, pairs: ContentPhoto[][], roleLabels: string[]): Block[] {
  const maxHeight = getMaxPhotoHeight(context, 2) - ROLE_LABEL_HEIGHT;
  return pairs.flatMap((photos) => buildRowBlocks(context, { photos, columnCount: 2, x: 0, maxHeight, roleLabels }));
}
