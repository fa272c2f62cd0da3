import { v4 as createUuid } from 'uuid';
import { FileStore } from '../../types/services/storage';

/** Creates an empty directory in the cache, which every launch clears. */
export async function createTemporaryDirectory(fileStore: FileStore): Promise<string> {
  const path = `${fileStore.cacheDirectory}/${createUuid()}`;
  await fileStore.createDirectory(path);
  return path;
}
