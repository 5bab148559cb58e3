import { openDatabaseAsync } from "expo-sqlite";
import type { SqliteDriver, SqlValue } from "../sqlite-driver";

export const nativeSqliteDriver: SqliteDriver = {
  async openConnection(directoryUri, fileName) {
    // A cached connection would keep the key of an earlier attempt.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
      getAll: <Row>(sql: string, parameters: SqlValue[]) => database.getAllAsync<Row>(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
