import { dirname } from 'node:path';
import { restartApp } from '../../../test/fixtures/appFixture';
import { createBiometricFixture, listSecretValues } from '../../../test/fixtures/lockFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { listCases } from '../../repositories/caseRepository';
import { deleteAllData } from './deleteAllData';

async function createWipeFixture() {
  const app = await createBiometricFixture();
  const { cacheDirectory, dataDirectory } = app.fileStore;
  const filePaths = [
    `${dataDirectory}/cases/${app.caseId}/evidence/1/original.pdf`,
    `${dataDirectory}/set-aside/1/daybinder.sqlite`,
    `${cacheDirectory}/share/Report.pdf`,
  ];
  for (const path of filePaths) {
    await app.fileStore.createDirectory(dirname(path));
    await app.fileStore.writeBytes(path, new Uint8Array(10));
  }
  const listFiles = () => [dataDirectory, cacheDirectory].flatMap(listFilesRecursively);
  return { ...app, filePaths, listFiles };
}

afterEach(() => jest.restoreAllMocks());

test('removes every file', async () => {
  const app = await createWipeFixture();

  await deleteAllData(app);

  expect(app.listFiles()).toEqual([]);
});

test('removes every secret and the biometric credential', async () => {
  const app = await createWipeFixture();

  await deleteAllData(app);

  expect(await listSecretValues(app)).toEqual([]);
  expect(app.biometrics.hasCredential).toBe(false);
});

test('removes a file that a job writes while it aborts', async () => {
  const app = await createWipeFixture();
  const job = app.jobRunner.runJob('import', async signal => {
    await new Promise(resolve => signal.addEventListener('abort', () => setTimeout(resolve, 50)));
    await app.fileStore.writeBytes(`${app.fileStore.dataDirectory}/late.jpg`, new Uint8Array(1));
  });

  await deleteAllData(app);
  await job;

  expect(app.listFiles()).toEqual([]);
});

test.each(['listDirectory', 'deletePath', 'clearCaches'] as const)(
  'finishes at the next launch after a failure in %s',
  async methodName => {
    const app = await createWipeFixture();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(app.fileStore, methodName).mockRejectedValueOnce(new Error('I/O error'));

    await deleteAllData(app);
    const { database } = await restartApp(app);

    expect(await listCases(database)).toEqual([]);
    expect(app.listFiles().filter(path => app.filePaths.includes(path))).toEqual([]);
  },
);

test('deletes nothing when the wipe cannot be recorded', async () => {
  const app = await createWipeFixture();
  jest.spyOn(app.fileStore, 'writeBytes').mockRejectedValueOnce(new Error('I/O error'));

  await expect(deleteAllData(app)).rejects.toMatchObject({ code: 'wipeNotStarted' });

  const { database } = await restartApp(app);
  expect(await listCases(database)).toHaveLength(1);
});
