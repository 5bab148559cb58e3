import type { Severity } from "../../job";
import type { ColorName } from "../page-style";
import type { ContentDefect, ContentPhoto } from "../report-content";
import type { PhotoSize } from "../report-options";
import {
  CHIP_HEIGHT,
  createGroup,
  createRule,
  fitSize,
  layoutChip,
  layoutParagraphs,
  mergeGroups,
  type Block,
  type ElementGroup,
  type LayoutContext,
} from "./block";
import { buildPhotoBlocks, hasLongNote, layoutPhotoCell, MAX_SHRINK_RATIO } from "./photo-blocks";

const SEVERITY_COLORS: Record<Severity, ColorName> = { low: "muted", medium: "warning", high: "danger" };
/** The long edge of a defect's only photo, which stands beside its text. A large photo stands below it. */
const SIDE_PHOTO_EDGES: Partial<Record<PhotoSize, number>> = { small: 170, medium: 226 };
const MIN_SIDE_CELL_WIDTH = 170;
const SIDE_PHOTO_GAP = 20;
const NUMBER_COLUMN_WIDTH = 30;
const DEFECT_PADDING = 14;

function layoutDefectText(context: LayoutContext, defect: ContentDefect, right: number): ElementGroup {
  const x = NUMBER_COLUMN_WIDTH;
  const number = layoutParagraphs(context, { x: 0, y: 1, width: x }, [
    { text: String(defect.defectNumber), style: "strong" },
  ]);
  const severity = layoutChip(
    context,
    { x, y: 0 },
    { text: defect.severityLabel, color: SEVERITY_COLORS[defect.severity] },
  );
  const state = layoutChip(
    context,
    { x: severity.right + 6, y: 0 },
    { text: defect.stateLabel, color: defect.isResolved ? "success" : "muted" },
  );
  const detailsX = state.right + 8;
  const details = layoutParagraphs(
    context,
    { x: detailsX, y: 3, width: right - detailsX },
    defect.details.map((text) => ({ text, style: "caption", color: "muted" })),
  );
  const y = Math.max(CHIP_HEIGHT, details.bottom) + 8;
  const description = layoutParagraphs(context, { x, y, width: right - x }, [
    { text: defect.location, style: "strong" },
    { text: defect.description, style: "body" },
  ]);
  return mergeGroups([number, severity, state, details, description]);
}

/** Only the photo shrinks, so the block can never become shorter than its text. */
function buildSidePhotoBlock(context: LayoutContext, defect: ContentDefect, photo: ContentPhoto, edge: number): Block {
  const size = fitSize(photo, { width: edge, height: edge });
  const cellWidth = Math.max(size.width, MIN_SIDE_CELL_WIDTH);
  const cellX = context.body.width - cellWidth;
  const text = layoutDefectText(context, defect, cellX - SIDE_PHOTO_GAP);

  function reduceHeight(reduction: number): Block {
    const cell = { x: cellX, y: 0, width: cellWidth, height: size.height - reduction };
    return { ...mergeGroups([text, layoutPhotoCell(context, photo, photo.note, cell)]), spaceBefore: DEFECT_PADDING };
  }

  const block = reduceHeight(0);
  const maxReduction = Math.min(size.height * MAX_SHRINK_RATIO, block.bottom - text.bottom);
  return { ...block, shrink: { maxReduction, reduceHeight } };
}

function buildContentBlocks(context: LayoutContext, defect: ContentDefect, photoSize: PhotoSize): Block[] {
  const { width } = context.body;
  const [firstPhoto] = defect.photos;
  const edge = SIDE_PHOTO_EDGES[photoSize];
  if (firstPhoto && edge && defect.photos.length === 1 && !hasLongNote(context, firstPhoto, MIN_SIDE_CELL_WIDTH)) {
    return [buildSidePhotoBlock(context, defect, firstPhoto, edge)];
  }
  return [
    { ...layoutDefectText(context, defect, width), spaceBefore: DEFECT_PADDING, keepsWithNext: Boolean(firstPhoto) },
    ...buildPhotoBlocks(context, defect.photos, { photoSize, x: NUMBER_COLUMN_WIDTH }),
  ];
}

export function buildDefectBlocks(context: LayoutContext, defects: ContentDefect[], photoSize: PhotoSize): Block[] {
  const rule = createGroup(createRule({ x: 0, y: 0, width: context.body.width }, "border"));
  const separator = { ...rule, spaceBefore: DEFECT_PADDING, isSeparator: true };
  return defects.flatMap((defect) => [...buildContentBlocks(context, defect, photoSize), separator]);
}
