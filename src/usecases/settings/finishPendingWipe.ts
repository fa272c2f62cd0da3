import { AppServices } from '../../types/dependencies';
import { logError } from '../../utils/logger';
import { resolveDataPath } from '../../utils/paths';

/** An empty file in the data directory. While it exists, the database is never opened. */
export const WIPE_MARKER_NAME = 'wipe-pending';

/** Deletes every secret and file if a wipe was started. The database must be closed. */
export async function finishPendingWipe(services: AppServices): Promise<void> {
  const { biometrics, fileStore, secretStore } = services;
  const markerPath = resolveDataPath(fileStore, WIPE_MARKER_NAME);
  if (!(await fileStore.exists(markerPath))) {
    return;
  }

  // Deleting the key comes first because it makes the database unreadable at once.
  await secretStore.clear();
  for (const entry of await fileStore.listDirectory(fileStore.dataDirectory)) {
    if (entry.name !== WIPE_MARKER_NAME) {
      await fileStore.deletePath(entry.path);
    }
  }

  // Neither failure may block startup: every launch clears the caches, and the credential is
  // replaced before it is used again.
  await fileStore.clearCaches().catch(error => logError('clearCaches', error));
  await biometrics.deleteCredential().catch(error => logError('deleteCredential', error));
  await fileStore.deletePath(markerPath);
}
