import { createStore, type StoreApi } from "zustand";
import { insertAt, moveItem } from "@/domain/arrays";
import { appendEntry, editRows, removeUnusedEntry, setNewTask } from "@/domain/job-form/form-edits";
import {
  findRow,
  getRows,
  type DraftPayload,
  type EditorSheet,
  type EntrySection,
  type FormDetails,
  type FormRow,
  type JobForm,
  type RowSection,
  type TaskSection,
} from "@/domain/job-form/job-form";
import { isBlank } from "@/domain/job-form/validation";
import { toCalendarDate } from "@/i18n/format";
import type { LoadedJobForm } from "@/services/jobs/drafts";

/** Edits replace `form`, so comparing references detects a change. */
export interface JobFormState extends DraftPayload {
  /** The form of the last job save; null for a resumed draft until it is saved. */
  savedForm: JobForm | null;
  /** What a restart would load. */
  storedDraft: DraftPayload;
  hasWriteFailed: boolean;
  /** The task that was focused last. It shows its remove button. */
  activeTaskId: string | null;
}

export type JobFormStore = StoreApi<JobFormState>;

export interface JobFormActions {
  updateDetails(changes: Partial<FormDetails>): void;
  updateRow<Section extends RowSection>(section: Section, rowId: string, changes: Partial<FormRow<Section>>): void;
  /** Returns the function that puts the row back. */
  removeRow(section: RowSection, rowId: string): () => void;
  moveTask(section: TaskSection, fromIndex: number, toIndex: number): void;
  setActiveTask(rowId: string | null): void;
  setNewTaskText(section: TaskSection, text: string): void;
  /** Appends the typed task to its section. Returns false when it is blank. */
  commitNewTask(section: TaskSection): boolean;
  /** Appends the labels that the checklist lacks, unticked, and returns their count. */
  appendChecklistLabels(labels: string[]): number;
  /** Appends an empty row, opens its sheet and returns its id. */
  addEntry(section: EntrySection): string;
  /** Null closes the open sheet. A new row that is still empty goes with its sheet. */
  setSheet(sheet: EditorSheet | null): void;
}

export function createJobFormStore({ form, sheet, isDraft }: LoadedJobForm): JobFormStore {
  return createStore<JobFormState>(() => ({
    form,
    sheet,
    savedForm: isDraft ? null : form,
    storedDraft: { form, sheet },
    hasWriteFailed: false,
    activeTaskId: null,
  }));
}

export function createJobFormActions(store: JobFormStore, createRowId: () => string): JobFormActions {
  const getForm = (): JobForm => store.getState().form;
  const setForm = (form: JobForm): void => store.setState({ form });

  return {
    updateDetails: (changes) => setForm({ ...getForm(), details: { ...getForm().details, ...changes } }),
    updateRow(section, rowId, changes) {
      setForm(
        editRows(getForm(), section, (rows) => rows.map((row) => (row.id === rowId ? { ...row, ...changes } : row))),
      );
    },
    removeRow(section, rowId) {
      const row = findRow(getForm(), section, rowId);
      if (!row) {
        return () => undefined;
      }
      const index = getRows(getForm(), section).indexOf(row);
      setForm(editRows(getForm(), section, (rows) => rows.filter((otherRow) => otherRow !== row)));
      return () =>
        setForm(editRows(getForm(), section, (rows) => (rows.includes(row) ? rows : insertAt(rows, index, row))));
    },
    moveTask(section, fromIndex, toIndex) {
      setForm(editRows(getForm(), section, (rows) => moveItem(rows, fromIndex, toIndex)));
    },
    setActiveTask: (activeTaskId) => store.setState({ activeTaskId }),
    setNewTaskText(section, text) {
      const id = getForm().newTasks[section]?.id ?? createRowId();
      setForm(setNewTask(getForm(), section, { id, text, isChecked: false }));
    },
    commitNewTask(section) {
      const task = getForm().newTasks[section];
      if (!task || isBlank(task.text)) {
        return false;
      }
      setForm(editRows(setNewTask(getForm(), section, null), section, (rows) => [...rows, task]));
      return true;
    },
    appendChecklistLabels(labels) {
      const existingLabels = new Set(getForm().checklistItems.map((task) => task.text.trim()));
      const tasks = labels
        .filter((label) => !existingLabels.has(label))
        .map((text) => ({ id: createRowId(), text, isChecked: false }));
      setForm(editRows(getForm(), "checklistItems", (rows) => [...rows, ...tasks]));
      return tasks.length;
    },
    addEntry(section) {
      const rowId = createRowId();
      store.setState((state) => ({
        form: appendEntry(removeUnusedEntry(state), section, rowId, toCalendarDate(new Date())),
        sheet: { type: section, rowId, mode: "add" },
      }));
      return rowId;
    },
    setSheet: (sheet) => store.setState((state) => ({ form: removeUnusedEntry(state), sheet })),
  };
}
