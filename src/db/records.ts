import type { SqlValue } from "@/device/sqlite-driver";
import type { RecordRow, RecordTable } from "@/domain/backup/record-table";
import type { SqlReader } from "./database";

/** The rows of `tables` that belong to the job `jobId`, or all their rows when it is null. */
export interface RecordScope {
  tables: RecordTable[];
  jobId: string | null;
}

const PAGE_ROW_COUNT = 200;

const JOB_CONDITIONS: Record<string, string> = {
  jobs: "id = ?",
  customers: "id = (SELECT customerId FROM jobs WHERE id = ?)",
};

function buildFilter(table: RecordTable, jobId: string | null): { condition: string; parameters: SqlValue[] } {
  return jobId === null
    ? { condition: "TRUE", parameters: [] }
    : { condition: JOB_CONDITIONS[table.name] ?? "jobId = ?", parameters: [jobId] };
}

/** Calls `visit` with one page of rows at a time, in insertion order. */
export async function visitRowPages(
  reader: SqlReader,
  { table, jobId }: { table: RecordTable; jobId: string | null },
  visit: (rows: RecordRow[]) => Promise<void>,
): Promise<void> {
  const { condition, parameters } = buildFilter(table, jobId);
  let lastCursor: SqlValue | undefined = 0;
  while (lastCursor !== undefined) {
    const page: RecordRow[] = await reader.getAll<RecordRow>(
      `SELECT rowid AS cursor, * FROM ${table.name} WHERE ${condition} AND rowid > ? ORDER BY rowid LIMIT ?`,
      [...parameters, lastCursor, PAGE_ROW_COUNT],
    );
    await visit(page.map(({ cursor: _cursor, ...row }) => row));
    lastCursor = page[PAGE_ROW_COUNT - 1]?.cursor;
  }
}

export async function countRows(reader: SqlReader, { tables, jobId }: RecordScope): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  for (const table of tables) {
    const { condition, parameters } = buildFilter(table, jobId);
    const row = await reader.getFirst<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM ${table.name} WHERE ${condition}`,
      parameters,
    );
    rowCounts[table.name] = row?.rowCount ?? 0;
  }
  return rowCounts;
}

/** Returns each stored file that the rows of the scope reference, once. */
export async function listReferencedPaths(reader: SqlReader, { tables, jobId }: RecordScope): Promise<string[]> {
  const paths = new Set<string>();
  for (const table of tables) {
    const { condition, parameters } = buildFilter(table, jobId);
    for (const column of table.pathColumns) {
      const rows = await reader.getAll<{ path: string }>(
        `SELECT ${column} AS path FROM ${table.name} WHERE ${condition} AND ${column} IS NOT NULL`,
        parameters,
      );
      rows.forEach((row) => paths.add(row.path));
    }
  }
  return [...paths];
}

/** Returns every row of `tables`, keyed by table name. For a database that holds one package. */
export async function readAllRows(reader: SqlReader, tables: RecordTable[]): Promise<Record<string, RecordRow[]>> {
  const rowsByTable: Record<string, RecordRow[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await reader.getAll<RecordRow>(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTable;
}

/** Returns the id of a customer whose fields all equal those of `customer`, ignoring id and timestamps. */
export async function findIdenticalCustomerId(reader: SqlReader, customer: RecordRow): Promise<string | null> {
  const columns = ["name", "contactPerson", "phone", "email", "address", "externalRef"];
  const row = await reader.getFirst<{ id: string }>(
    `SELECT id FROM customers WHERE ${columns.map((column) => `${column} IS ?`).join(" AND ")} ORDER BY rowid LIMIT 1`,
    columns.map((column) => customer[column] ?? null),
  );
  return row?.id ?? null;
}

export async function listJobIdsWithQueuedPhotos(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ jobId: string }>(
    "SELECT jobId FROM pending_photos UNION SELECT jobId FROM pending_imports",
  );
  return rows.map((row) => row.jobId);
}
