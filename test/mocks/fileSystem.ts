/* Mocks @dr.pogodin/react-native-fs on a temporary directory. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';
import { createTestDirectory } from '../fixtures/testFiles';
import { createNativeError, PlatformName, setPlatform } from './platform';

export const MainBundlePath = join(__dirname, '../../assets');
export let CachesDirectoryPath = '';
export let DocumentDirectoryPath = '';
export let ExternalCachesDirectoryPath = '';
export let ExternalDirectoryPath = '';
export let LibraryDirectoryPath: string | undefined;
export let TemporaryDirectoryPath = '';

/** Selects the platform and creates the directories of a fresh install on it. */
export function createSandbox(platformName: PlatformName) {
  setPlatform(platformName);
  const rootDirectory = createTestDirectory();
  const createDirectory = (name: string) => {
    fs.mkdirSync(join(rootDirectory, name), { recursive: true });
    return join(rootDirectory, name);
  };
  const isIos = platformName === 'ios';
  CachesDirectoryPath = createDirectory(isIos ? 'Library/Caches' : 'cache');
  DocumentDirectoryPath = createDirectory(isIos ? 'Documents' : 'files');
  ExternalCachesDirectoryPath = isIos ? '' : createDirectory('external/cache');
  ExternalDirectoryPath = isIos ? '' : createDirectory('external/files');
  LibraryDirectoryPath = isIos ? createDirectory('Library') : undefined;
  // NSTemporaryDirectory ends with a slash.
  TemporaryDirectoryPath = isIos ? `${createDirectory('tmp')}/` : CachesDirectoryPath;
}

export function writeSandboxFile(path: string, content: string | Uint8Array = 'content') {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return path;
}

export const mkdir = jest.fn(async (path: string) => {
  fs.mkdirSync(path, { recursive: true });
});

/** Rejects a missing path. */
export const unlink = jest.fn(async (path: string) => fs.rmSync(path, { recursive: true }));

export const read = jest.fn(async (path: string, length: number, position: number) => {
  const bytes = fs.readFileSync(path);
  if (Platform.OS === 'android' && position >= bytes.length) {
    throw createNativeError('RNFS', 'negative length');
  }
  // iOS reads to the end of the file when length is 0.
  return bytes.subarray(position, length ? position + length : undefined).toString('base64');
});

export async function readDir(directory: string) {
  return fs.readdirSync(directory).map(name => {
    const stats = fs.statSync(join(directory, name));
    const isDirectory = () => stats.isDirectory();
    return { name, path: join(directory, name), size: stats.size, isDirectory };
  });
}

export async function readFileAssets(path: string, encoding: BufferEncoding) {
  if (Platform.OS === 'ios') {
    throw createNativeError('NOT_IMPLEMENTED');
  }
  return fs.readFileSync(join(MainBundlePath, path), encoding);
}

export async function hash(path: string, algorithm: string) {
  return createHash(algorithm).update(fs.readFileSync(path)).digest('hex');
}

export const { appendFile, copyFile, readFile, rename: moveFile, stat, writeFile } = fs.promises;
export const exists = async (path: string) => fs.existsSync(path);
export const getFSInfo = async () => ({ freeSpace: 5000, freeSpaceEx: 70, totalSpace: 9000 });
