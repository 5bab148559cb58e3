export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

const CANVAS_SIDE = 1000;

/**
 * Returns the size of `image` in canvas units, in which line widths and text sizes are defined.
 * Every image has the same area in these units, so a mark has the same weight at any resolution and aspect ratio.
 */
export function getCanvasSize(image: Size): Size {
  const ratio = Math.sqrt(image.width / image.height);
  return { width: CANVAS_SIDE * ratio, height: CANVAS_SIDE / ratio };
}

export function clampNumber(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Converts 0..1 image coordinates to the units of `size`. */
export function scalePoint(point: Point, size: Size): Point {
  "worklet";
  return { x: point.x * size.width, y: point.y * size.height };
}

export function getDistance(start: Point, end: Point): number {
  "worklet";
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  "worklet";
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = clampNumber(projection, 0, 1);
  return getDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

export function getBoundingRect(points: Point[]): Rect {
  "worklet";
  const x = points.reduce((min, point) => Math.min(min, point.x), Infinity);
  const y = points.reduce((min, point) => Math.min(min, point.y), Infinity);
  return {
    x,
    y,
    width: points.reduce((max, point) => Math.max(max, point.x - x), 0),
    height: points.reduce((max, point) => Math.max(max, point.y - y), 0),
  };
}

export function expandRect(rect: Rect, margin: number): Rect {
  "worklet";
  return { x: rect.x - margin, y: rect.y - margin, width: rect.width + 2 * margin, height: rect.height + 2 * margin };
}

export function isPointInRect(point: Point, rect: Rect): boolean {
  "worklet";
  return point.x >= rect.x && point.x <= rect.x + rect.width && point.y >= rect.y && point.y <= rect.y + rect.height;
}
