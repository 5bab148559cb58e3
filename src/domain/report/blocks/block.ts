import { breakLines, measureWidth, type MeasureText } from "../line-breaking";
import { TEXT_STYLES, type BodyArea, type ColorName, type Size, type TextStyleName } from "../page-style";
import type { PageElement, ShapeElement, TextElement } from "../report-layout";

/** Elements, and the `y` at which the next ones can start. */
export interface ElementGroup {
  elements: PageElement[];
  bottom: number;
}

/** The unit of pagination. Its elements start at `y` 0. */
export interface Block extends ElementGroup {
  /** Omitted at the top of a page. */
  spaceBefore: number;
  /** The block starts on the page on which the next block starts. */
  keepsWithNext?: boolean;
  /** Each page's part of the block gets an outline, `FRAME_PADDING` above and below its elements. */
  isFramed?: boolean;
  /** The block is omitted when it does not fit on the current page. */
  isSeparator?: boolean;
  /** Lets the block fill the rest of a page instead of leaving it empty. */
  shrink?: { maxReduction: number; reduceHeight: (reduction: number) => Block };
}

export const FRAME_PADDING = 22;

export interface LayoutContext {
  body: BodyArea;
  measureText: MeasureText;
}

export interface Column {
  x: number;
  y: number;
  width: number;
  align?: TextElement["align"];
}

export interface Paragraph {
  text: string | null;
  style: TextStyleName;
  color?: ColorName;
  spaceBefore?: number;
}

/** Sets `paragraphs` one below the other. A null or blank paragraph takes no space. */
export function layoutParagraphs(context: LayoutContext, column: Column, paragraphs: Paragraph[]): ElementGroup {
  const { x, width, align = "left" } = column;
  const elements: PageElement[] = [];
  let y = column.y;
  for (const { text, style, color = "ink", spaceBefore = 0 } of paragraphs) {
    const height = TEXT_STYLES[style].lineHeight;
    const lines = breakLines(text ?? "", width, TEXT_STYLES[style], context.measureText);
    y += lines.length > 0 ? spaceBefore : 0;
    for (const line of lines) {
      if (line !== "") {
        elements.push({ kind: "text", text: line, style, color, align, x, y, width, height });
      }
      y += height;
    }
  }
  return { elements, bottom: y };
}

/** Returns the width of a column in which `text` fits on one line. */
export function getTextWidth(context: LayoutContext, text: string, style: TextStyleName): number {
  return Math.ceil(measureWidth(text, TEXT_STYLES[style], context.measureText)) + 1;
}

export function mergeGroups(groups: ElementGroup[]): ElementGroup {
  return {
    elements: groups.flatMap((group) => group.elements),
    bottom: groups.reduce((bottom, group) => Math.max(bottom, group.bottom), 0),
  };
}

export function createGroup(element: PageElement): ElementGroup {
  return { elements: [element], bottom: element.y + element.height };
}

export function getRequiredBottom(element: PageElement): number {
  return element.y + (element.requiredHeight ?? element.height);
}

/** Prevents a page break between the elements of `group` that start above `bottom`. */
export function keepTogether(group: ElementGroup, bottom: number = group.bottom): ElementGroup {
  const elements = group.elements.map((element) => ({
    ...element,
    requiredHeight: Math.max(element.requiredHeight ?? element.height, bottom - element.y),
  }));
  return { elements, bottom: group.bottom };
}

export function createRule({ x, y, width }: Column, color: ColorName): ShapeElement {
  return { kind: "fill", color, radius: 0, x, y, width, height: 1 };
}

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export const CHIP_HEIGHT = 22;
const CHIP_PADDING = 9;

/** `text` is a short label of the app's own, never user text. */
export function layoutChip(
  context: LayoutContext,
  { x, y }: Pick<Column, "x" | "y">,
  { text, color }: { text: string; color: ColorName },
): ElementGroup & { right: number } {
  const width = getTextWidth(context, text, "strongCaption") + 2 * CHIP_PADDING;
  const outline = createGroup({ kind: "outline", color, radius: CHIP_HEIGHT / 2, x, y, width, height: CHIP_HEIGHT });
  const label = layoutParagraphs(context, { x, y: y + 3, width, align: "center" }, [
    { text, style: "strongCaption", color },
  ]);
  return { ...keepTogether(mergeGroups([outline, label])), right: x + width };
}

export const HEADING_HEIGHT = 31;

export function buildHeadingBlock(context: LayoutContext, heading: string): Block {
  const column = { x: 0, y: 0, width: context.body.width };
  const text = layoutParagraphs(context, column, [{ text: heading, style: "heading" }]);
  const rule = createGroup(createRule({ ...column, y: HEADING_HEIGHT - 1 }, "ink"));
  return { ...mergeGroups([text, rule]), spaceBefore: 24 };
}
