import { v4 as createUuid } from 'uuid';
import { DATABASE_FILE_NAME } from '../../database/openDatabase';
import { FileStore } from '../../types/services/storage';
import { resolveDataPath, SET_ASIDE_DIRECTORY_URI } from '../../utils/paths';
import { STAGING_DIRECTORY_URI } from './staging';

interface Move {
  sourcePath: string;
  destinationPath: string;
}

/** The database file moves last, so a kill never leaves a new database without its files. */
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
export async function swapDataDirectory(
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
    ...(await listMoves(fileStore, dataDirectory, setAsideDirectory)),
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
