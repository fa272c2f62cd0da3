import { DATABASE_FILE_NAME, openDatabase } from '../../database/openDatabase';
import { Database } from '../../types/database';
import { AppServices } from '../../types/dependencies';
import { CryptoProvider } from '../../types/services/security';
import { FileStore, SecretStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';
import { logError } from '../../utils/logger';
import { resolveDataPath, SET_ASIDE_DIRECTORY_URI } from '../../utils/paths';
import { finishPendingWipe } from '../settings/finishPendingWipe';

const DATABASE_KEY_BYTE_COUNT = 32;

export function createDatabaseKey(crypto: CryptoProvider): string {
  return crypto.createRandomHex(DATABASE_KEY_BYTE_COUNT);
}

/** A restore stores `replacementDatabaseKey`, so that an unreadable `databaseKey` is preserved. */
export async function readDatabaseKey(secretStore: SecretStore): Promise<string | null> {
  return (await secretStore.get('replacementDatabaseKey')) ?? secretStore.get('databaseKey');
}

async function isFreshInstall(fileStore: FileStore): Promise<boolean> {
  return (
    !(await fileStore.exists(resolveDataPath(fileStore, DATABASE_FILE_NAME))) &&
    !(await fileStore.exists(resolveDataPath(fileStore, SET_ASIDE_DIRECTORY_URI)))
  );
}

/** Generates a key only when no database exists, because a new key would orphan the old data. */
export async function openAppDatabase(services: AppServices): Promise<Database> {
  const { crypto, databaseDriver, fileStore, secretStore } = services;
  await fileStore.prepareDirectories();
  await finishPendingWipe(services).catch(error => {
    logError('finishPendingWipe', error);
    throw new AppError('wipeUnfinished', 'finishPendingWipe failed');
  });

  if (await isFreshInstall(fileStore)) {
    // The iOS keychain outlives an uninstall, so a fresh install can hold an old PIN.
    await secretStore.clear();
    await secretStore.set('databaseKey', createDatabaseKey(crypto));
  }

  const encryptionKey = await readDatabaseKey(secretStore);
  if (encryptionKey === null) {
    throw new Error('secret databaseKey is missing');
  }
  return openDatabase(databaseDriver, { directory: fileStore.dataDirectory, encryptionKey });
}
