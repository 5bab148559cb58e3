import type { Material } from "@/domain/job";
import type { SqlReader } from "./database";
import { buildSearchCondition } from "./rows";

/** Bounds the work of filtering on each keystroke. */
const MAX_MATERIAL_COUNT = 1000;
const MAX_CHECKLIST_SOURCE_COUNT = 50;

export type UsedMaterial = Pick<Material, "name" | "unit">;

export interface ChecklistSource {
  jobId: string;
  jobTitle: string;
  labels: string[];
}

/** Distinct names and units of all jobs, the most recently saved first. */
export function listUsedMaterials(reader: SqlReader): Promise<UsedMaterial[]> {
  return reader.getAll<UsedMaterial>(
    "SELECT name, unit FROM materials GROUP BY name, unit ORDER BY max(rowid) DESC LIMIT ?",
    [MAX_MATERIAL_COUNT],
  );
}

/** The most recently changed jobs, other than `excludedJobId`, that have a checklist and match `terms`. */
export async function listChecklistSources(
  reader: SqlReader,
  excludedJobId: string,
  terms: string[],
): Promise<ChecklistSource[]> {
  const rows = await reader.getAll<{ jobId: string; jobTitle: string; labels: string }>(
    `SELECT id AS jobId, title AS jobTitle,
       (SELECT json_group_array(label ORDER BY sortOrder) FROM checklist_items WHERE jobId = jobs.id) AS labels
     FROM jobs
     WHERE id <> ? AND ${buildSearchCondition("searchText", terms)}
       AND EXISTS (SELECT 1 FROM checklist_items WHERE jobId = jobs.id)
     ORDER BY updatedAt DESC LIMIT ?`,
    [excludedJobId, ...terms, MAX_CHECKLIST_SOURCE_COUNT],
  );
  return rows.map((row) => ({ ...row, labels: JSON.parse(row.labels) }));
}
