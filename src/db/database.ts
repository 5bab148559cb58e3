import type { SqliteConnection, SqlValue } from "@/device/sqlite-driver";
import { createTaskQueue } from "@/domain/async";

export interface SqlReader {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  /** Returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
}

export interface Database extends SqlReader {
  /**
   * Runs `task` atomically, then notifies subscribers if it changed a row, unless `isSilent` is set.
   * Other calls wait for it, so `task` must use `transaction`: awaiting the `Database` inside it deadlocks.
   */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    options?: { isSilent: boolean },
  ): Promise<Result>;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

function createReader(connection: SqliteConnection): SqlReader {
  return {
    getAll: (sql, parameters = []) => connection.getAll(sql, parameters),
    async getFirst<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = await connection.getAll<Row>(sql, parameters);
      return rows[0] ?? null;
    },
  };
}

/** Puts every statement and transaction on `connection` behind one queue. */
export function createDatabase(connection: SqliteConnection): Database {
  const enqueue = createTaskQueue();
  const reader = createReader(connection);
  const listeners = new Set<() => void>();

  async function runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    isSilent: boolean,
  ): Promise<Result> {
    let changedRowCount = 0;
    let result: Result;
    await connection.execute("BEGIN");
    try {
      result = await task({
        ...reader,
        execute: (sql) => connection.execute(sql),
        async run(sql, parameters = []) {
          const rowCount = await connection.run(sql, parameters);
          changedRowCount += rowCount;
          return rowCount;
        },
      });
      await connection.execute("COMMIT");
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
      await connection.execute("ROLLBACK").catch(() => undefined);
      throw error;
    }
    if (changedRowCount > 0 && !isSilent) {
      listeners.forEach((listener) => listener());
    }
    return result;
  }

  return {
    getAll: (sql, parameters) => enqueue(() => reader.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueue(() => reader.getFirst(sql, parameters)),
    runTransaction: (task, options) => enqueue(() => runTransaction(task, options?.isSilent ?? false)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
