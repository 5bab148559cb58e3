import type { PendingImport, PendingShot } from "@/domain/photo";
import type { SqlReader, Transaction } from "./database";
import { insertRows } from "./rows";

/** Does nothing when the shot is already recorded. A `beforePhotoId` that no longer exists is stored as null. */
export async function insertPendingShot(transaction: Transaction, shot: PendingShot): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO pending_photos (id, jobId, filePath, takenAt, beforePhotoId)
     VALUES (?, ?, ?, ?, (SELECT id FROM photos WHERE id = ?))`,
    [shot.id, shot.jobId, shot.filePath, shot.takenAt, shot.beforePhotoId],
  );
}

export function listPendingShots(reader: SqlReader): Promise<PendingShot[]> {
  return reader.getAll<PendingShot>("SELECT * FROM pending_photos ORDER BY rowid");
}

export async function countPendingShots(reader: SqlReader, jobId: string): Promise<number> {
  const row = await reader.getFirst<{ count: number }>("SELECT count(*) AS count FROM pending_photos WHERE jobId = ?", [
    jobId,
  ]);
  return row?.count ?? 0;
}

export async function deletePendingShot(transaction: Transaction, id: string): Promise<void> {
  await transaction.run("DELETE FROM pending_photos WHERE id = ?", [id]);
}

export async function insertPendingImports(transaction: Transaction, imports: PendingImport[]): Promise<void> {
  await insertRows(transaction, "pending_imports", imports);
}

export function listPendingImports(reader: SqlReader): Promise<PendingImport[]> {
  return reader.getAll<PendingImport>("SELECT * FROM pending_imports ORDER BY rowid");
}

export async function deletePendingImport(transaction: Transaction, id: string): Promise<void> {
  await transaction.run("DELETE FROM pending_imports WHERE id = ?", [id]);
}
