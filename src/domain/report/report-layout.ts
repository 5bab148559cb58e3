import type { ColorName, Size, TextStyleName } from "./page-style";
import type { ContentPhoto, ReportContent } from "./report-content";

/** In CSS pixels. `x` starts at the left margin; `y` at the top of the block, and after pagination of the page. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

interface PositionedElement extends Rectangle {
  /** The element moves to the next page unless this many pixels, from its top, fit. Defaults to `height`. */
  requiredHeight?: number;
}

/** One line, which is never wrapped again. */
export interface TextElement extends PositionedElement {
  kind: "text";
  text: string;
  style: TextStyleName;
  color: ColorName;
  align: "left" | "center" | "right";
}

export interface ShapeElement extends PositionedElement {
  kind: "fill" | "outline";
  color: ColorName;
  radius: number;
}

interface CheckmarkElement extends PositionedElement {
  kind: "checkmark";
  isDone: boolean;
}

export interface PhotoElement extends PositionedElement {
  kind: "photo";
  photo: ContentPhoto;
}

export type GraphicRole = "logo" | "contractorSignature" | "customerSignature";

export interface GraphicElement extends PositionedElement {
  kind: "graphic";
  role: GraphicRole;
  path: string;
}

export type ImageElement = PhotoElement | GraphicElement;
export type PageElement = TextElement | ShapeElement | CheckmarkElement | ImageElement;

export interface ReportPage {
  header: PageElement[];
  body: PageElement[];
  footer: PageElement[];
}

export interface ReportLayout {
  content: ReportContent;
  pages: ReportPage[];
  /** The whole sheet, in CSS pixels. */
  pageSize: Size;
}

export function listPageElements(page: ReportPage): PageElement[] {
  return [...page.header, ...page.body, ...page.footer];
}

export function listPageImages(page: ReportPage): ImageElement[] {
  return listPageElements(page).filter((element) => element.kind === "photo" || element.kind === "graphic");
}
