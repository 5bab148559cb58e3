import type { ReportContent } from "../report-content";
import {
  createGroup,
  createRule,
  fitSize,
  getTextWidth,
  layoutParagraphs,
  mergeGroups,
  type Block,
  type ElementGroup,
  type LayoutContext,
  type Paragraph,
} from "./block";

const LOGO_BOUNDS = { width: 170, height: 54 };
const CONTACT_COLUMN_WIDTH = 240;
const COLUMN_GAP = 18;
const TILE_GAP = 12;
const TILE_PADDING = 14;

function toMutedParagraphs(lines: string[], style: Paragraph["style"]): Paragraph[] {
  return lines.map((text) => ({ text, style, color: "muted" }));
}

function buildLetterhead(context: LayoutContext, { company }: ReportContent): Block {
  const logoSize = company.logo && fitSize(company.logo, LOGO_BOUNDS);
  const nameX = logoSize ? logoSize.width + 14 : 0;
  const contactX = context.body.width - CONTACT_COLUMN_WIDTH;
  const groups: ElementGroup[] = [
    layoutParagraphs(context, { x: nameX, y: 0, width: contactX - nameX - COLUMN_GAP }, [
      { text: company.name, style: "heading" },
      ...toMutedParagraphs(company.addressLines, "caption"),
    ]),
    layoutParagraphs(
      context,
      { x: contactX, y: company.contactLines.length > 0 ? 6 : 0, width: CONTACT_COLUMN_WIDTH, align: "right" },
      toMutedParagraphs(company.contactLines, "caption"),
    ),
  ];
  if (company.logo && logoSize) {
    groups.push(createGroup({ kind: "graphic", role: "logo", path: company.logo.path, x: 0, y: 0, ...logoSize }));
  }
  return { ...mergeGroups(groups), spaceBefore: 0 };
}

function buildTitle(context: LayoutContext, content: ReportContent): Block {
  const { width } = context.body;
  const numberWidth = Math.max(
    getTextWidth(context, content.reportNumberLabel, "strong"),
    getTextWidth(context, content.date, "body"),
  );
  const titleWidth = width - numberWidth - COLUMN_GAP;
  const isLongTitle = getTextWidth(context, content.title, "title") > titleWidth;
  const text = mergeGroups([
    layoutParagraphs(context, { x: 0, y: 0, width: titleWidth }, [
      { text: content.typeName, style: "eyebrow", color: "primary" },
      { text: content.title, style: isLongTitle ? "longTitle" : "title", spaceBefore: 1 },
    ]),
    layoutParagraphs(context, { x: width - numberWidth, y: 14, width: numberWidth, align: "right" }, [
      { text: content.reportNumberLabel, style: "strong" },
      { text: content.date, style: "body", color: "muted" },
    ]),
  ]);
  const rule = createGroup(createRule({ x: 0, y: text.bottom + 20, width }, "ink"));
  return { ...mergeGroups([text, rule]), spaceBefore: 40 };
}

function buildFacts(context: LayoutContext, { facts }: ReportContent): Block {
  const width = (context.body.width - 2 * COLUMN_GAP) / 3;
  const columns = facts.map(({ label, value, details }, index) =>
    layoutParagraphs(context, { x: index * (width + COLUMN_GAP), y: 0, width }, [
      { text: label, style: "label", color: "muted" },
      { text: value, style: "strong" },
      ...toMutedParagraphs(details, "body"),
    ]),
  );
  return { ...mergeGroups(columns), spaceBefore: 19 };
}

function buildTiles(context: LayoutContext, { tiles }: ReportContent): Block {
  const width = (context.body.width - 3 * TILE_GAP) / 4;
  const getTileX = (index: number): number => index * (width + TILE_GAP);
  const text = mergeGroups(
    tiles.map(({ value, label, isWarning }, index) =>
      layoutParagraphs(context, { x: getTileX(index) + TILE_PADDING, y: 12, width: width - 2 * TILE_PADDING }, [
        { text: value, style: "figure", color: isWarning ? "warning" : "ink" },
        { text: label, style: "caption", color: "muted" },
      ]),
    ),
  );
  const outlines = tiles.map((_, index) =>
    createGroup({
      kind: "outline",
      color: "border",
      radius: 9,
      x: getTileX(index),
      y: 0,
      width,
      height: text.bottom + 12,
    }),
  );
  return { ...mergeGroups([...outlines, text]), spaceBefore: 21 };
}

/** Returns the top of the first page: letterhead, title, customer, site and dates, and the summary tiles. */
export function buildOpeningBlocks(context: LayoutContext, content: ReportContent): Block[] {
  return [buildLetterhead, buildTitle, buildFacts, buildTiles]
    .map((buildBlock) => buildBlock(context, content))
    .filter((block) => block.elements.length > 0);
}
