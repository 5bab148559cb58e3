import type { SqliteConnection, SqliteDriver } from "@/device/sqlite-driver";
import { createDatabase, type Database } from "./database";

export const DATABASE_FILE_NAME = "jobseal.db";

/** SQLCipher treats anything but 64 hex digits as a passphrase. */
export function isValidDatabaseKey(key: string): boolean {
  return /^[0-9a-f]{64}$/.test(key);
}

async function configureConnection(connection: SqliteConnection, key: string): Promise<void> {
  // PRAGMA key takes no bound parameter; openDatabase has validated the key.
  await connection.execute(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite ignores PRAGMA key, and returns no row here.
  const providers = await connection.getAll("PRAGMA cipher_provider", []);
  if (providers.length === 0) {
    throw new Error("SQLite was built without SQLCipher; refusing to store data unencrypted");
  }
  // A wrong key fails at the first read.
  await connection.getAll("SELECT count(*) FROM sqlite_master", []);
  await connection.execute(
    "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON; PRAGMA foreign_keys = ON;",
  );
}

/** Opens or creates the encrypted database in `directoryUri`, without running migrations. */
export async function openDatabase(driver: SqliteDriver, directoryUri: string, key: string): Promise<Database> {
  if (!isValidDatabaseKey(key)) {
    throw new Error("key must be 64 lower-case hex digits");
  }
  const connection = await driver.openConnection(directoryUri, DATABASE_FILE_NAME);
  try {
    await configureConnection(connection, key);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
