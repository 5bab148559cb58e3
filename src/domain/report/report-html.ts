import {
  CAPS_LETTER_SPACING,
  COLORS,
  PAPER_FORMATS,
  SIDE_MARGIN,
  TEXT_STYLES,
  type TextStyle,
  type TextWeight,
} from "./page-style";
import type { ReportContent } from "./report-content";
import { listPageElements, type ImageElement, type PageElement, type ReportPage } from "./report-layout";

const CSS_FONT_WEIGHTS: Record<TextWeight, number> = { regular: 400, semibold: 600, bold: 700 };
const HTML_ESCAPES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const DONE_ICON =
  `<circle cx="8" cy="8" r="8" fill="${COLORS.success}"/>` +
  `<path d="M4.6 8.3l2.3 2.3 4.5-5" fill="none" stroke="#fff" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>`;
const NOT_DONE_ICON = `<circle cx="8" cy="8" r="7.2" fill="none" stroke="${COLORS.warning}" stroke-width="1.5"/>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ESCAPES[character] ?? character);
}

function renderTextRule(name: string, { fontSize, lineHeight, weight, isCaps }: TextStyle): string {
  const caps = isCaps ? `;text-transform:uppercase;letter-spacing:${CAPS_LETTER_SPACING}px` : "";
  return `.${name}{font-size:${fontSize}px;line-height:${lineHeight}px;font-weight:${CSS_FONT_WEIGHTS[weight]}${caps}}`;
}

/** Kerning and ligatures are off because the line breaker sums plain glyph widths. */
function renderStyleSheet(content: ReportContent): string {
  const { sheetSize, boxHeight } = PAPER_FORMATS[content.paper];
  return `@page{margin:0}
html,body{margin:0;width:${sheetSize.width}px;background:#fff;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-family:Inter,sans-serif;font-kerning:none;font-variant-ligatures:none;text-rendering:geometricPrecision;-webkit-text-size-adjust:none}
section{position:relative;height:${boxHeight}px;overflow:hidden}
section+section{break-before:page;page-break-before:always}
section>*{position:absolute;box-sizing:border-box;margin:0;white-space:pre}
.photo{border-radius:6px}
.graphic{object-fit:contain;object-position:left bottom}
${Object.entries(TEXT_STYLES)
  .map(([name, style]) => renderTextRule(name, style))
  .join("\n")}`;
}

function renderElement(element: PageElement, imageUris: ReadonlyMap<ImageElement, string>): string {
  const [left, top, width, height] = [element.x + SIDE_MARGIN, element.y, element.width, element.height].map(
    (length) => `${Math.round(length * 100) / 100}px`,
  );
  const bounds = `left:${left};top:${top};width:${width};height:${height}`;
  switch (element.kind) {
    case "text":
      return `<p dir="auto" class="${element.style}" style="${bounds};color:${COLORS[element.color]};text-align:${element.align}">${escapeHtml(element.text)}</p>`;
    case "fill":
      return `<div style="${bounds};border-radius:${element.radius}px;background:${COLORS[element.color]}"></div>`;
    case "outline":
      return `<div style="${bounds};border-radius:${element.radius}px;border:1px solid ${COLORS[element.color]}"></div>`;
    case "checkmark":
      return `<svg viewBox="0 0 16 16" style="${bounds}">${element.isDone ? DONE_ICON : NOT_DONE_ICON}</svg>`;
    case "photo":
      return `<img class="photo" alt="${escapeHtml(element.photo.label)}" style="${bounds}" src="${imageUris.get(element)}">`;
    case "graphic":
      return `<img class="graphic" alt="" style="${bounds}" src="${imageUris.get(element)}">`;
  }
}

/** `imageUris` holds a `data:` URI for every image of `page`. */
export function renderPageHtml(page: ReportPage, imageUris: ReadonlyMap<ImageElement, string>): string {
  const elements = listPageElements(page).map((element) => renderElement(element, imageUris));
  return `<section>\n${elements.join("\n")}\n</section>`;
}

export function listFontWeights(pages: ReportPage[]): TextWeight[] {
  const textElements = pages.flatMap(listPageElements).filter((element) => element.kind === "text");
  return [...new Set(textElements.map((element) => TEXT_STYLES[element.style].weight))];
}

export function getDocumentTitle({ typeName, title, reportNumber }: ReportContent): string {
  return `${typeName} - ${title} - ${reportNumber}`;
}

export interface EmbeddedFont {
  weight: TextWeight;
  base64: string;
}

/** Wraps results of `renderPageHtml` in a document that loads nothing from outside itself. */
export function renderDocumentHtml(content: ReportContent, pageHtmls: string[], fonts: EmbeddedFont[]): string {
  const fontFaces = fonts.map(
    ({ weight, base64 }) =>
      `@font-face{font-family:Inter;font-weight:${CSS_FONT_WEIGHTS[weight]};src:url(data:font/ttf;base64,${base64})}`,
  );
  return `<!doctype html>
<html lang="${content.docLang}"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAPER_FORMATS[content.paper].sheetSize.width}">
<meta name="format-detection" content="telephone=no,date=no,address=no,email=no">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(getDocumentTitle(content))}</title>
<style>${fontFaces.join("\n")}</style>
<style>${renderStyleSheet(content)}</style>
</head><body>${pageHtmls.join("")}</body></html>`;
}
