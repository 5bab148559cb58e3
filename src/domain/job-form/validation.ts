import type { MessageKey } from "../errors";
import { getRows, ROW_SECTIONS, type FormDetails, type FormRow, type JobForm, type RowSection } from "./job-form";

const MAX_ENTRY_MINUTES = 1440;
/** At most 6 decimals, the precision that reports print. */
const QUANTITY_PATTERN = /^(\d{1,9}([.,]\d{0,6})?|[.,]\d{1,6})$/;
/** Text such as "1,000" or "2.500", whose separator more likely groups thousands than starts decimals. */
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d\d0$/;

export type ErrorKey = Extract<MessageKey, `editor:errors.${string}`>;
type FieldName = "title" | "dates" | "text" | "description" | "duration" | "name" | "quantity";
export type FieldErrors = Partial<Record<FieldName, ErrorKey>>;

/** A detail or a row that cannot be saved. */
export type FormError = { messageKey: ErrorKey } & (
  | { section: "details"; field: "title" | "dates" }
  | { section: RowSection; rowId: string }
);

export function isBlank(text: string): boolean {
  return text.trim() === "";
}

/** Accepts a decimal comma or point. Returns null unless `text` is a number above 0. */
export function parseQuantity(text: string): number | null {
  const trimmedText = text.trim();
  if (!QUANTITY_PATTERN.test(trimmedText) || GROUPED_THOUSANDS_PATTERN.test(trimmedText)) {
    return null;
  }
  const quantity = Number(trimmedText.replace(",", "."));
  return quantity > 0 ? quantity : null;
}

/** Returns the total in minutes, or null unless both fields are whole numbers or empty and total 1 to 1440. */
export function parseDuration({ hours, minutes }: { hours: string; minutes: string }): number | null {
  if (![hours, minutes].every((text) => /^\d*$/.test(text.trim()))) {
    return null;
  }
  const totalMinutes = Number(hours) * 60 + Number(minutes);
  return totalMinutes >= 1 && totalMinutes <= MAX_ENTRY_MINUTES ? totalMinutes : null;
}

/** Invalid time entries count as 0. */
export function getTotalMinutes(form: JobForm): number {
  return form.timeEntries.reduce((total, entry) => total + (parseDuration(entry) ?? 0), 0);
}

export function validateDetails({ title, startAt, endAt }: FormDetails): FieldErrors {
  const isEndBeforeStart = startAt !== null && endAt !== null && Date.parse(endAt) < Date.parse(startAt);
  return {
    title: isBlank(title) ? "editor:errors.title" : undefined,
    dates: isEndBeforeStart ? "editor:errors.dates" : undefined,
  };
}

function validateTask(task: FormRow<"workItems">): FieldErrors {
  return { text: isBlank(task.text) ? "editor:errors.task" : undefined };
}

const ROW_VALIDATORS: { [Section in RowSection]: (row: FormRow<Section>) => FieldErrors } = {
  workItems: validateTask,
  checklistItems: validateTask,
  defects: (defect) => ({ description: isBlank(defect.description) ? "editor:errors.description" : undefined }),
  timeEntries: (entry) => ({ duration: parseDuration(entry) === null ? "editor:errors.duration" : undefined }),
  materials: (material) => ({
    name: isBlank(material.name) ? "editor:errors.name" : undefined,
    quantity: parseQuantity(material.quantity) === null ? "editor:errors.quantity" : undefined,
  }),
};

export function validateRow<Section extends RowSection>(section: Section, row: FormRow<Section>): FieldErrors {
  return ROW_VALIDATORS[section](row);
}

/** Returns the error of the row's first invalid field. */
export function getRowError<Section extends RowSection>(section: Section, row: FormRow<Section>): ErrorKey | undefined {
  return Object.values(validateRow(section, row)).find((messageKey) => messageKey !== undefined);
}

/** In display order, with one error per row. */
export function listFormErrors(form: JobForm): FormError[] {
  const detailErrors = (["title", "dates"] as const).flatMap((field): FormError[] => {
    const messageKey = validateDetails(form.details)[field];
    return messageKey ? [{ section: "details", field, messageKey }] : [];
  });
  const rowErrors = ROW_SECTIONS.flatMap((section) =>
    getRows(form, section).flatMap((row): FormError[] => {
      const messageKey = getRowError(section, row);
      return messageKey ? [{ section, rowId: row.id, messageKey }] : [];
    }),
  );
  return [...detailErrors, ...rowErrors];
}
