import { cancelFileDeletions, listDeletablePaths, scheduleFileDeletions } from "@/db/pending-file-deletions";
import type { FileDirectory } from "@/domain/stored-path";
import { createId } from "../create-id";
import { deletePhotoCopies } from "../photos/photo-copies-directory";
import type { ServiceContext } from "../service-context";

export function getStoredFileUri(context: ServiceContext, path: string): string {
  return `${context.dataDirectory}/${path}`;
}

/**
 * Deletes those of `paths` that are scheduled for deletion and that no pending report uses.
 * Never rejects: a path that cannot be deleted stays scheduled, and the next start-up retries it.
 */
export async function deleteScheduledFiles(context: ServiceContext, paths: string[]): Promise<void> {
  try {
    const deletablePaths = new Set(await listDeletablePaths(context.database));
    const deletedPaths = paths.filter((path) => deletablePaths.has(path));
    for (const path of deletedPaths) {
      await context.device.files.deleteFile(getStoredFileUri(context, path));
      await deletePhotoCopies(context.device.files, path);
    }
    await context.database.runTransaction((transaction) => cancelFileDeletions(transaction, deletedPaths), {
      isSilent: true,
    });
  } catch {
    // The user's operation has already committed or failed; only disk space is affected.
  }
}

/**
 * Creates a file in the data directory through `writeFile`, syncs it, and returns its relative path.
 * The file stays scheduled for deletion until the transaction that stores the path calls `cancelFileDeletions`.
 */
export async function stageFile(
  context: ServiceContext,
  location: { directory: FileDirectory; extension: "jpg" | "png" | "pdf" },
  writeFile: (destinationUri: string) => Promise<void>,
): Promise<string> {
  const path = `${location.directory}/${createId(context.device)}.${location.extension}`;
  await context.database.runTransaction((transaction) => scheduleFileDeletions(transaction, [path]), {
    isSilent: true,
  });
  try {
    await writeFile(getStoredFileUri(context, path));
    await context.device.files.syncFile(getStoredFileUri(context, path));
  } catch (error) {
    await deleteScheduledFiles(context, [path]);
    throw error;
  }
  return path;
}
