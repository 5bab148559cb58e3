import { getCompany, insertCompany } from "@/db/company";
import type { Database } from "@/db/database";
import { getSchemaVersion, migrateDatabase, SCHEMA_VERSION } from "@/db/migrations/migrate";
import { DATABASE_FILE_NAME, isValidDatabaseKey, openDatabase } from "@/db/open-database";
import { listDeletablePaths } from "@/db/pending-file-deletions";
import { getSettings, insertSettings } from "@/db/settings";
import type { HeadlessDeviceServices } from "@/device/device-services";
import { getErrorText, isDatabaseDamagedError, UserError } from "@/domain/errors";
import { getDefaultLanguage, getDefaultPaper } from "@/domain/settings";
import type { ServiceContext } from "../service-context";
import {
  commitDataDirectory,
  createDataDirectory,
  deleteOtherDataDirectories,
  findCurrentDataDirectory,
} from "./data-directory";
import { deleteScheduledFiles } from "./stored-files";
import { deleteTemporaryFiles } from "./temporary-files";

export type RecoveryReason = "keyMissing" | "databaseDamaged";

export type StartupResult =
  | { status: "ready"; context: ServiceContext }
  | { status: "recoveryNeeded"; reason: RecoveryReason };

const DATABASE_PAGE_SIZE = 4096;

/** Closes `database` when `task` rejects, so that a retry does not open a second connection. */
async function closeOnError<Result>(database: Database, task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function installFreshData(device: HeadlessDeviceServices): Promise<StartupResult> {
  const context = await createDataDirectory(device);
  const locales = device.system.getLocales();
  const language = getDefaultLanguage(locales);
  return closeOnError(context.database, async () => {
    await migrateDatabase(context.database);
    await context.database.runTransaction(async (transaction) => {
      await insertCompany(transaction, { defaultPaper: getDefaultPaper(locales), defaultDocLang: language });
      await insertSettings(transaction, { appLanguage: language });
    });
    await commitDataDirectory(context);
    return { status: "ready", context };
  });
}

async function upgradeDatabase(database: Database): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion === 0) {
    throw new Error("malformed database: user_version is 0 in a committed data directory");
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw new UserError("common:errors.dataTooNew");
  }
  await migrateDatabase(database);
  // A damaged page is detected only when it is read, and no screen can show without these rows.
  await getSettings(database);
  await getCompany(database);
}

async function openExistingData(device: HeadlessDeviceServices, dataDirectory: string): Promise<StartupResult> {
  const key = await device.keyStore.getKey();
  // Opening would create a missing file, and an empty file opens under any key and discards its write-ahead log.
  const byteLength = await device.files.getFileSize(`${dataDirectory}/${DATABASE_FILE_NAME}`);
  if (byteLength === null || byteLength < DATABASE_PAGE_SIZE) {
    return { status: "recoveryNeeded", reason: "databaseDamaged" };
  }
  if (key === null || !isValidDatabaseKey(key)) {
    return { status: "recoveryNeeded", reason: "keyMissing" };
  }

  try {
    const database = await openDatabase(device.sqlite, dataDirectory, key);
    await closeOnError(database, () => upgradeDatabase(database));
    return { status: "ready", context: { device, database, dataDirectory } };
  } catch (error) {
    // SQLCipher cannot tell a wrong key from a damaged first page: both are SQLITE_NOTADB.
    if (/not a database/i.test(getErrorText(error))) {
      return { status: "recoveryNeeded", reason: "keyMissing" };
    }
    if (isDatabaseDamagedError(error)) {
      return { status: "recoveryNeeded", reason: "databaseDamaged" };
    }
    throw error;
  }
}

async function deleteObsoleteFiles(context: ServiceContext): Promise<void> {
  await deleteOtherDataDirectories(context);
  await deleteScheduledFiles(context, await listDeletablePaths(context.database));
}

/** Opens the current data directory, or creates the first. Rejects on errors that a retry may resolve. */
export async function startApp(device: HeadlessDeviceServices): Promise<StartupResult> {
  // A failed clean-up affects only disk space and is repeated at the next start-up, so it must not block this one.
  await deleteTemporaryFiles(device.files).catch(() => undefined);
  const dataDirectory = await findCurrentDataDirectory(device.files);
  const result = dataDirectory ? await openExistingData(device, dataDirectory) : await installFreshData(device);
  if (result.status === "ready") {
    await deleteObsoleteFiles(result.context).catch(() => undefined);
  }
  return result;
}
