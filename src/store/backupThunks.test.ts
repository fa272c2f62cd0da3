import { toPickedFile } from '../../test/fakes/fakePickers';
import { createCaseFixture } from '../../test/fixtures/appFixture';
import {
  listTemporaryFiles,
  saveBackupFile,
  TEST_PASSPHRASE,
  unpackBackupFile,
} from '../../test/fixtures/backupFiles';
import { openPickedBackup } from '../usecases/backup/openPickedBackup';
import { stopFlowJob } from './backupFlowThunks';
import { startBackup } from './backupThunks';
import { createStore } from './createStore';
import { startDecryption } from './restoreThunks';

test('a double tap makes one backup file', async () => {
  const app = await createCaseFixture();
  const { dispatch } = await createStore(app);

  await Promise.all([
    dispatch(startBackup(TEST_PASSPHRASE)),
    dispatch(startBackup(TEST_PASSPHRASE)),
  ]);

  expect(listTemporaryFiles(app)).toHaveLength(1);
});

test('a stopped job returns to its step without an error', async () => {
  const { dispatch, getState } = await createStore(await createCaseFixture());
  dispatch(startBackup(TEST_PASSPHRASE));

  await dispatch(stopFlowJob('backup'));

  expect(getState().backup.backup).toEqual({
    step: { name: 'start' },
    percent: null,
    errorCode: null,
  });
});

test('the state holds neither the passphrase nor the ZIP password', async () => {
  const app = await createCaseFixture();
  const path = await saveBackupFile(app);
  const { password } = await unpackBackupFile(app, path);
  const encryptedBackup = await openPickedBackup(app, toPickedFile(path));
  const { dispatch, getState } = await createStore(app);

  await dispatch(startBackup(TEST_PASSPHRASE));
  await dispatch(startDecryption(encryptedBackup, TEST_PASSPHRASE));

  expect(getState().backup.restore.step.name).toBe('review');
  expect(JSON.stringify(getState())).not.toMatch(new RegExp(`${TEST_PASSPHRASE}|${password}`));
});
