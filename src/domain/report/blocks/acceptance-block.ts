import { TEXT_STYLES } from "../page-style";
import { getAcceptanceWording, type ReportContent } from "../report-content";
import type { GraphicRole, PageElement } from "../report-layout";
import {
  createGroup,
  createRule,
  getRequiredBottom,
  keepTogether,
  layoutChip,
  layoutParagraphs,
  mergeGroups,
  type Block,
  type Column,
  type ElementGroup,
  type LayoutContext,
} from "./block";

const SIDE_PADDING = 25;
const PART_GAP = 16;
const LIST_INDENT = 30;
const SIGNATURE_HEIGHT = 76;
const SIGNATURE_GAP = 40;
/**
 * Room that the unsigned block reserves for three lines of remarks with their heading and a longer statement, so that
 * signing does not change the page count that the customer saw.
 */
const REMARKS_ALLOWANCE = 116;
/** A reservation or remark of up to six lines is never split across pages. */
const MAX_UNSPLIT_ITEM_HEIGHT = 6 * TEXT_STYLES.body.lineHeight;
/** The status, the statement and the first reservation, which stay on one page. */
const OPENING_HEIGHT = 160;
/** The share of a page up to which the signatures and the text around them are never split. */
const MAX_CLOSING_HEIGHT_RATIO = 0.8;

interface Signatory {
  name: string | null;
  role: string;
  image: { role: GraphicRole; path: string } | null;
}

/** Lays out one part of the block in `column`. */
type LayoutPart = (column: Column) => ElementGroup;

function stackParts(column: Column, parts: LayoutPart[], gap: number): ElementGroup {
  const groups: ElementGroup[] = [];
  let y = column.y;
  for (const layoutPart of parts) {
    const group = layoutPart({ ...column, y });
    groups.push(group);
    y = group.bottom + gap;
  }
  return mergeGroups(groups);
}

function layoutItem(context: LayoutContext, column: Column, text: string): ElementGroup {
  const item = layoutParagraphs(context, column, [{ text, style: "body" }]);
  return keepTogether(item, Math.min(item.bottom, column.y + MAX_UNSPLIT_ITEM_HEIGHT));
}

/** Keeps `group` on the page on which `nextGroup` starts. */
function keepWithNext(group: ElementGroup, nextGroup: ElementGroup): ElementGroup {
  const [firstElement] = nextGroup.elements;
  return mergeGroups([firstElement ? keepTogether(group, getRequiredBottom(firstElement)) : group, nextGroup]);
}

function layoutList(context: LayoutContext, column: Column, items: string[], isNumbered: boolean): ElementGroup {
  const parts = items.map((text, index): LayoutPart => {
    const marker = isNumbered ? `${index + 1}.` : "–";
    return ({ x, y, width }) =>
      keepWithNext(
        layoutParagraphs(context, { x, y, width: LIST_INDENT }, [{ text: marker, style: "strong" }]),
        layoutItem(context, { x: x + LIST_INDENT, y, width: width - LIST_INDENT }, text),
      );
  });
  return stackParts(column, parts, 5);
}

function addLabel(context: LayoutContext, text: string, layoutPart: LayoutPart): LayoutPart {
  return (column) => {
    const label = layoutParagraphs(context, column, [{ text, style: "label", color: "muted" }]);
    return keepWithNext(label, layoutPart({ ...column, y: label.bottom + 1 }));
  };
}

function layoutSignatory(context: LayoutContext, column: Column, { name, role, image }: Signatory): ElementGroup {
  const ruleY = column.y + SIGNATURE_HEIGHT + 6;
  const nameHeight = name ? 0 : TEXT_STYLES.strong.lineHeight;
  const groups = [
    createGroup(createRule({ ...column, y: ruleY }, "ink")),
    layoutParagraphs(context, { ...column, y: ruleY + 8 + nameHeight }, [
      { text: name, style: "strong" },
      { text: role, style: "caption", color: "muted" },
    ]),
  ];
  if (image) {
    const bounds = { x: column.x + 10, y: column.y, width: column.width - 20, height: SIGNATURE_HEIGHT };
    groups.push(createGroup({ kind: "graphic", ...image, ...bounds }));
  }
  return mergeGroups(groups);
}

