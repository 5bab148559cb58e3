import type { Severity } from "../../job";
import type { ColorName } from "../page-style";
import type { ContentDefect } from "../report-content";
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
import { buildPhotoBlocks, hasLongNote, layoutPhotoCell } from "./photo-blocks";

const SEVERITY_COLORS: Record<Severity, ColorName> = { low: "muted", medium: "warning", high: "danger" };
/** The long edge of a defect's only photo, which stands beside its text. A large photo stands below it. */
const SIDE_PHOTO_EDGES: Partial<Record<PhotoSize, number>> = { small: 170, medium: 226 };
const MIN_SIDE_CELL_WIDTH = 170;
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

function buildContentBlocks(context: LayoutContext, defect: ContentDefect, photoSize: PhotoSize): Block[] {
  const { width } = context.body;
  const [firstPhoto] = defect.photos;
  const edge = SIDE_PHOTO_EDGES[photoSize];
  if (firstPhoto && edge && defect.photos.length === 1 && !hasLongNote(context, firstPhoto, MIN_SIDE_CELL_WIDTH)) {
    const size = fitSize(firstPhoto, { width: edge, height: edge });
    const cellWidth = Math.max(size.width, MIN_SIDE_CELL_WIDTH);
    const cell = { x: width - cellWidth, y: 0, width: cellWidth, height: size.height };
    const groups = [
      layoutDefectText(context, defect, cell.x - 20),
      layoutPhotoCell(context, firstPhoto, firstPhoto.note, cell),
    ];
    return [{ ...mergeGroups(groups), spaceBefore: DEFECT_PADDING }];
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
