import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { writeTestFile } from '../../test/fixtures/testFiles';
import { providerContents } from '../../test/mocks/documentPicker';
import * as device from '../../test/mocks/fileSystem';
import { copyPickedFile, releasePickedFile } from './pickedFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/mocks/fileSystem'));
jest.mock('@react-native-documents/picker', () => require('../../test/mocks/documentPicker'));

const CONTENT_URI = 'content://files/pdf%3A1';
const buildFile = (uri: string) => ({ uri, fileName: null, sizeBytes: null });
const getDestinationPath = () => `${device.DocumentDirectoryPath}/original`;
const writePhoto = () => device.writeSandboxFile(`${device.ExternalDirectoryPath}/Pictures/1.jpg`);

beforeEach(() => device.createSandbox('android'));

test('copies a content URI and leaves nothing in the cache', async () => {
  providerContents.set(CONTENT_URI, 'lease');

  await copyPickedFile(buildFile(CONTENT_URI), getDestinationPath());

  expect(readFileSync(getDestinationPath(), 'utf8')).toBe('lease');
  expect(readdirSync(device.CachesDirectoryPath)).toEqual([]);
});

test('deletes the partial file of a failed copy', async () => {
  providerContents.set(CONTENT_URI, new Error('read failed'));

  await expect(copyPickedFile(buildFile(CONTENT_URI), getDestinationPath())).rejects.toThrow();

  expect(readdirSync(device.CachesDirectoryPath)).toEqual([]);
});

test('reports a full disk as notEnoughStorage', async () => {
  providerContents.set(CONTENT_URI, new Error('write failed: ENOSPC'));

  await expect(copyPickedFile(buildFile(CONTENT_URI), getDestinationPath())).rejects.toMatchObject({
    code: 'notEnoughStorage',
  });
});

test('keeps a camera photo after copying it', async () => {
  const photoPath = writePhoto();

  await copyPickedFile(buildFile(photoPath), getDestinationPath());

  expect(readFileSync(getDestinationPath())).toEqual(readFileSync(photoPath));
});

test('release deletes a camera photo', async () => {
  const photoPath = writePhoto();

  await releasePickedFile(buildFile(photoPath));

  expect(existsSync(photoPath)).toBe(false);
});

test('release keeps a file outside the temporary directories', async () => {
  const originalPath = writeTestFile('lease.pdf', 'lease');

  await releasePickedFile(buildFile(originalPath));

  expect(existsSync(originalPath)).toBe(true);
});
