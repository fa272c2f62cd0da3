import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readDir,
  stat,
} from '@dr.pogodin/react-native-fs';
import { DirectoryEntry, FileStore } from '../types/services/storage';
import { getDataDirectory } from './deviceDirectories';
import { appendBytes, readBytes, writeBytes } from './fileBytes';
import { deletePath, deletePaths, listTemporaryPaths } from './fileDeletion';
import { toFileUrl } from './fileUrls';
import { IncomingFiles } from './incomingFiles';

async function listDirectory(directory: string): Promise<DirectoryEntry[]> {
  return (await readDir(directory)).map(entry => ({
    name: entry.name,
    // On iOS, entry.path can spell the parent directory differently.
    path: `${directory}/${entry.name}`,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.isDirectory() ? 0 : entry.size,
  }));
}

export function createFileStore(incomingFiles: IncomingFiles): FileStore {
  const dataDirectory = getDataDirectory();
  const cacheDirectory = `${CachesDirectoryPath}/temporary`;

  return {
    dataDirectory,
    cacheDirectory,
    appendBytes,
    copyFile,
    deletePath,
    exists,
    listDirectory,
    readBytes,
    writeBytes,
    createDirectory: mkdir,
    getFileUrl: toFileUrl,
    movePath: moveFile,
    getFileSize: async path => (await stat(path)).size,
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
    hashFile: path => hash(path, 'sha256'),

    async prepareDirectories() {
      // Android ignores the option; its manifest turns backups off. Documents holds the iOS inbox.
      await mkdir(dataDirectory, { NSURLIsExcludedFromBackupKey: true });
      await mkdir(DocumentDirectoryPath, { NSURLIsExcludedFromBackupKey: true });
      await mkdir(cacheDirectory);
    },

    async clearCaches() {
      const paths = await listTemporaryPaths();
      // iOS decomposes accented letters in URLs, whereas readDir composes them.
      const pendingPaths = (await incomingFiles.listPendingFiles()).map(({ uri }) =>
        uri.normalize(),
      );
      try {
        await deletePaths(paths.filter(path => !pendingPaths.includes(path.normalize())));
      } finally {
        await mkdir(cacheDirectory);
      }
    },
  };
}
