import { DATABASE_FILE_NAME, openDatabase } from '../../database/openDatabase';
import { Database } from '../../types/database';
import { AppServices } from '../../types/dependencies';
import { resolveDataPath } from '../../utils/paths';
import { finishPendingWipe } from '../settings/finishPendingWipe';

const DATABASE_KEY_BYTE_COUNT = 32;

/** Generates a key only when no database exists, because a new key would orphan the old data. */
export async function openAppDatabase(services: AppServices): Promise<Database> {
  const { crypto, databaseDriver, fileStore, secretStore } = services;
  await fileStore.prepareDirectories();
  await finishPendingWipe(services);

  if (!(await fileStore.exists(resolveDataPath(fileStore, DATABASE_FILE_NAME)))) {
    // The iOS keychain outlives an uninstall, so a fresh install can hold an old PIN.
    await secretStore.clear();
    await secretStore.set('databaseKey', crypto.createRandomHex(DATABASE_KEY_BYTE_COUNT));
  }

  const encryptionKey = await secretStore.get('databaseKey');
  if (encryptionKey === null) {
    throw new Error('secret databaseKey is missing');
  }
  return openDatabase(databaseDriver, { directory: fileStore.dataDirectory, encryptionKey });
}
