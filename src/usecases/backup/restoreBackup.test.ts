import { buildEvent } from '../../../test/builders';
import { createAppFixture, restartApp } from '../../../test/fixtures/appFixture';
import {
  dumpStoredData,
  listTemporaryFiles,
  restoreBackupFile,
  reviewBackupFile,
  saveBackupFile,
} from '../../../test/fixtures/backupFiles';
import {
  addEvidence,
  addRecording,
  createFilledCaseFixture,
} from '../../../test/fixtures/backupRecords';
import { BACKUP_TABLES } from '../../repositories/backupTables';
import { deleteCaseRow, listCases } from '../../repositories/caseRepository';
import { insertEvent } from '../../repositories/eventRepository';
import { RECORD_ID_PATTERN } from '../../types/backupFormat';
import { deleteCase } from '../cases/deleteCase';
import { deleteRecording } from '../recordings/deleteRecording';
import { restoreBackup } from './restoreBackup';

const ID_PATTERN = new RegExp(RECORD_ID_PATTERN, 'g');

async function createReviewFixture() {
  const path = await saveBackupFile(await createFilledCaseFixture());
  const app = await createAppFixture();
  return { app, emptyData: await dumpStoredData(app), review: await reviewBackupFile(app, path) };
}

test('restores the rows of every table and their files', async () => {
  const source = await createFilledCaseFixture();
  const target = await createAppFixture();

  const { cases } = await restoreBackupFile(target, await saveBackupFile(source));

  expect(Object.keys(cases[0].rowCounts)).toEqual(BACKUP_TABLES.map(table => table.name));
  expect(await dumpStoredData(target)).toEqual(await dumpStoredData(source));
});

test('restores tables that span several batches and pages', async () => {
  const source = await createFilledCaseFixture();
  const lines = Array.from({ length: 4000 }, (_, index) => `25/12/2026, 09:00 - Alex: ${index}`);
  const chat = await addEvidence(source, {
    fileName: 'long.txt',
    content: lines.join('\n'),
    title: 'Long chat',
  });
  const messageLinks = lines
    .slice(0, 400)
    .map((_, messageIndex) => ({ evidenceId: chat.id, messageIndex }));
  await insertEvent(
    source.database,
    buildEvent({ caseId: source.caseId, evidenceIds: [chat.id], messageLinks }),
  );
  const target = await createAppFixture();
  const review = await reviewBackupFile(target, await saveBackupFile(source));

  await restoreBackup(target, review);

  expect(review.backup.manifest.pages.length).toBeGreaterThan(BACKUP_TABLES.length);
  expect(await dumpStoredData(target)).toEqual(await dumpStoredData(source));
});

test('does not reuse the number of an item that was deleted before the backup', async () => {
  const source = await createFilledCaseFixture();
  await deleteRecording(source, source.recording);
  const target = await createAppFixture();
  await restoreBackupFile(target, await saveBackupFile(source));

  const recording = await addRecording({ ...target, caseId: source.caseId }, 'Second note');

  expect(recording.number).toBe(2);
});

test('accepts a passphrase whose accents are composed differently', async () => {
  const passphrase = 'crème brûlée à midi';
  const path = await saveBackupFile(await createFilledCaseFixture(), passphrase.normalize('NFC'));

  const { cases } = await restoreBackupFile(
    await createAppFixture(),
    path,
    passphrase.normalize('NFD'),
  );

  expect(cases).toHaveLength(1);
});

test('leaves no temporary file', async () => {
  const { app, review } = await createReviewFixture();

  await restoreBackup(app, review);

  expect(listTemporaryFiles(app)).toEqual([]);
});

test('adds nothing of a skipped case', async () => {
  const { app, review, emptyData } = await createReviewFixture();

  await restoreBackup(app, { ...review, caseIds: [] });

  expect(await dumpStoredData(app)).toEqual(emptyData);
});

test('keeps the files in a case directory that no row names', async () => {
  const app = await createFilledCaseFixture();
  const path = await saveBackupFile(app);
  const { fileUri, sha256 } = await addRecording(app, 'After the backup');
  await deleteCaseRow(app.database, app.caseId);

  await restoreBackupFile(app, path);

  expect((await dumpStoredData(app)).fileHashes[fileUri]).toBe(sha256);
});

describe('keeping both', () => {
  async function createDuplicateFixture() {
    const app = await createFilledCaseFixture();
    const originalData = await dumpStoredData(app);
    await restoreBackupFile(app, await saveBackupFile(app));
    const [duplicate] = (await listCases(app.database)).filter(({ id }) => id !== app.caseId);
    return { app, originalData, duplicate };
  }

  test('marks the title of the second case', async () => {
    const { duplicate } = await createDuplicateFixture();

    expect(duplicate.title).toBe('Separation 2026 (restored)');
  });

  test('leaves the first case whole when the second is deleted', async () => {
    const { app, originalData, duplicate } = await createDuplicateFixture();

    await deleteCase(app, duplicate.id);

    expect(await dumpStoredData(app)).toEqual(originalData);
  });

  test('replaces every id in the rows, JSON and paths of the second case', async () => {
    const { app, originalData } = await createDuplicateFixture();
    const originalIds = new Set(JSON.stringify(originalData).match(ID_PATTERN));

    await deleteCase(app, app.caseId);

    const remainingIds = new Set(JSON.stringify(await dumpStoredData(app)).match(ID_PATTERN));
    expect(remainingIds.size).toBe(originalIds.size);
    expect([...remainingIds].filter(id => originalIds.has(id))).toEqual([]);
  });

  test('gives the second case its own copy of every file', async () => {
    const { app, originalData } = await createDuplicateFixture();

    await deleteCase(app, app.caseId);

    const { fileHashes } = await dumpStoredData(app);
    expect(Object.values(fileHashes).sort()).toEqual(Object.values(originalData.fileHashes).sort());
  });
});

test('rolls back rows and files when the last file cannot be moved', async () => {
  const { app, review, emptyData } = await createReviewFixture();
  const { movePath } = app.fileStore;
  app.fileStore.movePath = (source, destination) =>
    destination.endsWith('.pdf') ? Promise.reject(new Error('EIO')) : movePath(source, destination);

  await expect(restoreBackup(app, review)).rejects.toThrow('EIO');

  expect(await dumpStoredData(app)).toEqual(emptyData);
});

test('rolls back when it is stopped', async () => {
  const { app, review, emptyData } = await createReviewFixture();
  const controller = new AbortController();

  const result = restoreBackup(app, review, {
    signal: controller.signal,
    onProgress: fraction => fraction > 0.5 && controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  expect(await dumpStoredData(app)).toEqual(emptyData);
});

test('removes moved and extracted files at the launch after a kill', async () => {
  const { app, review, emptyData } = await createReviewFixture();
  const { movePath } = app.fileStore;
  await new Promise<void>(resolve => {
    app.fileStore.movePath = (source, destination) =>
      destination.endsWith('.pdf') ? new Promise(() => resolve()) : movePath(source, destination);
    // Without the statement queue, the connection can be closed inside the open transaction.
    const runTransaction: typeof app.database.runTransaction = async work => {
      await app.database.execute('BEGIN');
      return work(app.database);
    };
    restoreBackup({ ...app, database: { ...app.database, runTransaction } }, review);
  });

  const restartedApp = await restartApp(app);

  expect(await dumpStoredData(restartedApp)).toEqual(emptyData);
  expect(listTemporaryFiles(app)).toEqual([]);
});
