import { useShallow } from "zustand/react/shallow";
import { isTaskSection, type EntrySection, type RowSection, type TaskSection } from "@/domain/job-form/job-form";
import { useJobForm } from "@/hooks/use-job-form";
import type { PhotoRow } from "../../photos/photo-rows";

export type EditorSection = "details" | RowSection | "photos";

/** One cell of the editor's list. A row item holds an id, not the row, so that an edit leaves the list unchanged. */
export type EditorItem = { key: string } & (
  | { type: "details"; section: "details" }
  | { type: "heading"; section: RowSection }
  | { type: "task"; section: TaskSection; rowId: string; rowIndex: number }
  | { type: "newTask"; section: TaskSection; isFirst: boolean }
  | { type: "entry"; section: EntrySection; rowId: string; rowIndex: number }
  | { type: "newEntry"; section: EntrySection; isFirst: boolean }
  | { type: "photoHeader"; section: "photos" }
  | { type: "photoRow"; section: "photos"; row: PhotoRow }
);

function buildSectionItems(section: RowSection, rowIds: string[]): EditorItem[] {
  const heading: EditorItem = { key: section, type: "heading", section };
  const rows = rowIds.map((rowId, rowIndex) => ({ key: `${section}:${rowId}`, rowId, rowIndex }));
  const newRow = { key: `new:${section}`, isFirst: rowIds.length === 0 };
  if (isTaskSection(section)) {
    const tasks = rows.map((row): EditorItem => ({ ...row, type: "task", section }));
    return [heading, ...tasks, { ...newRow, type: "newTask", section }];
  }
  const entries = rows.map((row): EditorItem => ({ ...row, type: "entry", section }));
  return [heading, ...entries, { ...newRow, type: "newEntry", section }];
}

function useSectionItems(section: RowSection): EditorItem[] {
  const rowIds = useJobForm(useShallow(({ form }) => form[section].map((row) => row.id)));
  return buildSectionItems(section, rowIds);
}

export function useEditorItems(isWorksheet: boolean, photoRows: PhotoRow[]): EditorItem[] {
  const worksheetItems = [
    useSectionItems("workItems"),
    useSectionItems("defects"),
    useSectionItems("checklistItems"),
    useSectionItems("timeEntries"),
    useSectionItems("materials"),
  ];
  return [
    { key: "details", type: "details", section: "details" },
    ...(isWorksheet ? worksheetItems.flat() : []),
    { key: "photos", type: "photoHeader", section: "photos" },
    ...photoRows.map((row): EditorItem => ({ key: `photos:${row.key}`, type: "photoRow", section: "photos", row })),
  ];
}
