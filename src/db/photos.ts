import type { Photo } from "@/domain/photo";
import type { SqlReader, Transaction } from "./database";
import { insertRows, updateRow, type StoredRow } from "./rows";

function toPhoto(row: StoredRow<Photo>): Photo {
  return { ...row, markup: JSON.parse(row.markup) };
}

export async function insertPhotos(transaction: Transaction, photos: Photo[]): Promise<void> {
  await insertRows(transaction, "photos", photos);
}

export async function updatePhoto(
  transaction: Transaction,
  id: string,
  changes: Partial<Pick<Photo, "note" | "markup" | "sortOrder" | "pairId" | "pairRole">>,
): Promise<void> {
  await updateRow(transaction, "photos", id, changes);
}

export async function getPhoto(reader: SqlReader, id: string): Promise<Photo | null> {
  const row = await reader.getFirst<StoredRow<Photo>>("SELECT * FROM photos WHERE id = ?", [id]);
  return row && toPhoto(row);
}

export async function listJobPhotos(reader: SqlReader, jobId: string): Promise<Photo[]> {
  const rows = await reader.getAll<StoredRow<Photo>>("SELECT * FROM photos WHERE jobId = ? ORDER BY sortOrder", [
    jobId,
  ]);
  return rows.map(toPhoto);
}
