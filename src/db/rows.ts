import type { SqlValue } from "@/device/sqlite-driver";
import type { Transaction } from "./database";

/** The column values of `Entity`: booleans are 0 or 1, arrays and objects are JSON text. */
export type StoredRow<Entity> = {
  [Column in keyof Entity]: Entity[Column] extends boolean
    ? number
    : Entity[Column] extends object
      ? string
      : Entity[Column];
};

/** Far below SQLite's limit of 32,766, so that no single statement blocks for long. */
const MAX_PARAMETER_COUNT = 2000;

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === "boolean") {
    return Number(value);
  }
  return typeof value === "object" && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** Inserts `rows`, which all have the keys of the first. `table` and the keys become SQL, so never pass user text. */
export async function insertRows<Row extends object>(
  transaction: Transaction,
  table: string,
  rows: Row[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let index = 0; index < rows.length; index += batchSize) {
    const batch = rows.slice(index, index + batchSize);
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(", ")}) VALUES ${batch.map(() => placeholders).join(", ")}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

/** Sets the columns of `changes` on row `id`. `table` and the keys become SQL, so never pass user text. */
export async function updateRow(
  transaction: Transaction,
  table: string,
  id: string | number,
  changes: object,
): Promise<void> {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  const assignments = entries.map(([column]) => `${column} = ?`).join(", ");
  await transaction.run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...entries.map(([, value]) => toSqlValue(value)),
    id,
  ]);
}

/** Returns a condition that holds when `expression` contains each of `terms`, which are bound in order. */
export function buildSearchCondition(expression: string, terms: string[]): string {
  return terms.length === 0 ? "TRUE" : terms.map(() => `instr(${expression}, ?) > 0`).join(" AND ");
}
