import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { SqliteDriver, SqlValue } from "@/device/sqlite-driver";
import { browserFileStore, readBlob, writeBlob } from "./file-store";

const STORAGE_KEY = "databaseUris";
const PAGE_SIZE = 4096;

function getPoolName(uri: string): string {
  return uri.replace(/\W+/g, "-");
}

/** Deletes the pooled databases whose data directory is gone, and registers `uri`. The pool holds six files. */
async function updatePool(uri: string): Promise<void> {
  const uris = new Set<string>(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]"));
  for (const pooledUri of uris) {
    if ((await browserFileStore.getFileSize(pooledUri)) === null) {
      await deleteDatabaseAsync(getPoolName(pooledUri));
      uris.delete(pooledUri);
    }
  }
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...uris.add(uri)]));
}

/**
 * expo-sqlite's browser build is unencrypted and keeps its files in a pool of its own. This driver imitates SQLCipher's
 * key check with a file at the database's URI that records the first `PRAGMA key` statement.
 */
export const browserSqliteDriver: SqliteDriver = {
  async openConnection(directoryUri, fileName) {
    const uri = `${directoryUri}/${fileName}`;
    await updatePool(uri);
    const database = await openDatabaseAsync(getPoolName(uri));

    async function checkKey(statement: string): Promise<void> {
      if ((await browserFileStore.getFileSize(uri)) === null) {
        await writeBlob(uri, new Blob([statement.padEnd(PAGE_SIZE)]));
      } else if ((await (await readBlob(uri)).text()).trim() !== statement) {
        throw new Error("file is not a database");
      }
    }

    return {
      execute: (sql) => (sql.startsWith("PRAGMA key") ? checkKey(sql) : database.execAsync(sql)),
      run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
      getAll: <Row>(sql: string, parameters: SqlValue[]) =>
        database.getAllAsync<Row>(sql === "PRAGMA cipher_provider" ? "SELECT 'preview'" : sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
