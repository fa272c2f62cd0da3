import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ByteRange, DirectoryEntry, FileStore } from '../../src/types/services/storage';

const HASH_BUFFER_SIZE_BYTES = 65_536;

async function createDirectory(path: string): Promise<void> {
  await fs.mkdir(path, { recursive: true });
}

function deletePath(path: string): Promise<void> {
  return fs.rm(path, { recursive: true, force: true });
}

async function listDirectory(directory: string): Promise<DirectoryEntry[]> {
  const names = await fs.readdir(directory);
  return Promise.all(
    names.map(async name => {
      const path = join(directory, name);
      const stats = await fs.stat(path);
      const isDirectory = stats.isDirectory();
      return { name, path, isDirectory, sizeBytes: isDirectory ? 0 : stats.size };
    }),
  );
}

async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  const file = await fs.open(path);
  try {
    const { size } = await file.stat();
    const { offset, length } = range ?? { offset: 0, length: size };
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    await file.read(bytes, 0, bytes.length, offset);
    return bytes;
  } finally {
    await file.close();
  }
}

async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
  // iOS refuses to overwrite, whereas rename(2) would.
  if (existsSync(destinationPath)) {
    throw new Error(`destinationPath ${destinationPath} already exists`);
  }
  await fs.rename(sourcePath, destinationPath);
}

/** Reuses one buffer, as the native libraries do, so that hashing adds no garbage to the heap. */
async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(HASH_BUFFER_SIZE_BYTES);
  const file = await fs.open(path);
  try {
    let bytesRead: number;
    do {
      ({ bytesRead } = await file.read(buffer));
      hash.update(buffer.subarray(0, bytesRead));
    } while (bytesRead > 0);
    return hash.digest('hex');
  } finally {
    await file.close();
  }
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const dataDirectory = join(rootDirectory, 'data');
  const cacheDirectory = join(rootDirectory, 'cache');

  return {
    dataDirectory,
    cacheDirectory,
    createDirectory,
    deletePath,
    hashFile,
    listDirectory,
    movePath,
    readBytes,
    async prepareDirectories() {
      await createDirectory(dataDirectory);
      await createDirectory(cacheDirectory);
    },
    async clearCaches() {
      await deletePath(cacheDirectory);
      await createDirectory(cacheDirectory);
    },
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    exists: async path => existsSync(path),
    getFileSize: async path => (await fs.stat(path)).size,
    getFileUrl: path => pathToFileURL(path).href,
    writeBytes: (path, bytes) => fs.writeFile(path, bytes),
    appendBytes: (path, bytes) => fs.appendFile(path, bytes),
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
  };
}
