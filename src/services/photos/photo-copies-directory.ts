import type { FileStore } from "@/device/file-store";

function getRootDirectory(files: FileStore): string {
  return `${files.cacheDirectory}/photo-copies`;
}

/** `filePath` is relative to the data directory. A stored file never changes, so its path identifies its pixels. */
export function getPhotoCopiesDirectory(files: FileStore, filePath: string): string {
  return `${getRootDirectory(files)}/${filePath}`;
}

/** Call it after deleting the stored file at `filePath` or when its markup changes. Does nothing when that file has no copies. */
export function deletePhotoCopies(files: FileStore, filePath: string): Promise<void> {
  return files.deleteDirectory(getPhotoCopiesDirectory(files, filePath));
}

/** Call it before deleting a data directory. */
export function deleteAllPhotoCopies(files: FileStore): Promise<void> {
  return files.deleteDirectory(getRootDirectory(files));
}
