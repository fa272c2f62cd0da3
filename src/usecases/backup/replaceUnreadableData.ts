import { v4 as createUuid } from 'uuid';
import { DATABASE_FILE_NAME, openDatabase } from '../../database/openDatabase';
import { RestoreRequest } from '../../types/backup';
import { AppDependencies } from '../../types/dependencies';
import { FileStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';
import { resolveDataPath, SET_ASIDE_DIRECTORY_URI } from '../../utils/paths';
import { WIPE_MARKER_NAME } from '../settings/finishPendingWipe';
import { createDatabaseKey, readDatabaseKey } from '../startup/openAppDatabase';
import { StepOptions } from './progress';
import { restoreBackup } from './restoreBackup';
import { deleteStagingDirectory, resetStagingDirectory, STAGING_DIRECTORY_URI } from './staging';

/** What is available when the database cannot be opened. */
export type RecoveryDependencies = Omit<AppDependencies, 'database'>;

interface Move {
  sourcePath: string;
  destinationPath: string;
}

/** The database file comes last: once it is in place, so is everything that it names. */
async function listMoves(
  fileStore: FileStore,
  sourceDirectory: string,
  destinationDirectory: string,
): Promise<Move[]> {
  return (await fileStore.listDirectory(sourceDirectory))
    .filter(({ name }) => name !== SET_ASIDE_DIRECTORY_URI && name !== STAGING_DIRECTORY_URI)
    .sort(
      (first, second) =>
        Number(first.name === DATABASE_FILE_NAME) - Number(second.name === DATABASE_FILE_NAME),
    )
    .map(({ name, path }) => ({
      sourcePath: path,
      destinationPath: `${destinationDirectory}/${name}`,
    }));
}

/** Sets the current data aside and moves `newDirectory`'s in. A failure reverses every move. */
async function swapDataDirectory(
  fileStore: FileStore,
  newDirectory: string,
  commitSwap: () => Promise<void>,
): Promise<void> {
  const { dataDirectory } = fileStore;
  const setAsideDirectory = resolveDataPath(
    fileStore,
    `${SET_ASIDE_DIRECTORY_URI}/${createUuid()}`,
  );
  await fileStore.createDirectory(setAsideDirectory);
  const moves = [
    ...(await listMoves(fileStore, dataDirectory, setAsideDirectory)).reverse(),
    ...(await listMoves(fileStore, newDirectory, dataDirectory)),
  ];

  const completedMoves: Move[] = [];
  try {
    for (const move of moves) {
      await fileStore.movePath(move.sourcePath, move.destinationPath);
      completedMoves.push(move);
    }
    await commitSwap();
  } catch (error) {
    for (const move of completedMoves.reverse()) {
      await fileStore.movePath(move.destinationPath, move.sourcePath);
    }
    throw error;
  }
}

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
