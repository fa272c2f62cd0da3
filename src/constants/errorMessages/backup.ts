export const BACKUP_ERROR_MESSAGES = {
  backupCheckFailed: 'The new file did not pass its check, so it was deleted. Please try again.',
  wrongPassphrase: 'That is not the passphrase of this backup. Check capital letters and spaces.',
  notABackup: 'This is not a Daybinder backup file. Its name usually starts with “Archive”.',
  truncatedBackup:
    'This file is incomplete. Copy or download it again, and wait until that has finished.',
  damagedBackup: 'This backup is too damaged to be read. Try another copy of it.',
  newerBackupFormat: 'A newer version of Daybinder made this backup. Update the app to restore it.',
  unsafeBackupPath:
    'This file would put data outside its own folder, so Daybinder will not open it.',
  wipePending: 'Daybinder has not finished deleting its old data. Close this and tap Try again.',
} as const;
