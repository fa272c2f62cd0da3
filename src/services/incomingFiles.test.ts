import { buildAndroidShareUrl, emitUrl, setInitialUrl } from '../../test/mocks/linking';
import { setPlatform } from '../../test/mocks/platform';
import { yieldToEventLoop } from '../utils/async';
import { createIncomingFiles, IncomingFiles } from './incomingFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/mocks/fileSystem'));
jest.mock('../utils/logger');

const FILE = { uri: 'content://media/1', fileName: 'lease.pdf', sizeBytes: 7 };

/** Subscribes until the queue is idle and returns the files that arrived. */
async function collectFiles(incomingFiles: IncomingFiles) {
  const listener = jest.fn();
  const unsubscribe = incomingFiles.subscribeToFiles(listener);
  await yieldToEventLoop();
  unsubscribe();
  return listener.mock.calls.flat(2);
}

beforeEach(() => setPlatform('android'));

test('reports the file that launched the app to the first subscriber only', async () => {
  setInitialUrl(buildAndroidShareUrl([FILE]));
  const incomingFiles = createIncomingFiles();

  expect(await collectFiles(incomingFiles)).toEqual([FILE]);
  expect(await collectFiles(incomingFiles)).toEqual([]);
});

test('reports a file that arrives while subscribed', async () => {
  const files = collectFiles(createIncomingFiles());

  emitUrl(buildAndroidShareUrl([FILE]));

  expect(await files).toEqual([FILE]);
});

test('holds a file that arrives while nothing is subscribed', async () => {
  const incomingFiles = createIncomingFiles();

  emitUrl(buildAndroidShareUrl([FILE]));
  await yieldToEventLoop();

  expect(await collectFiles(incomingFiles)).toEqual([FILE]);
});

test('reports a share once when its URL also becomes the initial URL', async () => {
  const incomingFiles = createIncomingFiles();
  const url = buildAndroidShareUrl([FILE]);

  setInitialUrl(url);
  emitUrl(url);

  expect(await collectFiles(incomingFiles)).toEqual([FILE]);
});

test('reports the file of a new activity in a running process', async () => {
  const incomingFiles = createIncomingFiles();
  await collectFiles(incomingFiles);

  setInitialUrl(buildAndroidShareUrl([FILE]));

  expect(await collectFiles(incomingFiles)).toEqual([FILE]);
});

test('keeps receiving after a malformed URL', async () => {
  const incomingFiles = createIncomingFiles();

  emitUrl('daybinder-files:%7B%#1');
  emitUrl(buildAndroidShareUrl([FILE]));

  expect(await collectFiles(incomingFiles)).toEqual([FILE]);
});
