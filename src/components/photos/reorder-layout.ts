import type { Point } from "@/domain/markup/geometry";
import { GRID_COLUMN_COUNT } from "./photo-rows";

const GAP = 6;
const MARGIN = 16;
/** Rows that stay mounted above and below the viewport. */
const OVERSCAN_ROW_COUNT = 3;

/** The square cells of the Reorder screen, in points. */
export interface ReorderLayout {
  cellCount: number;
  cellSize: number;
  /** From the start of one row or column to the start of the next. */
  stride: number;
  contentHeight: number;
}

export function getReorderLayout(width: number, cellCount: number): ReorderLayout {
  const stride = (width - 2 * MARGIN + GAP) / GRID_COLUMN_COUNT;
  const contentHeight = Math.ceil(cellCount / GRID_COLUMN_COUNT) * stride + MARGIN;
  return { cellCount, cellSize: stride - GAP, stride, contentHeight };
}

export function getCellOrigin(index: number, { stride }: ReorderLayout): Point {
  return { x: MARGIN + (index % GRID_COLUMN_COUNT) * stride, y: Math.floor(index / GRID_COLUMN_COUNT) * stride };
}

/** `point` is in content coordinates. The result is at least 0, and may be past the last cell. */
export function getCellIndexAt(point: Point, { stride }: ReorderLayout): number {
  "worklet";
  const columnIndex = Math.min(GRID_COLUMN_COUNT - 1, Math.max(0, Math.floor((point.x - MARGIN) / stride)));
  return Math.max(0, Math.floor(point.y / stride)) * GRID_COLUMN_COUNT + columnIndex;
}

/** `firstRowIndex` is the row at the top edge of the viewport. */
export function isNearViewport(
  index: number,
  firstRowIndex: number,
  viewportHeight: number,
  { stride }: ReorderLayout,
): boolean {
  const rowOffset = Math.floor(index / GRID_COLUMN_COUNT) - firstRowIndex;
  return rowOffset >= -OVERSCAN_ROW_COUNT && rowOffset < viewportHeight / stride + OVERSCAN_ROW_COUNT;
}
