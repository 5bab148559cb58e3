import { CAPS_LETTER_SPACING, type TextStyle, type TextWeight } from "./page-style";

/** Returns the summed advance widths of the glyphs of `text`, in em. */
export type MeasureText = (text: string, weight: TextWeight) => number;

/** A flag, or a code point with its combining marks, skin tones, tags and zero-width-joined successors. */
const GRAPHEME_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
/** Control characters have no glyph, so they count as spaces. No-break spaces do not separate words. */
const WORD_SEPARATOR_PATTERN = /[ \p{Cc}]+/u;

export function measureWidth(text: string, style: TextStyle, measureText: MeasureText): number {
  if (!style.isCaps) {
    return measureText(text, style.weight) * style.fontSize;
  }
  const upperCaseText = text.toUpperCase();
  return measureText(upperCaseText, style.weight) * style.fontSize + upperCaseText.length * CAPS_LETTER_SPACING;
}

function breakParagraph(paragraph: string, maxWidth: number, getWidth: (text: string) => number): string[] {
  const spaceWidth = getWidth(" ");
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;

  function appendText(text: string, width: number, isNewWord: boolean): void {
    const separatorWidth = isNewWord ? spaceWidth : 0;
    if (line !== "" && lineWidth + separatorWidth + width <= maxWidth) {
      line += isNewWord ? ` ${text}` : text;
      lineWidth += separatorWidth + width;
      return;
    }
    if (line !== "") {
      lines.push(line);
    }
    line = text;
    lineWidth = width;
  }

  for (const word of paragraph.split(WORD_SEPARATOR_PATTERN).filter((text) => text !== "")) {
    const width = getWidth(word);
    if (width <= maxWidth) {
      appendText(word, width, true);
    } else {
      word.match(GRAPHEME_PATTERN)?.forEach((grapheme, index) => appendText(grapheme, getWidth(grapheme), index === 0));
    }
  }
  return [...lines, line];
}

/** Breaks `text` at spaces, and inside a word only when the word is wider than `maxWidth`. Blank text has no lines. */
export function breakLines(text: string, maxWidth: number, style: TextStyle, measureText: MeasureText): string[] {
  const trimmedText = text.trim().normalize("NFC");
  if (trimmedText === "") {
    return [];
  }
  return trimmedText
    .split(LINE_BREAK_PATTERN)
    .flatMap((paragraph) => breakParagraph(paragraph, maxWidth, (part) => measureWidth(part, style, measureText)));
}

/** Returns `text` as one line of at most `maxWidth`, ending in an ellipsis when it had to be shortened. */
export function truncateLine(text: string, maxWidth: number, style: TextStyle, measureText: MeasureText): string {
  const ellipsisWidth = measureWidth("…", style, measureText);
  const [firstLine = "", secondLine] = breakLines(text, maxWidth - ellipsisWidth, style, measureText);
  return secondLine === undefined ? firstLine : `${firstLine}…`;
}
