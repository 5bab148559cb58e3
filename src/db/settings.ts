import type { Settings } from "@/domain/settings";
import type { SqlReader, Transaction } from "./database";
import { insertRows, updateRow, type StoredRow } from "./rows";

export async function insertSettings(transaction: Transaction, defaults: Pick<Settings, "appLanguage">): Promise<void> {
  await insertRows(transaction, "settings", [{ id: 1, ...defaults }]);
}

export async function getSettings(reader: SqlReader): Promise<Settings> {
  const row = await reader.getFirst<StoredRow<Settings>>(
    "SELECT appLanguage, isCompanyPromptDismissed, lastBackupAt, backupReminderDismissedAt FROM settings",
  );
  if (!row) {
    throw new Error("The settings table has no row");
  }
  return { ...row, isCompanyPromptDismissed: row.isCompanyPromptDismissed === 1 };
}

export async function updateSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  await updateRow(transaction, "settings", 1, changes);
}
