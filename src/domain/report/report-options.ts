import { z } from "zod";
import { languageCodeSchema } from "../language";
import { REPORT_TYPES, type ReportType } from "../report";
import { paperSizeSchema, type Company } from "../settings";

/** In print order. */
export const REPORT_SECTIONS = ["pairs", "workItems", "defects", "checklist", "time", "materials", "photos"] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const PHOTO_SIZES = ["small", "medium", "large"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const reportOptionsSchema = z.object({
  type: z.enum(REPORT_TYPES),
  paper: paperSizeSchema,
  docLang: languageCodeSchema,
  /** The order is ignored. */
  sections: z.array(z.enum(REPORT_SECTIONS)),
  /** Every other photo is included, also one that is added later. */
  excludedPhotoIds: z.array(z.string()),
  photoSize: z.enum(PHOTO_SIZES),
  /** Blank for none. */
  closingNote: z.string(),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;

const DEFAULT_SECTIONS: Record<ReportType, readonly ReportSection[]> = {
  photo: ["pairs", "photos"],
  defects: ["defects"],
  work: ["workItems", "checklist", "time", "materials", "photos"],
  handover: REPORT_SECTIONS,
};

export function getDefaultSections(type: ReportType): ReportSection[] {
  return [...DEFAULT_SECTIONS[type]];
}

/** A handover document with the paper and language of Settings. */
export function getDefaultReportOptions({ defaultPaper, defaultDocLang }: Company): ReportOptions {
  return {
    type: "handover",
    paper: defaultPaper,
    docLang: defaultDocLang,
    sections: getDefaultSections("handover"),
    excludedPhotoIds: [],
    photoSize: "medium",
    closingNote: "",
  };
}
