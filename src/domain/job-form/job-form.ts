import { z } from "zod";
import { JOB_KINDS, SEVERITIES } from "../job";

export const TASK_SECTIONS = ["workItems", "checklistItems"] as const;
/** The sections whose rows are edited in a sheet. */
export const ENTRY_SECTIONS = ["defects", "timeEntries", "materials"] as const;
/** In display order. */
export const ROW_SECTIONS = ["workItems", "defects", "checklistItems", "timeEntries", "materials"] as const;

const detailsSchema = z.object({
  kind: z.enum(JOB_KINDS),
  title: z.string(),
  customerId: z.string().nullable(),
  siteAddress: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  startAt: z.iso.datetime({ offset: true }).nullable(),
  endAt: z.iso.datetime({ offset: true }).nullable(),
});

const taskSchema = z.object({ id: z.string(), text: z.string(), isChecked: z.boolean() });

const defectSchema = z.object({
  id: z.string(),
  defectNumber: z.int().positive(),
  description: z.string(),
  severity: z.enum(SEVERITIES),
  photoIds: z.array(z.string()),
  resolved: z.boolean(),
  location: z.string(),
  dueDate: z.iso.date().nullable(),
  isOutOfScope: z.boolean(),
});

const timeEntrySchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  hours: z.string(),
  minutes: z.string(),
  note: z.string(),
});

const materialSchema = z.object({ id: z.string(), name: z.string(), quantity: z.string(), unit: z.string() });

/** The editor's input as typed, so any text is accepted; `validation.ts` decides what can be saved. */
const jobFormSchema = z.object({
  details: detailsSchema,
  workItems: z.array(taskSchema),
  defects: z.array(defectSchema),
  checklistItems: z.array(taskSchema),
  timeEntries: z.array(timeEntrySchema),
  materials: z.array(materialSchema),
  /** The row that is being typed at the end of each task section. */
  newTasks: z.record(z.enum(TASK_SECTIONS), taskSchema.nullable()),
  nextDefectNumber: z.int().positive(),
});

const sheetSchema = z.union([
  z.object({ type: z.enum(["customer", "site", "dates", "copyChecklist"]) }),
  // The mode is `fix` when a save found the row invalid and opened its sheet.
  z.object({ type: z.enum(ENTRY_SECTIONS), rowId: z.string(), mode: z.enum(["add", "edit", "fix"]) }),
]);

/** The JSON in `drafts.payload`. */
export const draftPayloadSchema = z.object({ form: jobFormSchema, sheet: sheetSchema.nullable() });

export type DraftPayload = z.infer<typeof draftPayloadSchema>;
export type JobForm = z.infer<typeof jobFormSchema>;
export type EditorSheet = z.infer<typeof sheetSchema>;
export type FormDetails = JobForm["details"];
export type TaskSection = (typeof TASK_SECTIONS)[number];
export type EntrySection = (typeof ENTRY_SECTIONS)[number];
export type RowSection = (typeof ROW_SECTIONS)[number];
export type FormRow<Section extends RowSection> = JobForm[Section][number];

export function getRows<Section extends RowSection>(form: JobForm, section: Section): FormRow<Section>[] {
  return form[section];
}

export function findRow<Section extends RowSection>(
  form: JobForm,
  section: Section,
  rowId: string,
): FormRow<Section> | undefined {
  return getRows(form, section).find((row) => row.id === rowId);
}

export function isTaskSection(section: string): section is TaskSection {
  return TASK_SECTIONS.some((taskSection) => taskSection === section);
}
