import type { PaintStyle, SkCanvas, Skia, SkPaint, SkPath, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";
import type { MarkupColor, MarkupShape, TextShape } from "../markup";
import { getBoundingRect, getDistance, scalePoint, type Point, type Size } from "./geometry";
import { layoutText, TEXT_STYLE, type MarkupMetrics } from "./text-layout";

type SkiaApi = typeof Skia;
type LineShape = Exclude<MarkupShape, TextShape>;

export const MARKUP_PALETTE: Record<MarkupColor, { ink: string; text: string }> = {
  red: { ink: "#FF3B30", text: "#FFFFFF" },
  yellow: { ink: "#FFD60A", text: "#131316" },
  green: { ink: "#30D158", text: "#131316" },
  blue: { ink: "#0A84FF", text: "#FFFFFF" },
  white: { ink: "#FFFFFF", text: "#131316" },
};

// Lengths are in canvas units; see `getCanvasSize`.
export const LINE_WIDTH = 10;
const OUTLINE_WIDTH = 2;
const OUTLINE_COLOR = "rgba(0, 0, 0, 0.55)";
const ARROW_HEAD_LENGTH = 52;
const ARROW_HEAD_ANGLE = Math.PI / 6;

// Skia's enums are runtime exports of a package that does not load in plain Node.
const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

/** Returns a fill paint, or a stroke paint when `strokeWidth` is given. The caller disposes it. */
function createPaint(skia: SkiaApi, color: string, strokeWidth?: number): SkPaint {
  "worklet";
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeJoin(ROUND_JOIN);
  }
  return paint;
}

function getArrowHeadPoints(start: Point, end: Point): Point[] {
  "worklet";
  const length = Math.min(ARROW_HEAD_LENGTH, getDistance(start, end) / 2);
  const direction = Math.atan2(start.y - end.y, start.x - end.x);
  const getWingPoint = (angle: number): Point => ({
    x: end.x + length * Math.cos(direction + angle),
    y: end.y + length * Math.sin(direction + angle),
  });
  return [getWingPoint(-ARROW_HEAD_ANGLE), end, getWingPoint(ARROW_HEAD_ANGLE)];
}

function buildPath(skia: SkiaApi, shape: LineShape, size: Size): SkPath {
  "worklet";
  const builder = skia.PathBuilder.Make();
  if (shape.type === "freehand") {
    // Each sample is the control point of a curve that ends halfway to the next sample.
    const points = shape.points.map((point) => scalePoint(point, size));
    points.forEach((point, index) => {
      const next = points[index + 1] ?? point;
      if (index === 0) {
        builder.moveTo(point.x, point.y);
      }
      builder.quadTo(point.x, point.y, (point.x + next.x) / 2, (point.y + next.y) / 2);
    });
  } else {
    const start = scalePoint(shape.start, size);
    const end = scalePoint(shape.end, size);
    if (shape.type === "arrow") {
      builder.addPoly([start, end], false);
      builder.addPoly(getArrowHeadPoints(start, end), false);
    } else if (shape.type === "rectangle") {
      builder.addRect(getBoundingRect([start, end]));
    } else {
      builder.addOval(getBoundingRect([start, end]));
    }
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

function drawLineShape(skia: SkiaApi, canvas: SkCanvas, shape: LineShape, size: Size): void {
  "worklet";
  const path = buildPath(skia, shape, size);
  const outlinePaint = createPaint(skia, OUTLINE_COLOR, LINE_WIDTH + 2 * OUTLINE_WIDTH);
  const inkPaint = createPaint(skia, MARKUP_PALETTE[shape.color].ink, LINE_WIDTH);
  canvas.drawPath(path, outlinePaint);
  canvas.drawPath(path, inkPaint);
  [path, outlinePaint, inkPaint].forEach((object) => object.dispose());
}

function drawTextShape(skia: SkiaApi, canvas: SkCanvas, shape: TextShape, metrics: MarkupMetrics): void {
  "worklet";
  const { lines, scale, bounds } = layoutText(shape, metrics);
  const { paddingX, paddingY, baseline, lineHeight, radius } = TEXT_STYLE;
  const outlinePaint = createPaint(skia, OUTLINE_COLOR, 2 * OUTLINE_WIDTH);
  const inkPaint = createPaint(skia, MARKUP_PALETTE[shape.color].ink);
  const textPaint = createPaint(skia, MARKUP_PALETTE[shape.color].text);
  const label = { rect: bounds, rx: radius * scale, ry: radius * scale };
  canvas.drawRRect(label, outlinePaint);
  canvas.drawRRect(label, inkPaint);

  canvas.save();
  canvas.translate(bounds.x, bounds.y);
  canvas.scale(scale, scale);
  lines.forEach((line, index) => {
    if (line !== "") {
      canvas.drawText(line, paddingX, paddingY + baseline + index * lineHeight, textPaint, metrics.font);
    }
  });
  canvas.restore();
  [outlinePaint, inkPaint, textPaint].forEach((paint) => paint.dispose());
}

/**
 * Draws `shapes` in canvas units; the caller scales `canvas` to the image.
 * It serves the viewer, on the UI thread, and the thumbnails and print copies, on the JavaScript thread.
 */
export function drawMarkup(skia: SkiaApi, canvas: SkCanvas, shapes: MarkupShape[], metrics: MarkupMetrics): void {
  "worklet";
  for (const shape of shapes) {
    if (shape.type === "text") {
      drawTextShape(skia, canvas, shape, metrics);
    } else {
      drawLineShape(skia, canvas, shape, metrics.size);
    }
  }
}
