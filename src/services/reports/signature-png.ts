import type { PaintStyle, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";
import type { SkiaApi } from "@/device/graphics";
import {
  buildSignaturePath,
  SIGNATURE_INK_COLOR,
  SIGNATURE_STROKE_WIDTH,
  type SignatureStroke,
} from "@/domain/signature";

const PIXELS_PER_POINT = 3;
const MARGIN = SIGNATURE_STROKE_WIDTH;

// This layer cannot import Skia's enums at run time.
const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
const STROKE_CAP_ROUND: StrokeCap.Round = 1;
const STROKE_JOIN_ROUND: StrokeJoin.Round = 1;

function getRange(values: number[]): { start: number; length: number } {
  const start = values.reduce((minimum, value) => Math.min(minimum, value)) - MARGIN;
  const end = values.reduce((maximum, value) => Math.max(maximum, value)) + MARGIN;
  return { start, length: end - start };
}

/** Returns a PNG with a transparent background, cropped to the ink. `strokes` must contain a point. */
export function renderSignaturePng(skia: SkiaApi, strokes: SignatureStroke[]): Uint8Array {
  const points = strokes.flat();
  const horizontalRange = getRange(points.map((point) => point.x));
  const verticalRange = getRange(points.map((point) => point.y));
  const width = Math.ceil(horizontalRange.length * PIXELS_PER_POINT);
  const height = Math.ceil(verticalRange.length * PIXELS_PER_POINT);
  const path = skia.Path.MakeFromSVGString(buildSignaturePath(strokes));
  const surface = skia.Surface.Make(width, height);
  if (!path || !surface) {
    throw new Error(`Skia could not draw ${points.length} signature points at ${width}x${height} pixels`);
  }

  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(SIGNATURE_INK_COLOR));
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setStrokeJoin(STROKE_JOIN_ROUND);
  paint.setStrokeWidth(SIGNATURE_STROKE_WIDTH);

  const canvas = surface.getCanvas();
  canvas.clear(skia.Color("transparent"));
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  canvas.translate(-horizontalRange.start, -verticalRange.start);
  canvas.drawPath(path, paint);
  const image = surface.makeImageSnapshot();
  try {
    return image.encodeToBytes();
  } finally {
    [image, paint, path, surface].forEach((resource) => resource.dispose());
  }
}
