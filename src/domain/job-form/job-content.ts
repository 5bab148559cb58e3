import type { Defect, Job, JobSections, Material, TimeEntry } from "../job";
import type { JobChange } from "../job-status";
import type { FormRow, JobForm, TaskSection } from "./job-form";
import { getRowError, parseDuration, parseQuantity, validateDetails } from "./validation";

export type JobDetails = Pick<
  Job,
  "kind" | "title" | "customerId" | "siteAddress" | "lat" | "lng" | "startAt" | "endAt" | "nextDefectNumber"
>;

/** Everything that the editor saves. */
export interface JobContent {
  details: JobDetails;
  sections: JobSections;
}

export function toJobForm({ details, sections }: JobContent): JobForm {
  const { kind, title, customerId, siteAddress, lat, lng, startAt, endAt } = details;
  return {
    details: { kind, title, customerId, siteAddress: siteAddress ?? "", lat, lng, startAt, endAt },
    workItems: sections.workItems.map(({ id, description, done }) => ({ id, text: description, isChecked: done })),
    defects: sections.defects.map((defect) => ({ ...defect, location: defect.location ?? "" })),
    checklistItems: sections.checklistItems.map(({ id, label, checked }) => ({ id, text: label, isChecked: checked })),
    timeEntries: sections.timeEntries.map(({ id, date, minutes, note }) => ({
      id,
      date,
      hours: String(Math.floor(minutes / 60)),
      minutes: String(minutes % 60),
      note: note ?? "",
    })),
    materials: sections.materials.map((material) => ({ ...material, quantity: String(material.quantity) })),
    newTasks: { workItems: null, checklistItems: null },
    nextDefectNumber: sections.defects.reduce(
      (nextNumber, defect) => Math.max(nextNumber, defect.defectNumber + 1),
      details.nextDefectNumber,
    ),
  };
}

function trimToNull(text: string): string | null {
  return text.trim() || null;
}

function toDefect(row: FormRow<"defects">): Defect | null {
  if (getRowError("defects", row)) {
    return null;
  }
  const { id, defectNumber, severity, photoIds, resolved, dueDate, isOutOfScope } = row;
  const description = row.description.trim();
  const location = trimToNull(row.location);
  return { id, defectNumber, description, severity, photoIds, resolved, location, dueDate, isOutOfScope };
}

function toTimeEntry(row: FormRow<"timeEntries">): TimeEntry | null {
  const minutes = parseDuration(row);
  return minutes === null ? null : { id: row.id, date: row.date, minutes, note: trimToNull(row.note) };
}

function toMaterial(row: FormRow<"materials">): Material | null {
  const quantity = parseQuantity(row.quantity);
  if (quantity === null || getRowError("materials", row)) {
    return null;
  }
  return { id: row.id, name: row.name.trim(), quantity, unit: row.unit.trim() };
}

/** A row for which `convertRow` returns null keeps its entry of `savedItems`, if it has one. */
function convertRows<Row extends { id: string }, Item extends { id: string }>(
  rows: Row[],
  savedItems: Item[],
  convertRow: (row: Row) => Item | null,
): Item[] {
  return rows.flatMap((row) => convertRow(row) ?? savedItems.filter((item) => item.id === row.id));
}

function listTasks(form: JobForm, section: TaskSection): FormRow<TaskSection>[] {
  return form[section].concat(form.newTasks[section] ?? []);
}

/** Returns the valid input of `form`. Each invalid detail or row keeps its value in `savedContent`. */
export function toJobContent(form: JobForm, savedContent: JobContent): JobContent {
  const { kind, title, customerId, siteAddress, lat, lng } = form.details;
  const errors = validateDetails(form.details);
  const { startAt, endAt } = errors.dates ? savedContent.details : form.details;
  const savedSections = savedContent.sections;
  return {
    details: {
      kind,
      title: errors.title ? savedContent.details.title : title.trim(),
      customerId,
      siteAddress: trimToNull(siteAddress),
      lat,
      lng,
      startAt,
      endAt,
      nextDefectNumber: Math.max(form.nextDefectNumber, savedContent.details.nextDefectNumber),
    },
    sections: {
      workItems: convertRows(listTasks(form, "workItems"), savedSections.workItems, (row) =>
        getRowError("workItems", row) ? null : { id: row.id, description: row.text.trim(), done: row.isChecked },
      ),
      defects: convertRows(form.defects, savedSections.defects, toDefect),
      checklistItems: convertRows(listTasks(form, "checklistItems"), savedSections.checklistItems, (row) =>
        getRowError("checklistItems", row) ? null : { id: row.id, label: row.text.trim(), checked: row.isChecked },
      ),
      timeEntries: convertRows(form.timeEntries, savedSections.timeEntries, toTimeEntry),
      materials: convertRows(form.materials, savedSections.materials, toMaterial),
    },
  };
}

function serializeContent({ details, sections }: JobContent): string {
  const { customerId, siteAddress, lat, lng, startAt, endAt } = details;
  return JSON.stringify([customerId, siteAddress, lat, lng, startAt, endAt, sections]);
}

/** Compares two results of `toJobContent`. The kind and the defect counter are not content, so they give null. */
export function getJobChange(previous: JobContent, next: JobContent): JobChange | null {
  if (serializeContent(previous) !== serializeContent(next)) {
    return "contentChanged";
  }
  return previous.details.title === next.details.title ? null : "titleChanged";
}
