import { readFileSync, truncateSync, statSync } from 'node:fs';
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { toPickedFile } from '../../../test/fakes/fakePickers';
import { AppFixture, createAppFixture } from '../../../test/fixtures/appFixture';
import {
  dumpStoredData,
  listTemporaryFiles,
  restoreBackupFile,
  saveBackupFile,
  TEST_PASSPHRASE,
} from '../../../test/fixtures/backupFiles';
import { createFilledCaseFixture } from '../../../test/fixtures/backupRecords';
import { writeTestFile } from '../../../test/fixtures/testFiles';
import { ErrorCode } from '../../constants/errorMessages';
import { FREE_SPACE_MARGIN_BYTES } from '../files/assertFreeSpace';
import { decryptBackup } from './decryptBackup';
import { openPickedBackup } from './openPickedBackup';

const SALT_AND_CHECK = `${'a'.repeat(32)}-${'b'.repeat(16)}`;

async function writeZipFile(entryNames: string[]) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0, useWebWorkers: false });
  for (const entryName of entryNames) {
    await writer.add(entryName, new TextReader('content'));
  }
  return writeTestFile('file.zip', await writer.close());
}

async function expectRefusal(app: AppFixture, path: string, code: ErrorCode) {
  const dataBefore = await dumpStoredData(app);

  await expect(restoreBackupFile(app, path)).rejects.toMatchObject({ code });

  expect(await dumpStoredData(app)).toEqual(dataBefore);
  expect(listTemporaryFiles(app)).toEqual([]);
}

test.each([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7 not a backup'],
])('refuses %s', async (_description, content) => {
  await expectRefusal(await createAppFixture(), writeTestFile('file.zip', content), 'notABackup');
});

test('refuses an unrelated ZIP file', async () => {
  await expectRefusal(await createAppFixture(), await writeZipFile(['photo.jpg']), 'notABackup');
});

test('refuses a truncated backup', async () => {
  const app = await createFilledCaseFixture();
  const path = await saveBackupFile(app);
  truncateSync(path, Math.floor(statSync(path).size / 2));

  await expectRefusal(app, path, 'truncatedBackup');
});

test('refuses a newer format version', async () => {
  const path = await writeZipFile([`v2-${SALT_AND_CHECK}-a`]);

  await expectRefusal(await createAppFixture(), path, 'newerBackupFormat');
});

test.each(['../outside', 'a/../../outside', '..\\outside', '/outside', 'C:\\outside'])(
  'refuses the entry path %s',
  async entryName => {
    const path = await writeZipFile([`v1-${SALT_AND_CHECK}-a`, entryName]);

    await expectRefusal(await createAppFixture(), path, 'unsafeBackupPath');
  },
);

test('refuses to start without room for the copy as well as its entries', async () => {
  const app = await createFilledCaseFixture();
  const path = await saveBackupFile(app);
  app.fileStore.getFreeBytes = async () => FREE_SPACE_MARGIN_BYTES + 1.5 * statSync(path).size;

  await expectRefusal(app, path, 'notEnoughStorage');
});

describe('after the file is opened', () => {
  async function createOpenedFixture() {
    const app = await createFilledCaseFixture();
    const path = await saveBackupFile(app);
    return { app, path, encryptedBackup: await openPickedBackup(app, toPickedFile(path)) };
  }

  test('decrypts nothing with a wrong passphrase', async () => {
    const { app, encryptedBackup } = await createOpenedFixture();

    const result = decryptBackup(app, { encryptedBackup, passphrase: `${TEST_PASSPHRASE} ` });

    await expect(result).rejects.toMatchObject({ code: 'wrongPassphrase' });
    expect(listTemporaryFiles(app)).toEqual([encryptedBackup.archivePath]);
  });

  test('reports a disk that fills up as a lack of storage, not as damage', async () => {
    const { app, encryptedBackup } = await createOpenedFixture();
    app.archiver.extractArchive = async () => {
      app.fileStore.getFreeBytes = async () => 0;
      throw new Error('failed to write extracted file');
    };

    const result = decryptBackup(app, { encryptedBackup, passphrase: TEST_PASSPHRASE });

    await expect(result).rejects.toMatchObject({ code: 'notEnoughStorage' });
  });

  test("leaves the user's file as it was", async () => {
    const { app, path, encryptedBackup } = await createOpenedFixture();
    const bytes = readFileSync(encryptedBackup.archivePath);

    await decryptBackup(app, { encryptedBackup, passphrase: TEST_PASSPHRASE });

    expect(readFileSync(path).equals(bytes)).toBe(true);
  });
});
