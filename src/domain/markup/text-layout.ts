import type { SkFont } from "@shopify/react-native-skia";
import type { TextShape } from "../markup";
import { clampNumber, type Rect, type Size } from "./geometry";

/** In canvas units; see `getCanvasSize`. */
export const TEXT_STYLE = { fontSize: 46, lineHeight: 58, baseline: 46, paddingX: 20, paddingY: 10, radius: 18 };

const MAX_WIDTH_FRACTION = 0.8;
/** Keeps a word on one line in a very narrow image, where the label is scaled down instead. */
const MIN_WRAP_WIDTH = 400;

/** What the size of a shape depends on, besides the shape. */
export interface MarkupMetrics {
  /** The result of `getCanvasSize`. */
  size: Size;
  /** Has the size `TEXT_STYLE.fontSize`. */
  font: SkFont;
}

interface TextLayout {
  lines: string[];
  /** Below 1 when the label has to shrink to fit inside the image. */
  scale: number;
  /** In canvas units, after scaling. */
  bounds: Rect;
}

function measureText(font: SkFont, text: string): number {
  "worklet";
  return text === "" ? 0 : font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** Breaks at spaces, and inside a word only when the word alone exceeds `maxWidth`. */
function wrapParagraph(font: SkFont, paragraph: string, maxWidth: number): string[] {
  "worklet";
  const lines: string[] = [];
  let line = "";
  for (const word of paragraph.split(" ")) {
    const extendedLine = line === "" ? word : `${line} ${word}`;
    if (measureText(font, extendedLine) <= maxWidth) {
      line = extendedLine;
      continue;
    }
    if (line !== "") {
      lines.push(line);
    }
    line = "";
    for (const character of Array.from(word)) {
      if (measureText(font, line + character) > maxWidth) {
        lines.push(line);
        line = "";
      }
      line += character;
    }
  }
  lines.push(line);
  return lines;
}

/** Wraps the label of `shape`, whose position is its top-left corner, and keeps it inside the image. */
export function layoutText(shape: TextShape, { size, font }: MarkupMetrics): TextLayout {
  "worklet";
  const wrapWidth = Math.max(size.width * MAX_WIDTH_FRACTION, MIN_WRAP_WIDTH);
  const lines = shape.text.split("\n").flatMap((paragraph) => wrapParagraph(font, paragraph, wrapWidth));
  const fullWidth = Math.max(...lines.map((line) => measureText(font, line))) + 2 * TEXT_STYLE.paddingX;
  const fullHeight = lines.length * TEXT_STYLE.lineHeight + 2 * TEXT_STYLE.paddingY;
  const scale = Math.min(1, size.width / fullWidth, size.height / fullHeight);
  const width = fullWidth * scale;
  const height = fullHeight * scale;
  const x = clampNumber(shape.position.x * size.width, 0, size.width - width);
  const y = clampNumber(shape.position.y * size.height, 0, size.height - height);
  return { lines, scale, bounds: { x, y, width, height } };
}

/** Returns the distinct characters of `text` for which `font` has no glyph. */
export function findUnsupportedCharacters(font: SkFont, text: string): string[] {
  return [...new Set(text)].filter((character) => character !== "\n" && font.getGlyphIDs(character)[0] === 0);
}
