import { AppDependencies } from '../../types/dependencies';
import { FileStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';
import { logError } from '../../utils/logger';
import { resolveDataPath } from '../../utils/paths';
import { finishPendingWipe, WIPE_MARKER_NAME } from './finishPendingWipe';

async function writeWipeMarker(fileStore: FileStore): Promise<void> {
  const markerPath = resolveDataPath(fileStore, WIPE_MARKER_NAME);
  try {
    await fileStore.writeBytes(markerPath, new Uint8Array());
  } catch {
    // A write can fail after creating the file, and then the next launch would wipe.
    if (!(await fileStore.exists(markerPath))) {
      throw new AppError('wipeNotStarted', `${WIPE_MARKER_NAME} could not be created`);
    }
  }
}

/**
 * Rejects only when nothing was deleted. Otherwise the caller must restart the app, and startup
 * repeats any step that failed or was interrupted.
 */
export async function deleteAllData(dependencies: AppDependencies): Promise<void> {
  const { database, fileStore, jobRunner } = dependencies;
  await writeWipeMarker(fileStore);
  await jobRunner.abortJobs();
  await database.close().catch(error => logError('closeDatabase', error));
  await finishPendingWipe(dependencies).catch(error => logError('finishPendingWipe', error));
}
