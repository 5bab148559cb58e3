import type { PickerTarget } from "@/domain/photo";
import type { SqlReader, Transaction } from "./database";

export async function setPickerTarget(transaction: Transaction, target: PickerTarget): Promise<void> {
  await transaction.run(
    "INSERT OR REPLACE INTO picker_target (id, jobId, source, photoId, beforePhotoId) VALUES (1, ?, ?, ?, ?)",
    [target.jobId, target.source, target.photoId, target.beforePhotoId],
  );
}

export function getPickerTarget(reader: SqlReader): Promise<PickerTarget | null> {
  return reader.getFirst<PickerTarget>("SELECT jobId, source, photoId, beforePhotoId FROM picker_target");
}

/** Returns false when the stored target is missing or has another `photoId`. */
export async function deletePickerTarget(transaction: Transaction, photoId: string): Promise<boolean> {
  return (await transaction.run("DELETE FROM picker_target WHERE photoId = ?", [photoId])) > 0;
}
