import type { MarkupShape, TextShape } from "../markup";
import { LINE_WIDTH } from "./draw-markup";
import { expandRect, getDistanceToSegment, isPointInRect, scalePoint, type Point } from "./geometry";
import { getShapeBounds } from "./shape-editing";
import type { MarkupMetrics } from "./text-layout";

const ELLIPSE_SEGMENT_COUNT = 32;

interface HitTestOptions {
  /** In canvas units. */
  tolerance: number;
  /** Whether a point inside a rectangle or circle hits it, when no line or label is near. */
  includesInterior: boolean;
}

/** Returns the line of `shape` as a polyline in canvas units. */
function getPolyline(shape: Exclude<MarkupShape, TextShape>, metrics: MarkupMetrics): Point[] {
  if (shape.type === "freehand" || shape.type === "arrow") {
    const points = shape.type === "freehand" ? shape.points : [shape.start, shape.end];
    return points.map((point) => scalePoint(point, metrics.size));
  }
  const { x, y, width, height } = getShapeBounds(shape, metrics);
  if (shape.type === "rectangle") {
    return [
      { x, y },
      { x: x + width, y },
      { x: x + width, y: y + height },
      { x, y: y + height },
      { x, y },
    ];
  }
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return { x: x + (width * (1 + Math.cos(angle))) / 2, y: y + (height * (1 + Math.sin(angle))) / 2 };
  });
}

function getDistanceToShape(point: Point, shape: MarkupShape, metrics: MarkupMetrics): number {
  if (shape.type === "text") {
    const { x, y, width, height } = getShapeBounds(shape, metrics);
    return Math.hypot(Math.max(x - point.x, 0, point.x - x - width), Math.max(y - point.y, 0, point.y - y - height));
  }
  const distance = getPolyline(shape, metrics).reduce(
    (min, start, index, points) => Math.min(min, getDistanceToSegment(point, start, points[index + 1] ?? start)),
    Infinity,
  );
  return Math.max(0, distance - LINE_WIDTH / 2);
}

/** Returns the area of a rectangle or circle whose bounds contain `point`, and otherwise infinity. */
function getEnclosingArea(point: Point, shape: MarkupShape, metrics: MarkupMetrics): number {
  if (shape.type !== "rectangle" && shape.type !== "circle") {
    return Infinity;
  }
  const bounds = getShapeBounds(shape, metrics);
  return isPointInRect(point, bounds) ? bounds.width * bounds.height : Infinity;
}

/** On a tie the last index wins, because later shapes are drawn on top. */
function findMinimumIndex(values: number[], limit: number): number | null {
  const minimum = Math.min(...values);
  return minimum < limit ? values.lastIndexOf(minimum) : null;
}

/** Returns the index of the shape that a tap at `imagePoint` selects, or null. */
export function findShapeIndex(
  shapes: MarkupShape[],
  imagePoint: Point,
  metrics: MarkupMetrics,
  { tolerance, includesInterior }: HitTestOptions,
): number | null {
  const point = scalePoint(imagePoint, metrics.size);
  const distances = shapes.map((shape) => getDistanceToShape(point, shape, metrics));
  const areas = includesInterior ? shapes.map((shape) => getEnclosingArea(point, shape, metrics)) : [];
  return findMinimumIndex(distances, tolerance) ?? findMinimumIndex(areas, Infinity);
}

/** Returns whether a drag that starts at `imagePoint` holds the selected `shape`. `tolerance` is in canvas units. */
export function isWithinShapeBounds(
  imagePoint: Point,
  shape: MarkupShape,
  metrics: MarkupMetrics,
  tolerance: number,
): boolean {
  "worklet";
  return isPointInRect(scalePoint(imagePoint, metrics.size), expandRect(getShapeBounds(shape, metrics), tolerance));
}
