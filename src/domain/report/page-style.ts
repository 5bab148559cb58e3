import type { PaperSize } from "../settings";

export interface Size {
  width: number;
  height: number;
}

export type TextWeight = "regular" | "semibold" | "bold";

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  weight: TextWeight;
  /** Upper case with `CAPS_LETTER_SPACING`. */
  isCaps?: boolean;
}

export const CAPS_LETTER_SPACING = 0.6;

export const TEXT_STYLES = {
  title: { fontSize: 33, lineHeight: 40, weight: "bold" },
  longTitle: { fontSize: 23, lineHeight: 30, weight: "bold" },
  figure: { fontSize: 19, lineHeight: 24, weight: "bold" },
  heading: { fontSize: 16.5, lineHeight: 22, weight: "bold" },
  statement: { fontSize: 15, lineHeight: 23, weight: "regular" },
  body: { fontSize: 13, lineHeight: 19, weight: "regular" },
  strong: { fontSize: 13, lineHeight: 19, weight: "semibold" },
  caption: { fontSize: 11, lineHeight: 16, weight: "regular" },
  strongCaption: { fontSize: 11, lineHeight: 16, weight: "semibold" },
  eyebrow: { fontSize: 12, lineHeight: 18, weight: "semibold", isCaps: true },
  label: { fontSize: 10, lineHeight: 16, weight: "semibold", isCaps: true },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

export const COLORS = {
  ink: "#131316",
  muted: "#62626B",
  border: "#DEDEE3",
  fill: "#F3F3F6",
  primary: "#C2410C",
  success: "#14753A",
  warning: "#8A5A00",
  danger: "#C4221A",
};

export type ColorName = keyof typeof COLORS;

export const CSS_PIXELS_PER_INCH = 96;

interface PaperFormat {
  /** In points. */
  printSize: Size;
  /** The whole sheet, in CSS pixels. */
  sheetSize: Size;
  /** The printed box omits the bottom margin, so it fits whether an engine prints a pixel as 0.75 or 0.8 pt. */
  boxHeight: number;
}

export const PAPER_FORMATS: Record<PaperSize, PaperFormat> = {
  A4: { printSize: { width: 595, height: 842 }, sheetSize: { width: 793, height: 1122 }, boxHeight: 1050 },
  Letter: { printSize: { width: 612, height: 792 }, sheetSize: { width: 816, height: 1056 }, boxHeight: 988 },
};

export const SIDE_MARGIN = 56;
export const TOP_MARGIN = 50;
const RUNNING_HEADER_HEIGHT = 46;
const FOOTER_HEIGHT = 40;

/** The area that content flows through on every page but the first, which starts at `TOP_MARGIN`. */
export interface BodyArea extends Size {
  top: number;
  bottom: number;
}

export function getBodyArea(paper: PaperSize): BodyArea {
  const { sheetSize, boxHeight } = PAPER_FORMATS[paper];
  const top = TOP_MARGIN + RUNNING_HEADER_HEIGHT;
  const bottom = boxHeight - FOOTER_HEIGHT;
  return { top, bottom, width: sheetSize.width - 2 * SIDE_MARGIN, height: bottom - top };
}
