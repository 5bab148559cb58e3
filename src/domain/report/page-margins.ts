import { createRule, fitSize, type Column, type LayoutContext } from "./blocks/block";
import { truncateLine } from "./line-breaking";
import { TEXT_STYLES, TOP_MARGIN, type ColorName, type TextStyleName } from "./page-style";
import type { ReportContent } from "./report-content";
import type { PageElement, TextElement } from "./report-layout";

const LOGO_BOUNDS = { width: 80, height: 22 };
const PAGE_NUMBER_WIDTH = 130;
const COMPANY_NAME_WIDTH = 300;

/** The margins repeat text that the first page prints in full, so they may shorten it. */
function createLine(
  context: LayoutContext,
  { x, y, width, align = "left" }: Column,
  { text, style, color }: { text: string; style: TextStyleName; color: ColorName },
): TextElement {
  const line = truncateLine(text, width, TEXT_STYLES[style], context.measureText);
  return { kind: "text", text: line, style, color, align, x, y, width, height: TEXT_STYLES[style].lineHeight };
}

export function buildRunningHeader(context: LayoutContext, { company, typeName, title }: ReportContent): PageElement[] {
  const y = TOP_MARGIN + 3;
  const logoSize = company.logo && fitSize(company.logo, LOGO_BOUNDS);
  const nameX = logoSize ? logoSize.width + 11 : 0;
  const titleX = COMPANY_NAME_WIDTH + 20;
  const elements: PageElement[] = [
    createLine(
      context,
      { x: nameX, y, width: COMPANY_NAME_WIDTH - nameX },
      { text: company.name, style: "strongCaption", color: "ink" },
    ),
    createLine(
      context,
      { x: titleX, y, width: context.body.width - titleX, align: "right" },
      { text: `${typeName} · ${title}`, style: "caption", color: "muted" },
    ),
  ];
  if (company.logo && logoSize) {
    const logoY = TOP_MARGIN + (LOGO_BOUNDS.height - logoSize.height) / 2;
    elements.push({ kind: "graphic", role: "logo", path: company.logo.path, x: 0, y: logoY, ...logoSize });
  }
  return elements;
}

export function buildFooter(
  context: LayoutContext,
  content: ReportContent,
  { pageIndex, pageCount }: { pageIndex: number; pageCount: number },
): PageElement[] {
  const { width, bottom } = context.body;
  const y = bottom + 23;
  const companyName = truncateLine(content.company.name, COMPANY_NAME_WIDTH, TEXT_STYLES.caption, context.measureText);
  const reference = [companyName, content.reportNumberLabel].filter((text) => text !== "").join(" · ");
  const pageNumber = content.pageNumberTemplate
    .replace("{page}", String(pageIndex + 1))
    .replace("{pageCount}", String(pageCount));
  const appearance = { style: "caption", color: "muted" } as const;
  return [
    createRule({ x: 0, y: y - 9, width }, "border"),
    createLine(context, { x: 0, y, width: width - PAGE_NUMBER_WIDTH }, { text: reference, ...appearance }),
    createLine(
      context,
      { x: width - PAGE_NUMBER_WIDTH, y, width: PAGE_NUMBER_WIDTH, align: "right" },
      { text: pageNumber, ...appearance },
    ),
  ];
}
