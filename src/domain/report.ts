import type { LanguageCode } from "./language";
import type { PaperSize } from "./settings";

export const REPORT_TYPES = ["photo", "defects", "work", "handover"] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** An archived PDF. It keeps its own copy of the job's title and customer name, and outlives the job. */
export interface Report {
  id: string;
  jobId: string | null;
  reportNumber: string;
  type: ReportType;
  paper: PaperSize;
  docLang: LanguageCode;
  jobTitle: string;
  customerName: string | null;
  pdfPath: string;
  /** A small JPEG of the report's first photo, for the Archive's cover. */
  coverPath: string | null;
  pageCount: number;
  byteLength: number;
  sha256: string;
  signerName: string | null;
  signaturePngPath: string | null;
  acceptedAt: string | null;
  finalisedAt: string;
}
