export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  /** Returns the number of changed rows. */
  run(sql: string, parameters: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens `fileName` in `directoryUri`, creating the file when it is missing. The connection is not yet keyed. */
  openConnection(directoryUri: string, fileName: string): Promise<SqliteConnection>;
}
