import { createSHA256 } from 'hash-wasm';
import { ByteRange, DirectoryEntry, FileStore } from '../../src/types/services/storage';
import { getDeviceSettings } from './deviceSettings';
import { getFileUrl } from './fileUrls';
import {
  appendFile,
  getDirectoryHandle,
  getFileHandle,
  getPathKind,
  readFile,
  resolveParent,
  writeFile,
} from './opfs';

const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';

async function createDirectory(path: string): Promise<void> {
  await getDirectoryHandle(path, { create: true });
}

async function exists(path: string): Promise<boolean> {
  return (await getPathKind(path)) !== 'missing';
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    const { parent, name } = await resolveParent(path);
    await parent.removeEntry(name, { recursive: true });
  }
}

async function listDirectory(directory: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for await (const [name, handle] of await getDirectoryHandle(directory)) {
    entries.push({
      name,
      path: `${directory}/${name}`,
      isDirectory: handle.kind === 'directory',
      sizeBytes: handle instanceof FileSystemFileHandle ? (await handle.getFile()).size : 0,
    });
  }
  return entries;
}

async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  const file = await readFile(path);
  const blob = range ? file.slice(range.offset, range.offset + range.length) : file;
  return new Uint8Array(await blob.arrayBuffer());
}

async function assertMissing(destinationPath: string): Promise<void> {
  if (await exists(destinationPath)) {
    throw new Error('destinationPath already exists');
  }
}

async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
  await assertMissing(destinationPath);
  if ((await getPathKind(sourcePath)) !== 'directory') {
    const { parent, name } = await resolveParent(destinationPath);
    await (await getFileHandle(sourcePath)).move(parent, name);
    return;
  }
  // OPFS can move files but not directories.
  await createDirectory(destinationPath);
  for (const entry of await listDirectory(sourcePath)) {
    await movePath(entry.path, `${destinationPath}/${entry.name}`);
  }
  await deletePath(sourcePath);
}

async function hashFile(path: string): Promise<string> {
  const hash = await createSHA256();
  for await (const chunk of (await readFile(path)).stream()) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

/** Returns the path of the new file, which has a generated name. */
export async function writeCacheFile(content: Blob, extension: string): Promise<string> {
  const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
  await writeFile(path, content);
  return path;
}

export const opfsFileStore: FileStore = {
  dataDirectory: DATA_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  createDirectory,
  deletePath,
  exists,
  getFileUrl,
  hashFile,
  listDirectory,
  movePath,
  readBytes,
  async prepareDirectories() {
    await createDirectory(DATA_DIRECTORY);
    await createDirectory(CACHE_DIRECTORY);
  },
  async clearCaches() {
    await deletePath(CACHE_DIRECTORY);
    await createDirectory(CACHE_DIRECTORY);
  },
  async copyFile(sourcePath, destinationPath) {
    await assertMissing(destinationPath);
    await writeFile(destinationPath, await readFile(sourcePath));
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return getDeviceSettings().isStorageFull ? 0 : quota - usage;
  },
  getFileSize: async path => (await readFile(path)).size,
  writeBytes: (path, bytes) => writeFile(path, bytes.slice()),
  appendBytes: (path, bytes) => appendFile(path, bytes.slice()),
};
