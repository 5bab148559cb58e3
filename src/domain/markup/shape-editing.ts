import type { DrawingTool, MarkupColor, MarkupShape, TextShape } from "../markup";
import { clampNumber, getBoundingRect, getDistance, scalePoint, type Point, type Rect, type Size } from "./geometry";
import { layoutText, type MarkupMetrics } from "./text-layout";

/** Four decimals resolve a quarter of a pixel of the largest stored photo. */
const COORDINATE_PRECISION = 10_000;
// Both are in view points, so they shrink in the image as the user zooms in.
const MIN_SAMPLE_DISTANCE = 2;
const MIN_SHAPE_EXTENT = 8;

function toStoredPoint(point: Point): Point {
  "worklet";
  return {
    x: Math.round(clampNumber(point.x, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION,
    y: Math.round(clampNumber(point.y, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION,
  };
}

function getLineBounds(shape: Exclude<MarkupShape, TextShape>, size: Size): Rect {
  "worklet";
  const points = shape.type === "freehand" ? shape.points : [shape.start, shape.end];
  return getBoundingRect(points.map((point) => scalePoint(point, size)));
}

/** In canvas units, without the line width. */
export function getShapeBounds(shape: MarkupShape, metrics: MarkupMetrics): Rect {
  "worklet";
  return shape.type === "text" ? layoutText(shape, metrics).bounds : getLineBounds(shape, metrics.size);
}

export function startShape(tool: DrawingTool, color: MarkupColor, imagePoint: Point): MarkupShape {
  "worklet";
  const point = toStoredPoint(imagePoint);
  return tool === "freehand" ? { type: tool, color, points: [point] } : { type: tool, color, start: point, end: point };
}

/** Continues `shape` to `imagePoint`. `displaySize` is the size of the zoomed image in view points. */
export function extendShape(shape: MarkupShape, imagePoint: Point, displaySize: Size): MarkupShape {
  "worklet";
  const point = toStoredPoint(imagePoint);
  if (shape.type === "text") {
    return shape;
  }
  if (shape.type !== "freehand") {
    return { ...shape, end: point };
  }
  const lastPoint = shape.points[shape.points.length - 1] ?? point;
  const distance = getDistance(scalePoint(lastPoint, displaySize), scalePoint(point, displaySize));
  return distance < MIN_SAMPLE_DISTANCE ? shape : { ...shape, points: [...shape.points, point] };
}

/** Returns whether `shape` is so small on screen that it came from an unsteady tap. */
export function isAccidentalShape(shape: MarkupShape, displaySize: Size): boolean {
  "worklet";
  if (shape.type === "text") {
    return false;
  }
  const { width, height } = getLineBounds(shape, displaySize);
  return Math.max(width, height) < MIN_SHAPE_EXTENT;
}

/** Moves `shape` by `offset`, in image coordinates. It stops at the image's edge and keeps its size. */
export function moveShape(shape: MarkupShape, offset: Point, metrics: MarkupMetrics): MarkupShape {
  "worklet";
  const { size } = metrics;
  const bounds = getShapeBounds(shape, metrics);
  const left = bounds.x / size.width;
  const top = bounds.y / size.height;
  const offsetX = clampNumber(offset.x, -left, 1 - left - bounds.width / size.width);
  const offsetY = clampNumber(offset.y, -top, 1 - top - bounds.height / size.height);
  const movePoint = (point: Point): Point => toStoredPoint({ x: point.x + offsetX, y: point.y + offsetY });
  switch (shape.type) {
    case "text":
      return { ...shape, position: movePoint({ x: left, y: top }) };
    case "freehand":
      return { ...shape, points: shape.points.map(movePoint) };
    default:
      return { ...shape, start: movePoint(shape.start), end: movePoint(shape.end) };
  }
}

export function createCenteredText(
  text: string,
  color: MarkupColor,
  center: Point,
  metrics: MarkupMetrics,
): MarkupShape {
  const shape: TextShape = { type: "text", color, position: { x: 0, y: 0 }, text };
  const { width, height } = getShapeBounds(shape, metrics);
  const offset = { x: center.x - width / metrics.size.width / 2, y: center.y - height / metrics.size.height / 2 };
  return moveShape(shape, offset, metrics);
}

/** Replaces the shape at `index`, or appends `shape` when `index` is null. */
export function putShape(shapes: MarkupShape[], index: number | null, shape: MarkupShape): MarkupShape[] {
  "worklet";
  return index === null
    ? [...shapes, shape]
    : shapes.map((other, otherIndex) => (otherIndex === index ? shape : other));
}

export function omitShape(shapes: MarkupShape[], index: number | null): MarkupShape[] {
  "worklet";
  return shapes.filter((_shape, otherIndex) => otherIndex !== index);
}
