import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { buildCase } from '../../../test/builders';
import { createAppFixture, restartApp } from '../../../test/fixtures/appFixture';
import { createLockFixture, listSecretValues } from '../../../test/fixtures/lockFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { insertCase, listCases } from '../../repositories/caseRepository';
import { openAppDatabase } from './openAppDatabase';

test('writes no plain text to the database files', async () => {
  const marker = 'zebramarker';
  const { database, fileStore } = await createAppFixture();
  const listFiles = () => listFilesRecursively(fileStore.dataDirectory);
  const listFilesWithMarker = () => listFiles().filter(path => readFileSync(path).includes(marker));

  await insertCase(database, buildCase({ title: marker, notes: marker }));

  expect(listFiles().map(path => basename(path))).toContain('daybinder.sqlite-wal');
  expect(listFilesWithMarker()).toEqual([]);
  await database.close();
  expect(listFilesWithMarker()).toEqual([]);
});

test('discards the secrets of a previous installation', async () => {
  const app = await createLockFixture();
  const previousValues = await listSecretValues(app);
  await app.database.close();
  await app.fileStore.deletePath(app.fileStore.dataDirectory);

  await createAppFixture(app);

  const [databaseKey, ...otherValues] = await listSecretValues(app);
  expect(previousValues).not.toContain(databaseKey);
  expect(otherValues).toEqual([]);
});

test.each([
  { problem: 'unreadable', getSecret: () => Promise.reject(new Error('databaseKey is locked')) },
  { problem: 'missing', getSecret: () => Promise.resolve(null) },
])('keeps the data while the key is $problem', async ({ getSecret }) => {
  const app = await createLockFixture();
  const secretStore = { ...app.secretStore, get: getSecret };

  await expect(openAppDatabase({ ...app, secretStore })).rejects.toThrow('databaseKey');

  const { database } = await restartApp(app);
  expect(await listCases(database)).toHaveLength(1);
});
