import { estimateBackupBytes } from '../../repositories/backupRepository';
import { BackupContents, CreatedBackup } from '../../types/backup';
import { AppDependencies, AppServices } from '../../types/dependencies';
import { toLocalDate } from '../../utils/dates';
import { AppError, getErrorCode } from '../../utils/errors';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { createBackupPassword } from './backupHeader';
import { createExportedArchive, EXPORT_SPACE_FACTOR } from './exportedArchive';
import { extractBackup } from './extractBackup';
import { inspectBackup } from './inspectBackup';
import { openBackupArchive } from './openBackupArchive';
import { scaleProgress, StepOptions } from './progress';
import { stageBackupEntries } from './stageBackupEntries';
import { deleteStagingDirectory, resetStagingDirectory, throwIfAbortedOrFull } from './staging';

/** Reads the new file exactly as a restore would. Deletes it unless every entry is intact. */
async function verifyBackup(
  services: AppServices,
  { archivePath, password }: { archivePath: string; password: string },
  options: StepOptions,
): Promise<BackupContents> {
  const { fileStore } = services;
  try {
    const directory = await resetStagingDirectory(fileStore, 'backup');
    const backup = await extractBackup(
      services,
      { ...(await openBackupArchive(services, archivePath)), directory, password },
      scaleProgress(options, 0, 0.9),
    );
    if (backup.damagedEntryNames.length > 0) {
      throw new AppError('damagedBackup', `${backup.damagedEntryNames.length} entries are damaged`);
    }
    return await inspectBackup(fileStore, backup, scaleProgress(options, 0.9, 1));
  } catch (error) {
    await fileStore.deletePath(archivePath);
    const code = getErrorCode(error);
    throw code === 'aborted' || code === 'notEnoughStorage'
      ? error
      : new AppError('backupCheckFailed', `verification failed with code ${code}`);
  }
}

/** Writes an encrypted backup of every case into the cache directory, and verifies it. */
export async function createBackup(
  dependencies: AppDependencies,
  passphrase: string,
  options: StepOptions = {},
): Promise<CreatedBackup> {
  const { clock, crypto, database, fileStore } = dependencies;
  await assertFreeSpace(fileStore, EXPORT_SPACE_FACTOR * (await estimateBackupBytes(database)));
  const { password, manifestNames } = await createBackupPassword(crypto, passphrase);

  try {
    const directory = await resetStagingDirectory(fileStore, 'backup');
    await stageBackupEntries(
      dependencies,
      { directory, manifestNames },
      scaleProgress(options, 0, 0.25),
    );
    const archive = await createExportedArchive(
      dependencies,
      { sourceDirectory: directory, fileName: `Archive ${toLocalDate(clock.now())}.zip`, password },
      scaleProgress(options, 0.25, 0.6),
    );
    const contents = await verifyBackup(
      dependencies,
      { archivePath: archive.path, password },
      scaleProgress(options, 0.6, 1),
    );
    return { archive, contents };
  } catch (error) {
    await throwIfAbortedOrFull(fileStore, options.signal);
    throw error;
  } finally {
    await deleteStagingDirectory(fileStore, 'backup');
  }
}
