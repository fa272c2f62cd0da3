import { subDays } from 'date-fns';
import { findFirstChangeSinceBackup } from '../../repositories/backupRepository';
import { getSettings } from '../../repositories/settingsRepository';
import { AppDependencies } from '../../types/dependencies';

export const REMINDER_DELAY_DAYS = 30;

/** A dismissal hides the reminder for another REMINDER_DELAY_DAYS. */
export async function isBackupReminderDue({ clock, database }: AppDependencies): Promise<boolean> {
  const firstChangeAt = await findFirstChangeSinceBackup(database);
  if (firstChangeAt === null) {
    return false;
  }
  const { backupReminderDismissedAt } = await getSettings(database);
  const cutoff = subDays(clock.now(), REMINDER_DELAY_DAYS).getTime();
  return Math.max(firstChangeAt, backupReminderDismissedAt ?? 0) < cutoff;
}
