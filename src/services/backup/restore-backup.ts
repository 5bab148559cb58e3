import { getStoredEntitlement, setStoredEntitlement } from "@/db/entitlement";
import type { HeadlessDeviceServices } from "@/device/device-services";
import { UserError } from "@/domain/errors";
import type { ServiceContext } from "../service-context";
import { commitDataDirectory, deleteOtherDataDirectories, discardDataDirectory } from "../storage/data-directory";
import type { OpenedContainer } from "./open-container";
import { createCheckpoint, type ContainerTaskOptions } from "./progress";
import { waitForQueuedPhotos } from "./queued-photos";
import { unpackContainer } from "./unpack-container";

interface RestoreOptions extends ContainerTaskOptions {
  /** Null on the recovery screen. It stays open and unchanged; `deleteReplacedData` ends it. */
  currentContext: ServiceContext | null;
}

export interface RestoredBackup {
  context: ServiceContext;
  missingFileCount: number;
}

/** Keeps an offline buyer unlocked. A backup holds no entitlement, so no file can unlock the app. */
async function copyEntitlement(source: ServiceContext, destination: ServiceContext): Promise<void> {
  const entitlement = await getStoredEntitlement(source.database);
  await destination.database.runTransaction((transaction) => setStoredEntitlement(transaction, entitlement));
}

/** Makes the backup the current data with one atomic write. After a rejection the previous data is still current. */
export async function restoreBackup(
  device: HeadlessDeviceServices,
  container: OpenedContainer,
  { currentContext, ...options }: RestoreOptions,
): Promise<RestoredBackup> {
  if (container.manifest.kind !== "backup") {
    throw new UserError("backup:errors.isPackage");
  }
  if (currentContext) {
    await waitForQueuedPhotos(currentContext, options.signal);
  }
  const { staging, missingPaths } = await unpackContainer(device, container, createCheckpoint(options));
  try {
    if (currentContext) {
      await copyEntitlement(currentContext, staging);
    }
    await commitDataDirectory(staging);
  } catch (error) {
    await discardDataDirectory(staging);
    throw error;
  }
  return { context: staging, missingFileCount: missingPaths.size };
}

/** Call it once nothing uses `replacedContext`. Never rejects: the next start-up deletes what is left. */
export async function deleteReplacedData(
  context: ServiceContext,
  replacedContext: ServiceContext | null,
): Promise<void> {
  try {
    await replacedContext?.database.close();
    await deleteOtherDataDirectories(context);
  } catch {
    // The restore has committed; only disk space is affected.
  }
}
