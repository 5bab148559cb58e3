import { getSettings, updateSettings } from "@/db/settings";
import { getFirstReportTime, hasWorkBetween } from "@/db/work-times";
import { getReminderCutoff, getReminderReason, type ReminderReason } from "@/domain/backup/reminder";
import type { ServiceContext } from "../service-context";

export interface BackupStatus {
  lastBackupAt: string | null;
  hasNewerWork: boolean;
}

export async function getBackupStatus({ database }: ServiceContext): Promise<BackupStatus> {
  const { lastBackupAt } = await getSettings(database);
  return { lastBackupAt, hasNewerWork: await hasWorkBetween(database, lastBackupAt, null) };
}

/** Returns null when no reminder is due. */
export async function getBackupReminder({ database }: ServiceContext, now: Date): Promise<ReminderReason | null> {
  const settings = await getSettings(database);
  const cutoff = getReminderCutoff(now);
  return getReminderReason({
    ...settings,
    cutoff,
    firstReportAt: await getFirstReportTime(database),
    hasOldWork: await hasWorkBetween(database, settings.lastBackupAt, cutoff),
  });
}

export function dismissBackupReminder({ database }: ServiceContext, now: Date): Promise<void> {
  return database.runTransaction((transaction) =>
    updateSettings(transaction, { backupReminderDismissedAt: now.toISOString() }),
  );
}

/** Records that the backup is stored off the phone. `createdAt` is its snapshot time, so later work counts as new. */
export function confirmBackupSaved({ database }: ServiceContext, createdAt: string): Promise<void> {
  return database.runTransaction((transaction) => updateSettings(transaction, { lastBackupAt: createdAt }));
}
