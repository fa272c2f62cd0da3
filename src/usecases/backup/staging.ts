import { FileStore } from '../../types/services/storage';
import { throwIfAborted } from '../../utils/async';
import { logError } from '../../utils/logger';
import { resolveDataPath } from '../../utils/paths';
import { assertFreeSpace } from '../files/assertFreeSpace';

type StagingName = 'backup' | 'originals' | 'replacement' | 'restore';

// In the data directory, because the system may empty the cache when a large job fills the disk.
export const STAGING_DIRECTORY_URI = 'staging';

/** Every unencrypted temporary copy of an export or a restore is inside a staging directory. */
export function getStagingDirectory(fileStore: FileStore, name: StagingName): string {
  return resolveDataPath(fileStore, `${STAGING_DIRECTORY_URI}/${name}`);
}

/** Never rejects, so that it cannot replace the outcome of a job. The next launch repeats it. */
export function deleteStagingDirectory(fileStore: FileStore, name: StagingName): Promise<void> {
  return fileStore
    .deletePath(getStagingDirectory(fileStore, name))
    .catch(error => logError('deleteStagingDirectory', error));
}

/** Removes what a killed process left. It needs no database, so a failed launch runs it too. */
export function deleteStagingDirectories(fileStore: FileStore): Promise<void> {
  return fileStore.deletePath(resolveDataPath(fileStore, STAGING_DIRECTORY_URI));
}

/** Returns the path of the staging directory, which is now empty. */
export async function resetStagingDirectory(
  fileStore: FileStore,
  name: StagingName,
): Promise<string> {
  const directory = getStagingDirectory(fileStore, name);
  await fileStore.deletePath(directory);
  await fileStore.createDirectory(directory);
  return directory;
}

/** After a native failure, throws the AppError for an abort or a full disk. Call it before cleanup. */
export async function throwIfAbortedOrFull(
  fileStore: FileStore,
  signal: AbortSignal | undefined,
): Promise<void> {
  throwIfAborted(signal);
  await assertFreeSpace(fileStore, 0);
}
