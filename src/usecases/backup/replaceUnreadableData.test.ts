import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAppFixture } from '../../../test/fixtures/appFixture';
import {
  dumpStoredData,
  listTemporaryFiles,
  reviewBackupFile,
  saveBackupFile,
} from '../../../test/fixtures/backupFiles';
import { addRecording, createFilledCaseFixture } from '../../../test/fixtures/backupRecords';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { DATABASE_FILE_NAME, openDatabase } from '../../database/openDatabase';
import { getRecording } from '../../repositories/recordingRepository';
import { AppServices } from '../../types/dependencies';
import { resolveDataPath, SET_ASIDE_DIRECTORY_URI } from '../../utils/paths';
import { deleteAllData } from '../settings/deleteAllData';
import { WIPE_MARKER_NAME } from '../settings/finishPendingWipe';
import { replaceUnreadableData } from './replaceUnreadableData';

/** A closed install with one recording that its backup lacks. */
async function createRecoveryFixture() {
  const app = await createFilledCaseFixture();
  const path = await saveBackupFile(app);
  const backedUpData = await dumpStoredData(app);
  const laterRecording = await addRecording(app, 'After the backup');
  const latestData = await dumpStoredData(app);
  await app.database.close();
  const review = await reviewBackupFile(app, path);
  return { app, review, backedUpData, latestData, laterRecording };
}

function getSetAsideDirectory({ fileStore }: AppServices) {
  const parentDirectory = resolveDataPath(fileStore, SET_ASIDE_DIRECTORY_URI);
  return join(parentDirectory, readdirSync(parentDirectory)[0]);
}

/** Returns a function that makes the key readable again. */
function rejectDatabaseKeyReads({ secretStore }: AppServices) {
  const { get } = secretStore;
  secretStore.get = name =>
    name === 'databaseKey' ? Promise.reject(new Error('keystore failure')) : get(name);
  return () => Object.assign(secretStore, { get });
}

test('replaces a corrupt database', async () => {
  const { app, review, backedUpData } = await createRecoveryFixture();
  writeFileSync(resolveDataPath(app.fileStore, DATABASE_FILE_NAME), 'corrupt'.repeat(1000));

  await replaceUnreadableData(app, review);

  expect(await dumpStoredData(await createAppFixture(app))).toEqual(backedUpData);
});

test('replaces a database whose key cannot be read', async () => {
  const { app, review, backedUpData } = await createRecoveryFixture();
  rejectDatabaseKeyReads(app);

  await replaceUnreadableData(app, review);

  expect(await dumpStoredData(await createAppFixture(app))).toEqual(backedUpData);
});

test('sets the old files aside', async () => {
  const { app, review, laterRecording } = await createRecoveryFixture();

  await replaceUnreadableData(app, review);

  const path = join(getSetAsideDirectory(app), laterRecording.fileUri);
  expect(readFileSync(path, 'utf8')).toBe('audio 2');
});

test('keeps the key of the old database when it was only temporarily unreadable', async () => {
  const { app, review, laterRecording } = await createRecoveryFixture();
  const allowKeyReads = rejectDatabaseKeyReads(app);
  await replaceUnreadableData(app, review);
  await createAppFixture(app);
  allowKeyReads();

  const oldDatabase = await openDatabase(app.databaseDriver, {
    directory: getSetAsideDirectory(app),
    encryptionKey: String(await app.secretStore.get('databaseKey')),
  });

  expect(await getRecording(oldDatabase, laterRecording.id)).toEqual(laterRecording);
});

test('puts the old data back when the new key cannot be stored', async () => {
  const { app, review, latestData } = await createRecoveryFixture();
  const allowKeyReads = rejectDatabaseKeyReads(app);
  app.secretStore.set = () => Promise.reject(new Error('keystore failure'));

  await expect(replaceUnreadableData(app, review)).rejects.toThrow('keystore failure');

  allowKeyReads();
  expect(await dumpStoredData(await createAppFixture(app))).toEqual(latestData);
});

test('refuses while a wipe is pending', async () => {
  const { app, review } = await createRecoveryFixture();
  writeFileSync(resolveDataPath(app.fileStore, WIPE_MARKER_NAME), '');

  await expect(replaceUnreadableData(app, review)).rejects.toMatchObject({ code: 'wipePending' });
});

test('"Delete all data" removes what was set aside', async () => {
  const { app, review } = await createRecoveryFixture();
  await replaceUnreadableData(app, review);

  await deleteAllData(await createAppFixture(app));

  expect(listFilesRecursively(app.fileStore.dataDirectory)).toEqual([]);
});

test('deletes extracted files after a kill, even when the next launch fails', async () => {
  const { app } = await createRecoveryFixture();
  rejectDatabaseKeyReads(app);

  await expect(createAppFixture(app)).rejects.toThrow('keystore failure');

  expect(listTemporaryFiles(app)).toEqual([]);
});
