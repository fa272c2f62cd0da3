import { createZipArchiver } from '../common/zipArchiver';
import { openOutputStream, readFile } from './opfs';
import { opfsFileStore } from './opfsFileStore';

async function listFiles(directory: string): Promise<string[]> {
  const entries = await opfsFileStore.listDirectory(directory);
  const pathsByEntry = await Promise.all(
    entries.map(async ({ name, path, isDirectory }) =>
      isDirectory ? (await listFiles(path)).map(childPath => `${name}/${childPath}`) : [name],
    ),
  );
  return pathsByEntry.flat();
}

export const opfsArchiver = createZipArchiver({
  createDirectory: opfsFileStore.createDirectory,
  listFiles,
  openOutputStream,
  readFile,
});
