import type { Settings } from "../settings";

/** Work of this age without a backup shows the reminder, and a dismissal hides the reminder for as long. */
const REMINDER_INTERVAL_MS = 14 * 24 * 60 * 60 * 1000;

export type ReminderReason = "firstReport" | "oldWork";

export interface ReminderFacts extends Pick<Settings, "lastBackupAt" | "backupReminderDismissedAt"> {
  firstReportAt: string | null;
  /** Some work is newer than the last backup and older than `cutoff`. */
  hasOldWork: boolean;
  cutoff: string;
}

export function getReminderCutoff(now: Date): string {
  return new Date(now.getTime() - REMINDER_INTERVAL_MS).toISOString();
}

/** UTC instants in ISO 8601 sort as text, and the empty string precedes them all. */
export function getReminderReason(facts: ReminderFacts): ReminderReason | null {
  const dismissedAt = facts.backupReminderDismissedAt ?? "";
  if (facts.hasOldWork && dismissedAt < facts.cutoff) {
    return "oldWork";
  }
  const firstReportAt = facts.firstReportAt ?? "";
  return firstReportAt > (facts.lastBackupAt ?? "") && firstReportAt > dismissedAt ? "firstReport" : null;
}
