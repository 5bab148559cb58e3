import type { z } from "zod";

/** A row as SQLite stores it: booleans are 0 or 1, and structured values are JSON text. */
export type RecordRow = Record<string, string | number | null>;

export interface RecordTable {
  name: string;
  rowSchema: z.ZodType<RecordRow>;
  /** The columns that reference stored files. */
  pathColumns: string[];
  isInPackage: boolean;
}
