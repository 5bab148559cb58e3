import type { FileStore } from "@/device/file-store";
import { CHUNK_BYTE_LENGTH, type Manifest } from "@/domain/backup/container-format";
import { UserError } from "@/domain/errors";

/** Android has counted reserved blocks as available, and the app must still be able to save afterwards. */
const MARGIN_BYTE_LENGTH = 50e6;

/** Returns the error to show when `byteLength` bytes do not fit, or null when they do. */
export async function findSpaceError(files: FileStore, byteLength: number): Promise<UserError | null> {
  const shortfall = byteLength + MARGIN_BYTE_LENGTH - (await files.getAvailableByteLength());
  return shortfall > 0
    ? new UserError("backup:errors.notEnoughSpace", { megabytes: Math.ceil(shortfall / 1e6) })
    : null;
}

export async function assertFreeSpace(files: FileStore, byteLength: number): Promise<void> {
  const error = await findSpaceError(files, byteLength);
  if (error) {
    throw error;
  }
}

/** Rows count twice, because SQLite holds them in both its write-ahead log and its database file. */
export function estimateRequiredByteLength(manifest: Manifest): number {
  return manifest.fileByteLength + 2 * manifest.recordFrameCount * CHUNK_BYTE_LENGTH;
}
