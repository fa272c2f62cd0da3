import { EncryptedBackup } from '../../types/backup';
import { AppServices } from '../../types/dependencies';
import { PickedFile } from '../../types/services/media';
import { throwIfAborted } from '../../utils/async';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { openBackupArchive } from './openBackupArchive';
import { StepOptions } from './progress';
import { deleteStagingDirectory, resetStagingDirectory, throwIfAbortedOrFull } from './staging';

// The copy of the file and its extracted entries exist at the same time.
const RESTORE_SPACE_FACTOR = 2;

/** The first step of a restore: copies the user's file and checks that it is a backup. */
export async function openPickedBackup(
  services: AppServices,
  file: PickedFile,
  { signal }: StepOptions = {},
): Promise<EncryptedBackup> {
  const { fileStore, pickers } = services;
  try {
    const archivePath = `${await resetStagingDirectory(fileStore, 'restore')}/backup.zip`;
    await assertFreeSpace(fileStore, RESTORE_SPACE_FACTOR * (file.sizeBytes ?? 0));
    await pickers.copyPickedFile(file, archivePath).catch(async error => {
      await throwIfAbortedOrFull(fileStore, signal);
      throw error;
    });
    throwIfAborted(signal);
    return await openBackupArchive(services, archivePath);
  } catch (error) {
    await deleteStagingDirectory(fileStore, 'restore');
    throw error;
  } finally {
    await pickers.releasePickedFile(file);
  }
}
