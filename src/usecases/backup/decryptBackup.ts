import { BackupContents, EncryptedBackup, ExtractedBackup } from '../../types/backup';
import { AppServices } from '../../types/dependencies';
import { findBackupPassword } from './backupHeader';
import { extractBackup } from './extractBackup';
import { inspectBackup } from './inspectBackup';
import { scaleProgress, StepOptions } from './progress';
import { getStagingDirectory } from './staging';

/**
 * The second step of a restore: decrypts and verifies the backup in the staging directory.
 * After a failure it can be called again with the same `encryptedBackup`.
 */
export async function decryptBackup(
  services: AppServices,
  { encryptedBackup, passphrase }: { encryptedBackup: EncryptedBackup; passphrase: string },
  options: StepOptions = {},
): Promise<{ backup: ExtractedBackup; contents: BackupContents }> {
  const { crypto, fileStore } = services;
  const password = await findBackupPassword(crypto, passphrase, encryptedBackup.headers);
  const directory = `${getStagingDirectory(fileStore, 'restore')}/entries`;
  try {
    await fileStore.createDirectory(directory);
    const backup = await extractBackup(
      services,
      { ...encryptedBackup, password, directory },
      scaleProgress(options, 0, 0.9),
    );
    const contents = await inspectBackup(fileStore, backup, scaleProgress(options, 0.9, 1));
    // This frees the space that the database needs for the restored rows.
    await fileStore.deletePath(encryptedBackup.archivePath);
    return { backup, contents };
  } catch (error) {
    await fileStore.deletePath(directory);
    throw error;
  }
}
