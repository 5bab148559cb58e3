import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { JOB_KINDS, JOB_STATUSES, SEVERITIES } from "../job";
import { languageCodeSchema } from "../language";
import { markupShapeSchema } from "../markup";
import { REPORT_TYPES } from "../report";
import { reportContentSchema } from "../report/report-content";
import { reportOptionsSchema } from "../report/report-options";
import { paperSizeSchema } from "../settings";
import { createStoredPathSchema } from "../stored-path";
import type { RecordTable } from "./record-table";

// These schemas state what the readers of a row rely on. Form limits, such as text lengths, do not belong here:
// every row that the app can store must pass.

const id = z.string().regex(/^[\w-]{1,64}$/);
const text = z.string();
const optionalText = text.nullable();
const flag = z.literal([0, 1]);
const integer = z.int();
const pixelCount = z.int().positive();
const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
/** An instant or a calendar date. */
const date = z.string().refine((value) => isValid(parseISO(value)));
const storedPath = createStoredPathSchema();
const signaturePath = createStoredPathSchema(["signatures"]);

/** Validates JSON text against `schema` and keeps the text unchanged. */
function createJsonSchema(schema: z.ZodType): z.ZodString {
  return z.string().refine((json) => {
    try {
      return schema.safeParse(JSON.parse(json)).success;
    } catch {
      return false;
    }
  });
}

function defineTable<Shape extends Record<string, z.ZodType<string | number | null>>>(
  name: string,
  shape: Shape,
  { pathColumns = [], isInPackage = false }: { pathColumns?: (keyof Shape & string)[]; isInPackage?: boolean } = {},
): RecordTable {
  return { name, rowSchema: z.strictObject(shape) as RecordTable["rowSchema"], pathColumns, isInPackage };
}

/** Every table except those that describe one device: entitlement, picker_target and pending_imports. */
export const VERSION_1_TABLES = [
  defineTable(
    "company",
    {
      id: z.literal(1),
      name: text,
      addressLines: createJsonSchema(z.array(text)),
      taxId: optionalText,
      phone: optionalText,
      email: optionalText,
      logoPath: createStoredPathSchema(["logos"]).nullable(),
      logoWidth: pixelCount.nullable(),
      logoHeight: pixelCount.nullable(),
      contractorName: optionalText,
      contractorSignaturePath: signaturePath.nullable(),
      defaultPaper: paperSizeSchema,
      defaultDocLang: languageCodeSchema,
    },
    { pathColumns: ["logoPath", "contractorSignaturePath"] },
  ),
  defineTable("settings", {
    id: z.literal(1),
    appLanguage: languageCodeSchema,
    isCompanyPromptDismissed: flag,
    lastBackupAt: date.nullable(),
    backupReminderDismissedAt: date.nullable(),
  }),
  defineTable("pending_file_deletions", { path: storedPath }),
  defineTable(
    "customers",
    {
      id,
      name: text,
      contactPerson: optionalText,
      phone: optionalText,
      email: optionalText,
      address: optionalText,
      externalRef: optionalText,
      searchText: text,
      createdAt: date,
      updatedAt: date,
    },
    { isInPackage: true },
  ),
  defineTable(
    "jobs",
    {
      id,
      kind: z.enum(JOB_KINDS),
      title: text,
      customerId: id.nullable(),
      siteAddress: optionalText,
      lat: z.number().nullable(),
      lng: z.number().nullable(),
      startAt: date.nullable(),
      endAt: date.nullable(),
      status: z.enum(JOB_STATUSES),
      revision: integer,
      nextDefectNumber: integer,
      searchText: text,
      createdAt: date,
      updatedAt: date,
    },
    { isInPackage: true },
  ),
  defineTable(
    "work_items",
    { id, jobId: id, description: text, done: flag, sortOrder: integer },
    { isInPackage: true },
  ),
  defineTable(
    "checklist_items",
    { id, jobId: id, label: text, checked: flag, sortOrder: integer },
    { isInPackage: true },
  ),
  defineTable(
    "defects",
    {
      id,
      jobId: id,
      defectNumber: integer,
      description: text,
      severity: z.enum(SEVERITIES),
      photoIds: createJsonSchema(z.array(text)),
      resolved: flag,
      location: optionalText,
      dueDate: date.nullable(),
      isOutOfScope: flag,
    },
    { isInPackage: true },
  ),
  defineTable(
    "time_entries",
    { id, jobId: id, date, minutes: integer, note: optionalText, sortOrder: integer },
    { isInPackage: true },
  ),
  defineTable(
    "materials",
    { id, jobId: id, name: text, quantity: z.number(), unit: text, sortOrder: integer },
    { isInPackage: true },
  ),
  // The editor validates a payload when it loads it, and an unreadable draft must not block a backup.
  defineTable("drafts", { jobId: id, payload: text, savedAt: date }),
  defineTable(
    "photos",
    {
      id,
      jobId: id,
      filePath: createStoredPathSchema(["photos"]),
      width: pixelCount,
      height: pixelCount,
      sha256,
      takenAt: date.nullable(),
      addedAt: date,
      note: optionalText,
      sortOrder: integer,
      markup: createJsonSchema(z.array(markupShapeSchema)),
      pairId: id.nullable(),
      pairRole: z.enum(["before", "after"]).nullable(),
    },
    { pathColumns: ["filePath"], isInPackage: true },
  ),
  defineTable(
    "pending_photos",
    {
      id,
      jobId: id,
      filePath: createStoredPathSchema(["captures"]),
      takenAt: date.nullable(),
      beforePhotoId: id.nullable(),
    },
    { pathColumns: ["filePath"] },
  ),
  defineTable(
    "reports",
    {
      id,
      jobId: id.nullable(),
      reportNumber: text,
      type: z.enum(REPORT_TYPES),
      paper: paperSizeSchema,
      docLang: languageCodeSchema,
      jobTitle: text,
      customerName: optionalText,
      pdfPath: createStoredPathSchema(["reports"]),
      coverPath: createStoredPathSchema(["covers"]).nullable(),
      pageCount: integer,
      byteLength: integer,
      sha256,
      signerName: optionalText,
      signaturePngPath: signaturePath.nullable(),
      acceptedAt: date.nullable(),
      finalisedAt: date,
      searchText: text,
    },
    { pathColumns: ["pdfPath", "coverPath", "signaturePngPath"], isInPackage: true },
  ),
  defineTable("report_drafts", { jobId: id, options: createJsonSchema(reportOptionsSchema) }),
  defineTable(
    "pending_reports",
    {
      jobId: id,
      content: createJsonSchema(reportContentSchema.refine((content) => content.signature !== null)),
      jobRevision: integer,
      signaturePngPath: signaturePath,
      signedAt: date,
    },
    { pathColumns: ["signaturePngPath"] },
  ),
  defineTable("pending_report_files", { jobId: id, path: storedPath }, { pathColumns: ["path"] }),
];
