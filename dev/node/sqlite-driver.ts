import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { Database } from "@signalapp/sqlcipher";
import type { SqliteDriver, SqlValue } from "@/device/sqlite-driver";

/** Real SQLCipher 4, with the same file format and `PRAGMA key` as on the phone. */
export const nodeSqliteDriver: SqliteDriver = {
  async openConnection(directoryUri, fileName) {
    const database = new Database(join(fileURLToPath(directoryUri), fileName), { cacheStatements: true });
    let isOpen = true;
    return {
      execute: async (sql) => database.exec(sql),
      run: async (sql, parameters) => database.prepare(sql).run(parameters).changes,
      getAll: async <Row>(sql: string, parameters: SqlValue[]) =>
        // The addon's rows have a null prototype; expo-sqlite returns plain objects.
        Array.from(database.prepare(sql).all(parameters), (row) => ({ ...row }) as Row),
      async close() {
        if (isOpen) {
          isOpen = false;
          database.close();
        }
      },
    };
  },
};
