import { deleteJobRow, listJobFilePaths } from "@/db/jobs";
import { listDeletablePaths, scheduleFileDeletions } from "@/db/pending-file-deletions";
import type { ServiceContext } from "../service-context";
import { deleteScheduledFiles } from "../storage/stored-files";

/** Deletes the job with its sections, photos, draft and pending report. Its archived reports stay. */
export async function deleteJob(context: ServiceContext, jobId: string): Promise<void> {
  const paths = await context.database.runTransaction(async (transaction) => {
    // Paths that were deletable already may be files that another operation is still writing.
    const unrelatedPaths = new Set(await listDeletablePaths(transaction));
    await scheduleFileDeletions(transaction, await listJobFilePaths(transaction, jobId));
    await deleteJobRow(transaction, jobId);
    return (await listDeletablePaths(transaction)).filter((path) => !unrelatedPaths.has(path));
  });
  await deleteScheduledFiles(context, paths);
}
