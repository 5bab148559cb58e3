import {
  findRow,
  getRows,
  type DraftPayload,
  type EntrySection,
  type FormRow,
  type JobForm,
  type RowSection,
  type TaskSection,
} from "./job-form";
import { isBlank } from "./validation";

export function editRows<Section extends RowSection>(
  form: JobForm,
  section: Section,
  edit: (rows: FormRow<Section>[]) => FormRow<Section>[],
): JobForm {
  return { ...form, [section]: edit(getRows(form, section)) };
}

export function setNewTask(form: JobForm, section: TaskSection, task: FormRow<TaskSection> | null): JobForm {
  return { ...form, newTasks: { ...form.newTasks, [section]: task } };
}

/** Appends an empty row. A defect takes the next defect number; a time entry takes `calendarDate`. */
export function appendEntry(form: JobForm, section: EntrySection, id: string, calendarDate: string): JobForm {
  switch (section) {
    case "defects": {
      const defect: FormRow<"defects"> = {
        id,
        defectNumber: form.nextDefectNumber,
        description: "",
        severity: "medium",
        photoIds: [],
        resolved: false,
        location: "",
        dueDate: null,
        isOutOfScope: false,
      };
      return { ...form, defects: [...form.defects, defect], nextDefectNumber: form.nextDefectNumber + 1 };
    }
    case "timeEntries":
      return editRows(form, section, (rows) => [...rows, { id, date: calendarDate, hours: "", minutes: "", note: "" }]);
    case "materials":
      return editRows(form, section, (rows) => [...rows, { id, name: "", quantity: "", unit: "" }]);
  }
}

const EMPTY_ENTRY_TESTS: { [Section in EntrySection]: (row: FormRow<Section>) => boolean } = {
  defects: (row) => isBlank(row.description + row.location) && row.photoIds.length === 0 && row.dueDate === null,
  timeEntries: (row) => isBlank(row.hours + row.minutes + row.note),
  materials: (row) => isBlank(row.name + row.quantity + row.unit),
};

export function isEntryEmpty<Section extends EntrySection>(section: Section, row: FormRow<Section>): boolean {
  return EMPTY_ENTRY_TESTS[section](row);
}

/** Reverts `appendEntry` when the open sheet's row is new and still empty. Otherwise returns `form` itself. */
export function removeUnusedEntry({ form, sheet }: DraftPayload): JobForm {
  if (!sheet || !("rowId" in sheet) || sheet.mode !== "add") {
    return form;
  }
  const row = findRow(form, sheet.type, sheet.rowId);
  if (!row || !isEntryEmpty(sheet.type, row)) {
    return form;
  }
  return {
    ...editRows(form, sheet.type, (rows) => rows.filter((otherRow) => otherRow !== row)),
    nextDefectNumber: sheet.type === "defects" ? form.nextDefectNumber - 1 : form.nextDefectNumber,
  };
}
