import { openDatabase } from '../../database/openDatabase';
import { RestoreRequest } from '../../types/backup';
import { AppDependencies } from '../../types/dependencies';
import { AppError } from '../../utils/errors';
import { resolveDataPath } from '../../utils/paths';
import { WIPE_MARKER_NAME } from '../settings/finishPendingWipe';
import { createDatabaseKey, readDatabaseKey } from '../startup/openAppDatabase';
import { StepOptions } from './progress';
import { restoreBackup } from './restoreBackup';
import { deleteStagingDirectory, resetStagingDirectory } from './staging';
import { swapDataDirectory } from './swapDataDirectory';

/** What is available when the database cannot be opened. */
export type RecoveryDependencies = Omit<AppDependencies, 'database'>;

/**
 * Restores a backup into a new database, and only then sets the unreadable data aside. The stored
 * key is reused when it can be read, so the data that is set aside keeps its key either way.
 */
export async function replaceUnreadableData(
  dependencies: RecoveryDependencies,
  request: RestoreRequest,
  options: StepOptions = {},
): Promise<void> {
  const { crypto, databaseDriver, fileStore, secretStore } = dependencies;
  try {
    if (await fileStore.exists(resolveDataPath(fileStore, WIPE_MARKER_NAME))) {
      throw new AppError('wipePending', 'the next launch would wipe the restored data');
    }
    const storedKey = await readDatabaseKey(secretStore).catch(() => null);
    const encryptionKey = storedKey ?? createDatabaseKey(crypto);
    const directory = await resetStagingDirectory(fileStore, 'replacement');

    const database = await openDatabase(databaseDriver, { directory, encryptionKey });
    await restoreBackup(
      { ...dependencies, database, fileStore: { ...fileStore, dataDirectory: directory } },
      request,
      options,
    ).finally(database.close);

    await swapDataDirectory(fileStore, directory, async () => {
      if (storedKey === null) {
        await secretStore.set('replacementDatabaseKey', encryptionKey);
      }
    });
  } finally {
    await deleteStagingDirectory(fileStore, 'restore');
    await deleteStagingDirectory(fileStore, 'replacement');
  }
}
