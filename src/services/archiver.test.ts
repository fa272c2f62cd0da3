import * as library from '../../test/mocks/zipArchive';
import { yieldToEventLoop } from '../utils/async';
import { createArchiver } from './archiver';

jest.mock('react-native-zip-archive', () => require('../../test/mocks/zipArchive'));

const CREATION = { sourceDirectory: '/staging', archivePath: '/a.zip' };
const EXTRACTION = { archivePath: '/a.zip', outputDirectory: '/output' };

async function finishOperation(result: Promise<void>) {
  await yieldToEventLoop();
  library.finishOperation();
  await result;
}

async function startAndAbortOperation() {
  const controller = new AbortController();
  const onRejected = jest.fn();
  const result = createArchiver()
    .createArchive({ ...CREATION, signal: controller.signal })
    .catch(onRejected);
  await yieldToEventLoop();
  controller.abort();
  await yieldToEventLoop();
  return { result, onRejected };
}

beforeEach(() => jest.clearAllMocks());

test('encrypts with AES-256 instead of the default ZipCrypto', async () => {
  await finishOperation(createArchiver().createArchive({ ...CREATION, password: 'pw' }));

  expect(library.zipWithPassword).toHaveBeenCalledWith(['/staging'], '/a.zip', 'pw', 'AES-256', 0);
});

test('reports progress only while its operation runs', async () => {
  const onProgress = jest.fn();
  const result = createArchiver().createArchive({ ...CREATION, onProgress });
  await yieldToEventLoop();

  library.emitProgress(0.5);
  await finishOperation(result);
  library.emitProgress(0.9);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('cancels the native operation and rejects with code aborted', async () => {
  const { result, onRejected } = await startAndAbortOperation();

  await finishOperation(result);

  expect(library.cancel).toHaveBeenCalledTimes(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'aborted' }));
});

test('does not reject while an aborted operation is still writing', async () => {
  const { onRejected } = await startAndAbortOperation();

  expect(onRejected).not.toHaveBeenCalled();
});

test('does not start with an aborted signal', async () => {
  const result = createArchiver().createArchive({ ...CREATION, signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  expect(library.zip).not.toHaveBeenCalled();
});

test('runs one operation at a time', async () => {
  const archiver = createArchiver();

  archiver.createArchive(CREATION);
  archiver.createArchive(CREATION);
  await yieldToEventLoop();

  expect(library.zip).toHaveBeenCalledTimes(1);
});

test('lists entries with their stored name and uncompressed size', async () => {
  library.listContents.mockResolvedValue([
    { path: 'E-1 Müller 家.pdf', size: 9, compressedSize: 4, isDirectory: false },
  ]);

  expect(await createArchiver().listEntries('/a.zip')).toEqual([
    { name: 'E-1 Müller 家.pdf', sizeBytes: 9, isDirectory: false },
  ]);
});

test('extracts selected entries with a password', async () => {
  const options = { ...EXTRACTION, password: 'pw', entryNames: ['manifest'] };

  await finishOperation(createArchiver().extractArchive(options));

  expect(library.unzipWithPassword).toHaveBeenCalledWith('/a.zip', '/output', 'pw', {
    entries: ['manifest'],
  });
});

test('extracts nothing for an empty selection', async () => {
  await createArchiver().extractArchive({ ...EXTRACTION, entryNames: [] });

  expect(library.unzip).not.toHaveBeenCalled();
});
