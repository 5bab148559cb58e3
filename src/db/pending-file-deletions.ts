import type { SqlReader, Transaction } from "./database";

/** Call before writing a file, and in the transaction that deletes the row that references it. */
export async function scheduleFileDeletions(transaction: Transaction, paths: string[]): Promise<void> {
  await transaction.run("INSERT OR IGNORE INTO pending_file_deletions (path) SELECT value FROM json_each(?)", [
    JSON.stringify(paths),
  ]);
}

/** Call in the transaction that inserts the row that references the file. */
export async function cancelFileDeletions(transaction: Transaction, paths: string[]): Promise<void> {
  await transaction.run("DELETE FROM pending_file_deletions WHERE path IN (SELECT value FROM json_each(?))", [
    JSON.stringify(paths),
  ]);
}

/** Returns the scheduled paths that no pending report uses. */
export async function listDeletablePaths(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ path: string }>(
    "SELECT path FROM pending_file_deletions WHERE path NOT IN (SELECT path FROM pending_report_files)",
  );
  return rows.map((row) => row.path);
}
