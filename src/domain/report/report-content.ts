import { z } from "zod";
import { SEVERITIES } from "../job";
import { languageCodeSchema } from "../language";
import { markupShapeSchema } from "../markup";
import { REPORT_TYPES } from "../report";
import { paperSizeSchema } from "../settings";
import { PHOTO_SIZES } from "./report-options";

/** Content can come from a backup, so a path must not be able to leave the data directory. */
const storedPathSchema = z.string().regex(/^(photos|logos|signatures)\/[\w-]+\.(jpg|png)$/);
const pixelCountSchema = z.int().positive();

const photoSchema = z.object({
  filePath: storedPathSchema,
  width: pixelCountSchema,
  height: pixelCountSchema,
  markup: z.array(markupShapeSchema),
  /** The number in this report. A photo that is printed twice keeps it. */
  photoNumber: z.int().positive(),
  /** The 1-based position in the job's photo grid, by which the user finds the photo. */
  gridPosition: z.int().positive(),
  label: z.string(),
  time: z.string().nullable(),
  note: z.string().nullable(),
});

const defectSchema = z.object({
  defectNumber: z.int(),
  severity: z.enum(SEVERITIES),
  severityLabel: z.string(),
  isResolved: z.boolean(),
  stateLabel: z.string(),
  /** The "Fix by" date and the out-of-scope notice. */
  details: z.array(z.string()),
  location: z.string().nullable(),
  description: z.string(),
  photos: z.array(photoSchema),
});

const tableRowSchema = z.object({
  date: z.string().optional(),
  isDone: z.boolean().optional(),
  text: z.string(),
  value: z.string(),
});

const sectionSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("pairs"),
    heading: z.string(),
    roleLabels: z.tuple([z.string(), z.string()]),
    pairs: z.array(z.tuple([photoSchema, photoSchema])),
  }),
  z.object({ kind: z.literal("photos"), heading: z.string(), photos: z.array(photoSchema) }),
  z.object({ kind: z.literal("defects"), heading: z.string(), defects: z.array(defectSchema) }),
  z.object({
    kind: z.literal("table"),
    heading: z.string(),
    rows: z.array(tableRowSchema),
    total: tableRowSchema.optional(),
  }),
  z.object({ kind: z.literal("note"), heading: z.string(), text: z.string() }),
]);

const wordingSchema = z.object({ status: z.string(), statement: z.string(), tone: z.enum(["success", "warning"]) });

const acceptanceSchema = z.object({
  /** True for a handover document, and for another type from the moment that a signature is requested. */
  isPrinted: z.boolean(),
  heading: z.string(),
  unsignedStatus: z.string(),
  wordingWithoutRemarks: wordingSchema,
  wordingWithRemarks: wordingSchema,
  /** Whole sentences, to be listed with numbers from 1. Empty except in a handover document. */
  reservations: z.array(z.string()),
  notedDefectsHeading: z.string(),
  /** Open defects that are not part of the work. Empty except in a handover document. */
  notedDefects: z.array(z.string()),
  remarksHeading: z.string(),
  siteAndTimeHeading: z.string(),
  site: z.string().nullable(),
  /** The customer's contact person, or empty. */
  suggestedSignerName: z.string(),
  signerRole: z.string(),
  contractor: z.object({ name: z.string(), role: z.string(), signaturePath: storedPathSchema.nullable() }).nullable(),
  disclaimer: z.string(),
});

const signatureSchema = z.object({
  signerName: z.string(),
  remarks: z.string(),
  pngPath: storedPathSchema,
  signedAt: z.iso.datetime(),
  /** `signedAt` in the time zone of the signing, with its UTC offset. */
  time: z.string(),
});

/** Everything that a report prints, translated and formatted. A pending report stores it as JSON. */
export const reportContentSchema = z.object({
  type: z.enum(REPORT_TYPES),
  paper: paperSizeSchema,
  docLang: languageCodeSchema,
  photoSize: z.enum(PHOTO_SIZES),
  reportNumber: z.string(),
  reportNumberLabel: z.string(),
  typeName: z.string(),
  title: z.string(),
  date: z.string(),
  customerName: z.string().nullable(),
  /** Contains `{page}` and `{pageCount}`. */
  pageNumberTemplate: z.string(),
  /** Follows a heading that is repeated on a further page. */
  continuedLabel: z.string(),
  company: z.object({
    name: z.string(),
    addressLines: z.array(z.string()),
    contactLines: z.array(z.string()),
    logo: z.object({ path: storedPathSchema, width: pixelCountSchema, height: pixelCountSchema }).nullable(),
  }),
  facts: z.array(z.object({ label: z.string(), value: z.string(), details: z.array(z.string()) })).max(3),
  tiles: z.array(z.object({ value: z.string(), label: z.string(), isWarning: z.boolean() })).max(4),
  sections: z.array(sectionSchema),
  acceptance: acceptanceSchema,
  signature: signatureSchema.nullable(),
});

export type ReportContent = z.infer<typeof reportContentSchema>;
export type ContentSection = z.infer<typeof sectionSchema>;
export type ContentPhoto = z.infer<typeof photoSchema>;
export type ContentDefect = z.infer<typeof defectSchema>;
export type ContentTableRow = z.infer<typeof tableRowSchema>;
export type AcceptanceContent = z.infer<typeof acceptanceSchema>;
export type AcceptanceWording = z.infer<typeof wordingSchema>;

export interface PreparedReport {
  jobId: string;
  /** The job's revision when `content` was built. */
  jobRevision: number;
  content: ReportContent;
}

/** A signed report that is not yet finalised. */
export interface PendingReport extends PreparedReport {
  signerName: string;
  signedAt: string;
  hasJobChanged: boolean;
}

/** Returns what the signer declares, which depends on whether they add `remarks`. */
export function getAcceptanceWording(acceptance: AcceptanceContent, remarks: string): AcceptanceWording {
  return remarks.trim() === "" ? acceptance.wordingWithoutRemarks : acceptance.wordingWithRemarks;
}

/** Returns `content` as the signer reads it: with the block that the signature will fill. */
export function addSignatureBlock(content: ReportContent): ReportContent {
  return { ...content, acceptance: { ...content.acceptance, isPrinted: true } };
}
