import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import * as device from '../../test/mocks/fileSystem';
import { setInitialUrl } from '../../test/mocks/linking';
import { PLATFORM_NAMES, PlatformName } from '../../test/mocks/platform';
import { CHUNK_SIZE_BYTES } from './fileBytes';
import { createFileStore } from './fileStore';
import { toFileUrl } from './fileUrls';
import { createIncomingFiles } from './incomingFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/mocks/fileSystem'));
jest.mock('react-native-quick-base64', () => require('../../test/mocks/base64'));

async function createFixture(platformName: PlatformName) {
  device.createSandbox(platformName);
  const incomingFiles = createIncomingFiles();
  const fileStore = createFileStore(incomingFiles);
  await fileStore.prepareDirectories();
  const path = device.writeSandboxFile(`${fileStore.dataDirectory}/50% #1 é.txt`, 'abc');
  return { fileStore, incomingFiles, path };
}

beforeEach(() => jest.clearAllMocks());

test('excludes the data directory from iCloud backups', async () => {
  const { fileStore } = await createFixture('ios');

  expect(device.mkdir).toHaveBeenCalledWith(fileStore.dataDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('replaces a file with content of several chunks', async () => {
  const { fileStore, path } = await createFixture('android');
  const bytes = randomBytes(2 * CHUNK_SIZE_BYTES + 1);

  await fileStore.writeBytes(path, bytes);

  expect(readFileSync(path).equals(bytes)).toBe(true);
});

test('reads a large file chunk by chunk', async () => {
  const { fileStore, path } = await createFixture('android');
  const bytes = randomBytes(2 * CHUNK_SIZE_BYTES);
  device.writeSandboxFile(path, bytes);

  expect(bytes.equals(await fileStore.readBytes(path))).toBe(true);
  expect(device.read).toHaveBeenCalledTimes(2);
});

describe.each(PLATFORM_NAMES)('a byte range on %s', platformName => {
  test.each([
    { offset: 1, length: 1, expected: 'b' },
    { offset: 1, length: 9, expected: 'bc' },
    { offset: 3, length: 9, expected: '' },
    { offset: 1, length: 0, expected: '' },
  ])('at $offset with length $length is "$expected"', async ({ expected, ...range }) => {
    const { fileStore, path } = await createFixture(platformName);

    expect(Buffer.from(await fileStore.readBytes(path, range)).toString()).toBe(expected);
  });
});

test('rejects a short read instead of padding it', async () => {
  const { fileStore, path } = await createFixture('android');
  device.read.mockResolvedValueOnce(btoa('a'));

  await expect(fileStore.readBytes(path)).rejects.toThrow('expected 3');
});

test('hashes a file with SHA-256', async () => {
  const { fileStore, path } = await createFixture('ios');

  expect(await fileStore.hashFile(path)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('lists a subdirectory with size 0', async () => {
  const { fileStore, path } = await createFixture('ios');
  const directory = `${fileStore.dataDirectory}/cases`;
  await fileStore.createDirectory(directory);

  expect(await fileStore.listDirectory(fileStore.dataDirectory)).toEqual([
    { name: '50% #1 é.txt', path, isDirectory: false, sizeBytes: 3 },
    { name: 'cases', path: directory, isDirectory: true, sizeBytes: 0 },
  ]);
});

test('reports the free space of internal storage', async () => {
  const { fileStore } = await createFixture('android');

  expect(await fileStore.getFreeBytes()).toBe((await device.getFSInfo()).freeSpace);
});

test('accepts the deletion of a missing path', async () => {
  const { fileStore, path } = await createFixture('ios');

  await expect(fileStore.deletePath(`${path}.missing`)).resolves.toBeUndefined();
});

test('rejects a deletion that Android failed silently', async () => {
  const { fileStore, path } = await createFixture('android');
  device.unlink.mockResolvedValueOnce();

  await expect(fileStore.deletePath(path)).rejects.toThrow('still exists');
});

describe('clearCaches', () => {
  test.each([
    ['ios', 'CachesDirectoryPath', 'temporary/report.pdf'],
    ['ios', 'TemporaryDirectoryPath', 'react-native-image-crop-picker/photo.jpg'],
    ['ios', 'TemporaryDirectoryPath', 'app.daybinder-Inbox/lease.pdf'],
    ['ios', 'DocumentDirectoryPath', 'Inbox/lease.pdf'],
    ['android', 'CachesDirectoryPath', 'thumbnails/frame'],
    ['android', 'ExternalCachesDirectoryPath', 'temp/photo.jpg'],
    ['android', 'ExternalDirectoryPath', 'Pictures/photo.jpg'],
  ] as const)('on %s deletes %s/%s', async (platformName, directoryName, fileName) => {
    const { fileStore } = await createFixture(platformName);
    const copyPath = device.writeSandboxFile(`${device[directoryName]}/${fileName}`);

    await fileStore.clearCaches();

    expect(existsSync(copyPath)).toBe(false);
  });

  test.each(PLATFORM_NAMES)('on %s keeps the data directory', async platformName => {
    const { fileStore, path } = await createFixture(platformName);

    await fileStore.clearCaches();

    expect(existsSync(path)).toBe(true);
  });

  test('leaves cacheDirectory ready for use', async () => {
    const { fileStore } = await createFixture('android');

    await fileStore.clearCaches();

    expect(await fileStore.listDirectory(fileStore.cacheDirectory)).toEqual([]);
  });

  test('deletes the other copies when one cannot be deleted', async () => {
    const { fileStore } = await createFixture('ios');
    const copyPath = device.writeSandboxFile(`${device.TemporaryDirectoryPath}report.pdf`);
    device.unlink.mockRejectedValueOnce(new Error('permission denied'));

    await expect(fileStore.clearCaches()).rejects.toThrow('permission denied');

    expect(existsSync(copyPath)).toBe(false);
  });

  test('keeps the cache database that iOS has open', async () => {
    const { fileStore } = await createFixture('ios');
    const path = device.writeSandboxFile(`${device.CachesDirectoryPath}/app.daybinder/Cache.db`);

    await fileStore.clearCaches();

    expect(existsSync(path)).toBe(true);
  });

  test('keeps the file that launched the app', async () => {
    const { fileStore } = await createFixture('ios');
    const path = device.writeSandboxFile(`${device.DocumentDirectoryPath}/Inbox/a lease.pdf`);
    setInitialUrl(toFileUrl(path));

    await fileStore.clearCaches();

    expect(existsSync(path)).toBe(true);
  });

  test('deletes the file that launched the app once it has been reported', async () => {
    const { fileStore, incomingFiles } = await createFixture('ios');
    const path = device.writeSandboxFile(`${device.DocumentDirectoryPath}/Inbox/lease.pdf`);
    setInitialUrl(toFileUrl(path));
    incomingFiles.subscribeToFiles(jest.fn());

    await fileStore.clearCaches();

    expect(existsSync(path)).toBe(false);
  });
});
