import { MAX_PHOTOS_PER_JOB } from "../photo";
import { replacePathId } from "../stored-path";
import { assertIntact } from "./container-format";
import type { RecordRow, RecordTable } from "./record-table";

export type RowsByTable = Record<string, RecordRow[]>;

export interface RemappedPackage {
  jobId: string;
  rowsByTable: RowsByTable;
  /** From each path in the package to its new path. */
  newPaths: Map<string, string>;
}

/** For each column that holds an id, the kind of thing that it identifies. `id` identifies a row of its own table. */
const REFERENCE_COLUMNS = { jobId: "jobs", customerId: "customers", pairId: "pairs" };

/** Checks the rules that span rows, which neither a row schema nor a table constraint covers. */
export function verifyPackageRows({ jobs = [], customers = [], photos = [], reports = [] }: RowsByTable): void {
  const [job] = jobs;
  const pairIds = photos.map((photo) => photo.pairId).filter((pairId) => pairId !== null);
  assertIntact(customers.length === (job?.customerId === null ? 0 : 1), "A customer does not belong to the job");
  assertIntact(
    reports.every((report) => report.jobId === job?.id),
    "A report does not belong to the job",
  );
  assertIntact(photos.length <= MAX_PHOTOS_PER_JOB, `The job has ${photos.length} photos`);
  assertIntact(pairIds.length === 2 * new Set(pairIds).size, "A pair lacks one of its photos");
}

/** Gives every row, pair and file a new id, so that nothing can clash with the recipient's data. */
export function remapPackageRows(
  rowsByTable: RowsByTable,
  tables: RecordTable[],
  createId: () => string,
): RemappedPackage {
  const newIds = new Map<string, string>();
  const newPaths = new Map<string, string>();
  const photoIds = new Set(rowsByTable.photos?.map((photo) => photo.id));

  function remapId(namespace: string, id: unknown): string {
    const key = `${namespace}/${id}`;
    const newId = newIds.get(key) ?? createId();
    newIds.set(key, newId);
    return newId;
  }

  function remapPath(path: string): string {
    // Deleting either of two rows that share a file would take the file from the other.
    assertIntact(!newPaths.has(path), `Several rows reference ${path}`);
    const newPath = replacePathId(path, createId());
    newPaths.set(path, newPath);
    return newPath;
  }

  function remapRow(table: RecordTable, row: RecordRow): RecordRow {
    const newRow = { ...row };
    for (const [column, namespace] of Object.entries({ ...REFERENCE_COLUMNS, id: table.name })) {
      if (typeof row[column] === "string") {
        newRow[column] = remapId(namespace, row[column]);
      }
    }
    for (const column of table.pathColumns) {
      if (typeof row[column] === "string") {
        newRow[column] = remapPath(row[column]);
      }
    }
    if (typeof row.photoIds === "string") {
      const includedIds = (JSON.parse(row.photoIds) as string[]).filter((id) => photoIds.has(id));
      newRow.photoIds = JSON.stringify(includedIds.map((id) => remapId("photos", id)));
    }
    return newRow;
  }

  return {
    jobId: remapId("jobs", rowsByTable.jobs?.[0]?.id),
    rowsByTable: Object.fromEntries(
      tables.map((table) => [table.name, (rowsByTable[table.name] ?? []).map((row) => remapRow(table, row))]),
    ),
    newPaths,
  };
}
