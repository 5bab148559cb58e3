import { assertIntact, type ContainerKind, type Manifest } from "./container-format";
import type { RecordTable } from "./record-table";
import { VERSION_1_TABLES } from "./version-1-tables";

/** Entry N describes schema version N + 1, with parent tables first. A released entry never changes. */
const TABLES_BY_VERSION: RecordTable[][] = [VERSION_1_TABLES];

export function getRecordTables(kind: ContainerKind, schemaVersion: number): RecordTable[] {
  const tables = TABLES_BY_VERSION[schemaVersion - 1];
  if (!tables) {
    throw new Error(`No record tables are declared for schemaVersion ${schemaVersion}`);
  }
  return tables.filter((table) => kind === "backup" || table.isInPackage);
}

/** Checks `actualCounts` against the manifest and against the rows that its kind requires. */
export function verifyRowCounts({ kind, rowCounts }: Manifest, actualCounts: Record<string, number>): void {
  for (const name of Object.keys({ ...rowCounts, ...actualCounts })) {
    assertIntact((rowCounts[name] ?? 0) === (actualCounts[name] ?? 0), `The row count of ${name} differs`);
  }
  for (const name of kind === "backup" ? ["company", "settings"] : ["jobs"]) {
    assertIntact(actualCounts[name] === 1, `A ${kind} needs exactly one row of ${name}`);
  }
}
