import { z } from "zod";
import { JOB_KINDS, SEVERITIES } from "@/domain/job";
import { languageCodeSchema } from "@/domain/language";
import { markupShapeSchema } from "@/domain/markup";
import { REPORT_TYPES } from "@/domain/report";
import { PHOTO_SIZES, REPORT_SECTIONS } from "@/domain/report/report-options";
import { paperSizeSchema } from "@/domain/settings";

const text = z.string().nullable().default(null);
const coordinate = z.number().nullable().default(null);
const flag = z.boolean().default(false);
const index = z.int().nonnegative();
const instant = z
  .union([z.iso.datetime({ offset: true, local: true }), z.iso.date()])
  .transform((value) => new Date(value).toISOString())
  .nullable()
  .default(null);

/** Checks types only. The services apply the app's own rules to the values. */
export const jobDescriptionSchema = z.object({
  company: z
    .object({
      name: z.string().default(""),
      addressLines: z.array(z.string()).default([]),
      taxId: text,
      phone: text,
      email: text,
      contractorName: text,
      logoPath: text,
    })
    .optional(),
  customer: z
    .object({ name: z.string(), contactPerson: text, phone: text, email: text, address: text, externalRef: text })
    .optional(),
  job: z.object({
    kind: z.enum(JOB_KINDS).default("worksheet"),
    title: z.string(),
    siteAddress: text,
    lat: coordinate,
    lng: coordinate,
    startAt: instant,
    endAt: instant,
  }),
  workItems: z.array(z.object({ description: z.string(), done: flag })).default([]),
  defects: z
    .array(
      z.object({
        description: z.string(),
        severity: z.enum(SEVERITIES).default("medium"),
        resolved: flag,
        location: text,
        dueDate: z.iso.date().nullable().default(null),
        isOutOfScope: flag,
        photoIndexes: z.array(index).default([]),
      }),
    )
    .default([]),
  checklistItems: z.array(z.object({ label: z.string(), checked: flag })).default([]),
  timeEntries: z.array(z.object({ date: z.iso.date(), minutes: z.int(), note: text })).default([]),
  materials: z.array(z.object({ name: z.string(), quantity: z.number(), unit: z.string().default("") })).default([]),
  photos: z
    .array(z.object({ path: z.string(), note: text, markup: z.array(markupShapeSchema).default([]) }))
    .default([]),
  pairs: z.array(z.object({ beforeIndex: index, afterIndex: index })).default([]),
  report: z
    .object({
      type: z.enum(REPORT_TYPES).optional(),
      paper: paperSizeSchema.default("A4"),
      docLang: languageCodeSchema.default("en"),
      photoSize: z.enum(PHOTO_SIZES).default("medium"),
      sections: z.array(z.enum(REPORT_SECTIONS)).optional(),
      closingNote: z.string().default(""),
    })
    .optional(),
  acceptance: z.object({ signerName: z.string(), remarks: z.string().default("") }).optional(),
});

export type JobDescription = z.output<typeof jobDescriptionSchema>;
export type JobDescriptionInput = z.input<typeof jobDescriptionSchema>;
