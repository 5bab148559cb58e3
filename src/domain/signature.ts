const MIN_SIGNATURE_POINT_COUNT = 20;
export const SIGNATURE_INK_COLOR = "#14213D";
/** In pad points. */
export const SIGNATURE_STROKE_WIDTH = 2.6;

/** A finger that rests on the pad reports moves shorter than this, in pad points. */
const MIN_POINT_DISTANCE = 1;

/** In pad points, from the pad's top left corner. */
export interface SignaturePoint {
  x: number;
  y: number;
}

export type SignatureStroke = SignaturePoint[];

export function isSignatureComplete(strokes: SignatureStroke[]): boolean {
  return strokes.flat().length >= MIN_SIGNATURE_POINT_COUNT;
}

export interface SignatureInput {
  hasConsented: boolean;
  signerName: string;
  remarks: string;
  strokes: SignatureStroke[];
}

export type MissingInput = "consent" | "name" | "signature" | "fullSignature";

/** Returns what the signer still has to provide, in screen order. `fullSignature` means too little ink. */
export function listMissingInputs({ hasConsented, signerName, strokes }: SignatureInput): MissingInput[] {
  const missingInputs: MissingInput[] = [];
  if (!hasConsented) {
    missingInputs.push("consent");
  }
  if (signerName.trim() === "") {
    missingInputs.push("name");
  }
  if (!isSignatureComplete(strokes)) {
    missingInputs.push(strokes.length === 0 ? "signature" : "fullSignature");
  }
  return missingInputs;
}

/** Returns `stroke` with `point` appended, or `stroke` itself when `point` is too close to its last point. */
export function extendStroke(stroke: SignatureStroke, point: SignaturePoint): SignatureStroke {
  "worklet";
  const lastPoint = stroke.at(-1);
  const isTooClose = lastPoint && Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE;
  return isTooClose ? stroke : [...stroke, point];
}

/** Returns SVG path data: quadratic curves through the midpoints of consecutive points. One point becomes a dot. */
export function buildSignaturePath(strokes: SignatureStroke[]): string {
  "worklet";
  let path = "M0 0";
  for (const stroke of strokes) {
    stroke.forEach(({ x, y }, index) => {
      const nextPoint = stroke[index + 1];
      if (index === 0) {
        path += `M${x} ${y}`;
      }
      path += nextPoint ? `Q${x} ${y} ${(x + nextPoint.x) / 2} ${(y + nextPoint.y) / 2}` : `L${x} ${y}`;
    });
  }
  return path;
}
