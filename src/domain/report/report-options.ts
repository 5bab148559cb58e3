import type { LanguageCode } from "../language";
import type { ReportType } from "../report";
import type { PaperSize } from "../settings";

/** In print order. */
export const REPORT_SECTIONS = ["pairs", "workItems", "defects", "checklist", "time", "materials", "photos"] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const PHOTO_SIZES = ["small", "medium", "large"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface ReportOptions {
  type: ReportType;
  paper: PaperSize;
  docLang: LanguageCode;
  /** The order is ignored. */
  sections: ReportSection[];
  /** Null includes every photo, also those still in the photo queue. The order is ignored. */
  photoIds: string[] | null;
  photoSize: PhotoSize;
  /** Blank for none. */
  closingNote: string;
}

const DEFAULT_SECTIONS: Record<ReportType, readonly ReportSection[]> = {
  photo: ["pairs", "photos"],
  defects: ["defects"],
  work: ["workItems", "checklist", "time", "materials", "photos"],
  handover: REPORT_SECTIONS,
};

export function getDefaultSections(type: ReportType): ReportSection[] {
  return [...DEFAULT_SECTIONS[type]];
}
