import { findPair } from "@/domain/pairing";
import type { Photo, PhotoPair } from "@/domain/photo";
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

export async function listPhotosByIds(reader: SqlReader, ids: string[]): Promise<Photo[]> {
  const rows = await reader.getAll<StoredRow<Photo>>(
    "SELECT * FROM photos WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
  return rows.map(toPhoto);
}

export async function getPhotoPair(reader: SqlReader, pairId: string): Promise<PhotoPair | null> {
  const rows = await reader.getAll<StoredRow<Photo>>("SELECT * FROM photos WHERE pairId = ?", [pairId]);
  return findPair(rows.map(toPhoto), pairId);
}

export async function countJobPhotos(reader: SqlReader, jobId: string): Promise<number> {
  const row = await reader.getFirst<{ count: number }>("SELECT count(*) AS count FROM photos WHERE jobId = ?", [jobId]);
  return row?.count ?? 0;
}

export async function getNextSortOrder(reader: SqlReader, jobId: string): Promise<number> {
  const row = await reader.getFirst<{ sortOrder: number | null }>(
    "SELECT max(sortOrder) + 1 AS sortOrder FROM photos WHERE jobId = ?",
    [jobId],
  );
  return row?.sortOrder ?? 0;
}

/** Sets the `sortOrder` of each photo to its index in `orderedIds`. */
export async function updateSortOrders(transaction: Transaction, orderedIds: string[]): Promise<void> {
  await transaction.run(
    "UPDATE photos SET sortOrder = ordered.key FROM json_each(?) AS ordered WHERE photos.id = ordered.value",
    [JSON.stringify(orderedIds)],
  );
}

/** Unpairs each photo of `ids` and its partner. */
export async function dissolvePairs(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.run(
    `UPDATE photos SET pairId = NULL, pairRole = NULL
     WHERE pairId IN (SELECT pairId FROM photos WHERE id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(ids)],
  );
}

export async function deletePhotoRows(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.run("DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);
}
