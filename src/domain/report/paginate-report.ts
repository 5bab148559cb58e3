import { buildAcceptanceBlock } from "./blocks/acceptance-block";
import { buildHeadingBlock, layoutParagraphs, type Block, type LayoutContext } from "./blocks/block";
import { buildDefectBlocks } from "./blocks/defect-blocks";
import { buildOpeningBlocks } from "./blocks/opening-blocks";
import { buildPairBlocks, buildPhotoBlocks } from "./blocks/photo-blocks";
import { buildTableBlocks } from "./blocks/table-blocks";
import { flowBlocks, type FlowSection } from "./flow-blocks";
import type { MeasureText } from "./line-breaking";
import { buildFooter, buildRunningHeader } from "./page-margins";
import { getBodyArea, PAPER_FORMATS } from "./page-style";
import type { ContentSection, ReportContent } from "./report-content";
import type { ReportLayout } from "./report-layout";
import type { PhotoSize } from "./report-options";

function buildSectionBlocks(context: LayoutContext, section: ContentSection, photoSize: PhotoSize): Block[] {
  switch (section.kind) {
    case "pairs":
      return buildPairBlocks(context, section.pairs, section.roleLabels);
    case "photos":
      return buildPhotoBlocks(context, section.photos, { photoSize, x: 0 });
    case "defects":
      return buildDefectBlocks(context, section.defects, photoSize);
    case "table":
      return buildTableBlocks(context, section.rows, section.total);
    case "note": {
      const column = { x: 0, y: 0, width: context.body.width };
      return [{ ...layoutParagraphs(context, column, [{ text: section.text, style: "body" }]), spaceBefore: 12 }];
    }
  }
}

/** Breaks all text into lines and positions everything on fixed-size pages, so that no print engine has to. */
export function paginateReport(content: ReportContent, measureText: MeasureText): ReportLayout {
  const context = { body: getBodyArea(content.paper), measureText };
  const createSection = (heading: string, blocks: Block[]): FlowSection => ({
    heading: buildHeadingBlock(context, heading),
    continuedHeading: buildHeadingBlock(context, `${heading} ${content.continuedLabel}`),
    blocks,
  });
  const sections: FlowSection[] = [
    { blocks: buildOpeningBlocks(context, content) },
    ...content.sections.map((section) =>
      createSection(section.heading, buildSectionBlocks(context, section, content.photoSize)),
    ),
  ];
  if (content.acceptance.isPrinted) {
    sections.push(createSection(content.acceptance.heading, [buildAcceptanceBlock(context, content)]));
  }
  const bodies = flowBlocks(sections, context.body);
  const runningHeader = buildRunningHeader(context, content);
  const pages = bodies.map((body, pageIndex) => ({
    header: pageIndex === 0 ? [] : runningHeader,
    body,
    footer: buildFooter(context, content, { pageIndex, pageCount: bodies.length }),
  }));
  return { content, pages, pageSize: PAPER_FORMATS[content.paper].sheetSize };
}
