import { clampNumber, type Point, type Rect, type Size } from "./geometry";

/** `scale` is relative to the image fitted into the view; `x` and `y` move its centre from the view's, in points. */
export type Zoom = { scale: number; x: number; y: number };

export interface ViewLayout {
  view: Size;
  /** Only its aspect ratio matters. */
  image: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_FRACTION = 0.3;
const OVERSCROLL_FACTOR = 0.3;

function getImageSize(scale: number, { view, image }: ViewLayout): Size {
  "worklet";
  const factor = scale * Math.min(view.width / image.width, view.height / image.height);
  return { width: image.width * factor, height: image.height * factor };
}

/** Centres the image along an axis on which it fits, and otherwise keeps the view covered. */
export function clampZoom(zoom: Zoom, layout: ViewLayout): Zoom {
  "worklet";
  const { width, height } = getImageSize(zoom.scale, layout);
  const maxX = Math.max(0, (width - layout.view.width) / 2);
  const maxY = Math.max(0, (height - layout.view.height) / 2);
  return { scale: zoom.scale, x: clampNumber(zoom.x, -maxX, maxX), y: clampNumber(zoom.y, -maxY, maxY) };
}

/** Returns the image's rectangle in view points. */
export function getImageRect(zoom: Zoom, layout: ViewLayout): Rect {
  "worklet";
  const { x, y } = clampZoom(zoom, layout);
  const { width, height } = getImageSize(zoom.scale, layout);
  return { x: (layout.view.width - width) / 2 + x, y: (layout.view.height - height) / 2 + y, width, height };
}

/** Converts view points to image coordinates, which are outside 0..1 for a point beside the image. */
export function toImagePoint(viewPoint: Point, imageRect: Rect): Point {
  "worklet";
  return { x: (viewPoint.x - imageRect.x) / imageRect.width, y: (viewPoint.y - imageRect.y) / imageRect.height };
}

export function panZoom(zoom: Zoom, offset: Point, layout: ViewLayout): Zoom {
  "worklet";
  return clampZoom({ scale: zoom.scale, x: zoom.x + offset.x, y: zoom.y + offset.y }, layout);
}

/** Multiplies the scale by `factor`, keeping the part of the image under `focalPoint` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, layout: ViewLayout): Zoom {
  "worklet";
  const scale = clampNumber(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = focalPoint.x - layout.view.width / 2;
  const focalY = focalPoint.y - layout.view.height / 2;
  return clampZoom({ scale, x: focalX + (zoom.x - focalX) * ratio, y: focalY + (zoom.y - focalY) * ratio }, layout);
}

export function isZoomedIn(zoom: Zoom): boolean {
  "worklet";
  return zoom.scale > 1.02;
}

export function toggleZoom(zoom: Zoom, focalPoint: Point, layout: ViewLayout): Zoom {
  "worklet";
  return isZoomedIn(zoom) ? NO_ZOOM : scaleZoom(zoom, DOUBLE_TAP_SCALE, focalPoint, layout);
}

/** Damps the part of `position`, a fractional page index, that lies beyond the first or last page. */
export function dampOverscroll(position: number, pageCount: number): number {
  "worklet";
  const clampedPosition = clampNumber(position, 0, pageCount - 1);
  return clampedPosition + (position - clampedPosition) * OVERSCROLL_FACTOR;
}

/** Returns the page on which a swipe ends. `translation` is in page widths and `velocity` in page widths a second. */
export function getSwipeTargetIndex(index: number, pageCount: number, translation: number, velocity: number): number {
  "worklet";
  const projectedTranslation = translation + velocity * SWIPE_PROJECTION_SECONDS;
  const step = Math.abs(projectedTranslation) > SWIPE_THRESHOLD_FRACTION ? -Math.sign(projectedTranslation) : 0;
  return clampNumber(index + step, 0, pageCount - 1);
}
