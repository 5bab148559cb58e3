import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import type { PhotoCell } from "./photo-rows";

export const REORDER_COLUMN_COUNT = 3;
export const REORDER_GAP = 6;
export const REORDER_MARGIN = 16;

/** Rows above and below the screen whose thumbnails stay loaded. */
const OVERSCAN_ROW_COUNT = 4;

export type ReorderViewport = StoreApi<{ scrollOffset: number; draggedPhotoId: string | null }>;

/** A store, so that scrolling renders only the cells that enter or leave the viewport. */
export function useReorderViewport(): ReorderViewport {
  const [viewport] = useState<ReorderViewport>(() =>
    createStore(() => ({ scrollOffset: 0, draggedPhotoId: null as string | null })),
  );
  return viewport;
}

/** The sortable grid mounts every cell, and 300 decoded thumbnails would take about 200 MB. */
export function useIsThumbnailNeeded(viewport: ReorderViewport, { photo, index }: PhotoCell): boolean {
  const { width, height } = useWindowDimensions();
  const rowHeight = (width - 2 * REORDER_MARGIN + REORDER_GAP) / REORDER_COLUMN_COUNT;
  const cellOffset = Math.floor(index / REORDER_COLUMN_COUNT) * rowHeight;
  const overscan = OVERSCAN_ROW_COUNT * rowHeight;
  return useStore(
    viewport,
    ({ scrollOffset, draggedPhotoId }) =>
      draggedPhotoId === photo.id ||
      (cellOffset >= scrollOffset - overscan && cellOffset <= scrollOffset + height + overscan),
  );
}
