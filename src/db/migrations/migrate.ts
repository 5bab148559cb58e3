import type { Database, SqlReader } from "../database";
import { CUSTOMER_TABLES } from "./version-1/customers";
import { JOB_TABLES } from "./version-1/jobs";
import { PHOTO_TABLES } from "./version-1/photos";
import { REPORT_TABLES } from "./version-1/reports";
import { SETTINGS_TABLES } from "./version-1/settings";

/** Entry N upgrades schema version N to N + 1. A released entry never changes. */
const MIGRATIONS = [SETTINGS_TABLES + CUSTOMER_TABLES + JOB_TABLES + PHOTO_TABLES + REPORT_TABLES];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(reader: SqlReader): Promise<number> {
  const row = await reader.getFirst<{ user_version: number }>("PRAGMA user_version");
  return row?.user_version ?? 0;
}

export async function migrateDatabase(database: Database, targetVersion: number = SCHEMA_VERSION): Promise<void> {
  let version = await getSchemaVersion(database);
  for (const migration of MIGRATIONS.slice(version, targetVersion)) {
    version += 1;
    const sql = `${migration} PRAGMA user_version = ${version};`;
    await database.runTransaction((transaction) => transaction.execute(sql));
  }
}
