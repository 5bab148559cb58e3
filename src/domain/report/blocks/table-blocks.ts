import type { ContentTableRow } from "../report-content";
import {
  createGroup,
  createRule,
  getTextWidth,
  layoutParagraphs,
  mergeGroups,
  type Block,
  type LayoutContext,
  type Paragraph,
} from "./block";

const ROW_PADDING = 8;
const CHECKMARK_SIZE = 15;
const CHECKMARK_COLUMN_WIDTH = 27;
const DATE_COLUMN_WIDTH = 120;
const MAX_VALUE_WIDTH = 220;
const COLUMN_GAP = 18;

function getValueAppearance(row: ContentTableRow, style: Paragraph["style"]): Omit<Paragraph, "text"> {
  if (row.isDone === undefined) {
    return { style };
  }
  return row.isDone ? { style, color: "muted" } : { style: "strong", color: "warning" };
}

function layoutRow(context: LayoutContext, row: ContentTableRow, style: Paragraph["style"]): Block {
  const { width } = context.body;
  const y = ROW_PADDING;
  const value = { text: row.value, ...getValueAppearance(row, style) };
  const valueWidth = Math.min(getTextWidth(context, row.value, value.style), MAX_VALUE_WIDTH);
  const textX = (row.isDone === undefined ? 0 : CHECKMARK_COLUMN_WIDTH) + (row.date ? DATE_COLUMN_WIDTH : 0);
  const groups = [
    layoutParagraphs(context, { x: 0, y, width: DATE_COLUMN_WIDTH }, [{ text: row.date ?? null, style }]),
    layoutParagraphs(context, { x: textX, y, width: width - textX - valueWidth - COLUMN_GAP }, [
      { text: row.text, style },
    ]),
    layoutParagraphs(context, { x: width - valueWidth, y, width: valueWidth, align: "right" }, [value]),
  ];
  if (row.isDone !== undefined) {
    const size = { width: CHECKMARK_SIZE, height: CHECKMARK_SIZE };
    groups.push(createGroup({ kind: "checkmark", isDone: row.isDone, x: 1, y: y + 2, ...size }));
  }
  const cells = mergeGroups(groups);
  const rule = createGroup(createRule({ x: 0, y: cells.bottom + ROW_PADDING - 1, width }, "border"));
  return { ...mergeGroups([cells, rule]), spaceBefore: 0 };
}

/** Neither the first nor the last row stands alone on a page. */
export function buildTableBlocks(context: LayoutContext, rows: ContentTableRow[], total?: ContentTableRow): Block[] {
  const blocks = rows.map((row) => layoutRow(context, row, "body"));
  if (total) {
    blocks.push(layoutRow(context, total, "strong"));
  }
  return blocks.map((block, index) => ({ ...block, keepsWithNext: index === 0 || index === blocks.length - 2 }));
}
