import type { Transaction } from "@/db/database";
import { SCHEMA_VERSION } from "@/db/migrations/migrate";
import { cancelFileDeletions, scheduleFileDeletions } from "@/db/pending-file-deletions";
import { findIdenticalCustomerId, readAllRows } from "@/db/records";
import { insertRows } from "@/db/rows";
import { getRecordTables } from "@/domain/backup/container-tables";
import { remapPackageRows, verifyPackageRows, type RowsByTable } from "@/domain/backup/package-rows";
import { UserError } from "@/domain/errors";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";
import { discardDataDirectory } from "../storage/data-directory";
import { deleteScheduledFiles, getStoredFileUri } from "../storage/stored-files";
import type { OpenedContainer } from "./open-container";
import { createCheckpoint, type Checkpoint, type ContainerTaskOptions } from "./progress";
import { unpackContainer, type UnpackedContainer } from "./unpack-container";

export interface ImportedPackage {
  jobId: string;
  missingFileCount: number;
}

/** The job counts as updated now, so that it leads the Jobs list and is newer than every backup. */
async function insertPackageRows(transaction: Transaction, rowsByTable: RowsByTable): Promise<void> {
  const { customers = [], jobs = [], ...jobTables } = rowsByTable;
  const [customer] = customers;
  const existingCustomerId = customer ? await findIdenticalCustomerId(transaction, customer) : null;
  if (existingCustomerId === null) {
    await insertRows(transaction, "customers", customers);
  }
  const newJobs = jobs.map((job) => ({
    ...job,
    customerId: existingCustomerId ?? job.customerId,
    // A number that is already in use would make every later save of the job fail.
    nextDefectNumber: (jobTables.defects ?? []).reduce(
      (nextNumber, defect) => Math.max(nextNumber, Number(defect.defectNumber) + 1),
      Number(job.nextDefectNumber),
    ),
    updatedAt: new Date().toISOString(),
  }));
  for (const [table, rows] of Object.entries({ jobs: newJobs, ...jobTables })) {
    await insertRows<object>(transaction, table, rows);
  }
}

async function addStagedJob(
  context: ServiceContext,
  { staging, missingPaths }: UnpackedContainer,
  checkpoint: Checkpoint,
): Promise<string> {
  const { device, database } = context;
  const tables = getRecordTables("package", SCHEMA_VERSION);
  const stagedRows = await readAllRows(staging.database, tables);
  verifyPackageRows(stagedRows);
  const { jobId, rowsByTable, newPaths } = remapPackageRows(stagedRows, tables, () => createId(device));
  const moves = [...newPaths].filter(([path]) => !missingPaths.has(path));
  const movedPaths = moves.map(([, newPath]) => newPath);

  await database.runTransaction((transaction) => scheduleFileDeletions(transaction, movedPaths), { isSilent: true });
  try {
    for (const [path, newPath] of moves) {
      await device.files.moveFile(getStoredFileUri(staging, path), getStoredFileUri(context, newPath));
      await device.files.syncFile(getStoredFileUri(context, newPath));
      await checkpoint();
    }
    await database.runTransaction(async (transaction) => {
      await insertPackageRows(transaction, rowsByTable);
      await cancelFileDeletions(transaction, movedPaths);
    });
  } catch (error) {
    await deleteScheduledFiles(context, movedPaths);
    throw error;
  }
  return jobId;
}

/** Adds the package as a new job, wholly or not at all. It changes no existing row or file. */
export async function importPackage(
  context: ServiceContext,
  container: OpenedContainer,
  options: ContainerTaskOptions = {},
): Promise<ImportedPackage> {
  if (container.manifest.kind !== "package") {
    throw new UserError("backup:errors.isBackup");
  }
  const checkpoint = createCheckpoint(options);
  const unpacked = await unpackContainer(context.device, container, checkpoint);
  try {
    return { jobId: await addStagedJob(context, unpacked, checkpoint), missingFileCount: unpacked.missingPaths.size };
  } finally {
    await discardDataDirectory(unpacked.staging);
  }
}
