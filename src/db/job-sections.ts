import type { ChecklistItem, Defect, JobSections, Material, TimeEntry, WorkItem } from "@/domain/job";
import type { SqlReader, Transaction } from "./database";
import { insertRows, type StoredRow } from "./rows";

export async function getJobSections(reader: SqlReader, jobId: string): Promise<JobSections> {
  const workItems = await reader.getAll<StoredRow<WorkItem>>(
    "SELECT id, description, done FROM work_items WHERE jobId = ? ORDER BY sortOrder",
    [jobId],
  );
  const defects = await reader.getAll<StoredRow<Defect>>(
    `SELECT id, defectNumber, description, severity, photoIds, resolved, location, dueDate, isOutOfScope
     FROM defects WHERE jobId = ? ORDER BY defectNumber`,
    [jobId],
  );
  const checklistItems = await reader.getAll<StoredRow<ChecklistItem>>(
    "SELECT id, label, checked FROM checklist_items WHERE jobId = ? ORDER BY sortOrder",
    [jobId],
  );
  const timeEntries = await reader.getAll<TimeEntry>(
    "SELECT id, date, minutes, note FROM time_entries WHERE jobId = ? ORDER BY sortOrder",
    [jobId],
  );
  const materials = await reader.getAll<Material>(
    "SELECT id, name, quantity, unit FROM materials WHERE jobId = ? ORDER BY sortOrder",
    [jobId],
  );
  return {
    workItems: workItems.map((row) => ({ ...row, done: row.done === 1 })),
    defects: defects.map((row) => ({
      ...row,
      photoIds: JSON.parse(row.photoIds),
      resolved: row.resolved === 1,
      isOutOfScope: row.isOutOfScope === 1,
    })),
    checklistItems: checklistItems.map((row) => ({ ...row, checked: row.checked === 1 })),
    timeEntries,
    materials,
  };
}

export async function replaceJobSections(
  transaction: Transaction,
  jobId: string,
  sections: JobSections,
): Promise<void> {
  const addSortOrder = (items: object[]): object[] => items.map((item, sortOrder) => ({ ...item, sortOrder }));
  const itemsByTable = {
    work_items: addSortOrder(sections.workItems),
    defects: sections.defects,
    checklist_items: addSortOrder(sections.checklistItems),
    time_entries: addSortOrder(sections.timeEntries),
    materials: addSortOrder(sections.materials),
  };
  for (const [table, items] of Object.entries(itemsByTable)) {
    const rows = items.map((item) => ({ ...item, jobId }));
    await transaction.run(`DELETE FROM ${table} WHERE jobId = ?`, [jobId]);
    await insertRows(transaction, table, rows);
  }
}

/** The ids that a defect may name: stored photos, queued photos and the shot of an open camera. */
export async function getLinkablePhotoIds(reader: SqlReader, jobId: string): Promise<Set<string>> {
  const rows = await reader.getAll<{ id: string }>(
    `SELECT id FROM photos WHERE jobId = ?
     UNION ALL SELECT id FROM pending_photos WHERE jobId = ?
     UNION ALL SELECT photoId FROM picker_target WHERE jobId = ?`,
    [jobId, jobId, jobId],
  );
  return new Set(rows.map((row) => row.id));
}
