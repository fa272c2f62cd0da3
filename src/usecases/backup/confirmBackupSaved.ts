import { markCaseBackedUp } from '../../repositories/backupRepository';
import { updateSettings } from '../../repositories/settingsRepository';
import { BackupContents } from '../../types/backup';
import { AppDependencies } from '../../types/dependencies';

/** Counts a backup as made. Only the user can say so, because the share sheet reports no outcome. */
export function confirmBackupSaved(
  { database }: AppDependencies,
  { cases, createdAt }: BackupContents,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const backedUpCase of cases) {
      await markCaseBackedUp(transaction, backedUpCase, createdAt);
    }
    await updateSettings(transaction, { lastBackupAt: createdAt });
  });
}