function layoutSignatories(context: LayoutContext, column: Column, content: ReportContent): ElementGroup {
  const { signature, acceptance } = content;
  const width = (column.width - SIGNATURE_GAP) / 2;
  const customer = layoutSignatory(
    context,
    { ...column, width },
    {
      name: signature?.signerName ?? null,
      role: acceptance.signerRole,
      image: signature && { role: "customerSignature", path: signature.pngPath },
    },
  );
  if (!acceptance.contractor) {
    return customer;
  }
  const { name, role, signaturePath } = acceptance.contractor;
  const contractor = layoutSignatory(
    context,
    { ...column, x: column.x + width + SIGNATURE_GAP, width },
    { name, role, image: signaturePath ? { role: "contractorSignature", path: signaturePath } : null },
  );
  return mergeGroups([customer, contractor]);
}

function layoutDeclaration(context: LayoutContext, column: Column, content: ReportContent): ElementGroup {
  const { acceptance, signature } = content;
  const { reservations, notedDefects } = acceptance;
  const remarks = signature?.remarks ?? "";
  const { status, statement, tone } = getAcceptanceWording(acceptance, remarks);
  const chip = signature
    ? { text: status, color: tone }
    : ({ text: acceptance.unsignedStatus, color: "muted" } as const);
  const parts: LayoutPart[] = [
    (area) => layoutChip(context, area, chip),
    (area) => layoutParagraphs(context, { ...area, y: area.y - 4 }, [{ text: statement, style: "statement" }]),
  ];
  if (reservations.length > 0) {
    parts.push((area) => layoutList(context, area, reservations, true));
  }
  if (remarks !== "") {
    parts.push(addLabel(context, acceptance.remarksHeading, (area) => layoutItem(context, area, remarks)));
  }
  if (notedDefects.length > 0) {
    const heading = acceptance.notedDefectsHeading;
    parts.push(addLabel(context, heading, (area) => layoutList(context, area, notedDefects, false)));
  }
  const declaration = stackParts(column, parts, PART_GAP);
  return keepTogether(declaration, Math.min(declaration.bottom, OPENING_HEIGHT));
}

function layoutSigning(context: LayoutContext, column: Column, content: ReportContent): ElementGroup {
  const { acceptance, signature } = content;
  const parts: LayoutPart[] = [
    addLabel(context, acceptance.siteAndTimeHeading, (area) =>
      layoutParagraphs(context, area, [
        { text: acceptance.site, style: "body" },
        { text: signature?.time ?? "–", style: "body" },
      ]),
    ),
    (area) => layoutSignatories(context, area, content),
    (area) => layoutParagraphs(context, area, [{ text: acceptance.disclaimer, style: "caption", color: "muted" }]),
  ];
  return stackParts(column, parts, PART_GAP);
}

function layoutCard(context: LayoutContext, content: ReportContent): [ElementGroup, ElementGroup] {
  const column = { x: SIDE_PADDING, y: 0, width: context.body.width - 2 * SIDE_PADDING };
  const declaration = layoutDeclaration(context, column, content);
  return [declaration, layoutSigning(context, { ...column, y: declaration.bottom + PART_GAP }, content)];
}

export function buildAcceptanceBlock(context: LayoutContext, content: ReportContent): Block {
  const [declaration, signing] = layoutCard(context, content);
  const [, blankSigning] = layoutCard(context, { ...content, signature: null });
  const bottom = Math.max(signing.bottom, blankSigning.bottom + REMARKS_ALLOWANCE);
  // The last item of the declaration moves with the signatures, so that they never stand alone on a page.
  const isInLastItem = (element: PageElement): boolean => getRequiredBottom(element) >= declaration.bottom;
  const leadingElements = declaration.elements.filter((element) => !isInLastItem(element));
  const closing = mergeGroups([{ ...declaration, elements: declaration.elements.filter(isInLastItem) }, signing]);
  const closingY = Math.min(...closing.elements.map((element) => element.y));
  const canKeepTogether = bottom - closingY < context.body.height * MAX_CLOSING_HEIGHT_RATIO;
  return {
    elements: [...leadingElements, ...(canKeepTogether ? keepTogether(closing, bottom) : closing).elements],
    bottom,
    spaceBefore: 16,
    isFramed: true,
  };
}
