export const MIN_ZOOM = 1;
/** A page is a web view of the zoomed size, so this also limits its memory. */
export const MAX_ZOOM = 2.5;

const PAGE_MARGIN = 16;
const PAGE_GAP = 12;

interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface PageGeometry {
  contentWidth: number;
  pageWidth: number;
  pageHeight: number;
  /** The distance from the top of one page's cell to the top of the next. */
  cellHeight: number;
}

/** Every length is proportional to `zoom`, so a pinch's transform and the layout that follows it look the same. */
export function getPageGeometry(pageSize: Size, viewportWidth: number, zoom: number): PageGeometry {
  const pageWidth = (viewportWidth - 2 * PAGE_MARGIN) * zoom;
  const pageHeight = (pageWidth * pageSize.height) / pageSize.width;
  return { contentWidth: viewportWidth * zoom, pageWidth, pageHeight, cellHeight: pageHeight + PAGE_GAP * zoom };
}

/** Returns the scroll offset that keeps the content under `focalPoint` in place when it grows by `scale`. */
export function getZoomedOffset(offset: Point, focalPoint: Point, scale: number): Point {
  return {
    x: Math.max(0, (offset.x + focalPoint.x) * scale - focalPoint.x),
    y: Math.max(0, (offset.y + focalPoint.y) * scale - focalPoint.y),
  };
}

/** Returns the index of the page in the middle of the viewport. */
export function getCurrentPageIndex(
  scrollY: number,
  { viewportHeight, cellHeight, pageCount }: { viewportHeight: number; cellHeight: number; pageCount: number },
): number {
  const pageIndex = Math.floor((scrollY + viewportHeight / 2) / cellHeight);
  return Math.min(pageCount - 1, Math.max(0, pageIndex));
}
