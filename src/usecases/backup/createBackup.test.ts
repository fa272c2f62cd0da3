import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { buildEvent } from '../../../test/builders';
import { createAppFixture, restartApp } from '../../../test/fixtures/appFixture';
import {
  corruptEntry,
  listTemporaryFiles,
  restoreBackupFile,
  saveBackupFile,
  TEST_PASSPHRASE,
  unpackBackupFile,
} from '../../../test/fixtures/backupFiles';
import { addEvidence, createFilledCaseFixture } from '../../../test/fixtures/backupRecords';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { estimateBackupBytes } from '../../repositories/backupRepository';
import { insertEvent } from '../../repositories/eventRepository';
import { updateReport } from '../../repositories/reportRepository';
import { SECRET_NAMES } from '../../types/services/storage';
import { resolveDataPath } from '../../utils/paths';
import { FREE_SPACE_MARGIN_BYTES } from '../files/assertFreeSpace';
import { setPin } from '../lock/setPin';
import { createBackup } from './createBackup';

test('names the file by its date only', async () => {
  const { archive } = await createBackup(await createFilledCaseFixture(), TEST_PASSPHRASE);

  expect(archive.fileName).toBe('Archive 2027-01-09.zip');
});

test('gives every entry an opaque name', async () => {
  const app = await createFilledCaseFixture();

  const entries = await app.archiver.listEntries(await saveBackupFile(app));

  expect(entries.map(({ name }) => name).filter(name => !/^\d{6}$/.test(name))).toEqual([
    expect.stringMatching(/^v1-[\da-f]{32}-[\da-f]{16}-a$/),
    expect.stringMatching(/^v1-[\da-f]{32}-[\da-f]{16}-b$/),
  ]);
});

test('holds no readable text', async () => {
  const path = await saveBackupFile(await createFilledCaseFixture());

  expect(readFileSync(path, 'latin1')).not.toMatch(/Separation|mortgage|Kitchen|cases\//);
});

test('derives a different ZIP password for each backup', async () => {
  const app = await createFilledCaseFixture();

  const first = await unpackBackupFile(app, await saveBackupFile(app));
  const second = await unpackBackupFile(app, await saveBackupFile(app));

  expect(first.password).not.toBe(second.password);
});

test('holds neither the PIN verifier nor the database key', async () => {
  const app = await createFilledCaseFixture();
  await setPin(app, '48151623');
  const secrets = await Promise.all(SECRET_NAMES.map(app.secretStore.get));
  const secretValues = secrets.join().match(/[\da-f]{32,}/g) ?? [];

  const { directory } = await unpackBackupFile(app, await saveBackupFile(app));

  const text = listFilesRecursively(directory)
    .map(path => readFileSync(path, 'latin1'))
    .join();
  expect(secretValues.length).toBeGreaterThan(1);
  expect(['48151623', ...secretValues].filter(value => text.includes(value))).toEqual([]);
});

test('leaves only the encrypted file in the cache', async () => {
  const app = await createFilledCaseFixture();

  const { archive } = await createBackup(app, TEST_PASSPHRASE);

  expect(listTemporaryFiles(app)).toEqual([archive.path]);
});

test('deletes the staged copies at the launch after a kill', async () => {
  const app = await createFilledCaseFixture();
  await new Promise<void>(resolve => {
    app.archiver.createArchive = () => new Promise(() => resolve());
    createBackup(app, TEST_PASSPHRASE);
  });
  expect(listTemporaryFiles(app)).not.toEqual([]);

  await restartApp(app);

  expect(listTemporaryFiles(app)).toEqual([]);
});

test('reports progress that only grows and ends at 1', async () => {
  const percents: number[] = [];

  await createBackup(await createFilledCaseFixture(), TEST_PASSPHRASE, {
    onProgress: fraction => percents.push(Math.round(fraction * 100)),
  });

  expect(percents).toEqual([...percents].sort((first, second) => first - second));
  expect(percents.at(-1)).toBe(100);
});

test.each([0.1, 0.4, 0.7])('leaves no file when it is stopped at %d', async stopFraction => {
  const app = await createFilledCaseFixture();
  const controller = new AbortController();

  const result = createBackup(app, TEST_PASSPHRASE, {
    signal: controller.signal,
    onProgress: fraction => fraction > stopFraction && controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  expect(listTemporaryFiles(app)).toEqual([]);
});

test('refuses to start without room for the staged copies as well as the file', async () => {
  const app = await createFilledCaseFixture();
  const backupBytes = await estimateBackupBytes(app.database);
  app.fileStore.getFreeBytes = async () => FREE_SPACE_MARGIN_BYTES + 1.5 * backupBytes;

  await expect(createBackup(app, TEST_PASSPHRASE)).rejects.toMatchObject({
    code: 'notEnoughStorage',
  });
});

test('deletes a file that fails its check', async () => {
  const app = await createFilledCaseFixture();
  const { createArchive } = app.archiver;
  app.archiver.createArchive = async options => {
    await createArchive(options);
    corruptEntry(options.archivePath, '000003');
  };

  const result = createBackup(app, TEST_PASSPHRASE);

  await expect(result).rejects.toMatchObject({ code: 'backupCheckFailed' });
  expect(listTemporaryFiles(app)).toEqual([]);
});

test('fails when a readable file cannot be copied', async () => {
  const app = await createFilledCaseFixture();
  const { copyFile } = app.fileStore;
  app.fileStore.copyFile = (source, destination) =>
    source.endsWith(app.note.fileUri)
      ? Promise.reject(new Error('EIO'))
      : copyFile(source, destination);

  await expect(createBackup(app, TEST_PASSPHRASE)).rejects.toThrow('EIO');
});

test('names an item whose file is missing and holds the rest', async () => {
  const app = await createFilledCaseFixture();
  rmSync(resolveDataPath(app.fileStore, app.note.fileUri));

  const { contents } = await createBackup(app, TEST_PASSPHRASE);

  expect(contents.problems).toMatchObject([{ kind: 'missing', label: 'E-2 Bank note' }]);
  expect(contents.cases[0].rowCounts.evidence).toBe(2);
});

test('names and includes an item whose file has changed', async () => {
  const app = await createFilledCaseFixture();
  writeFileSync(resolveDataPath(app.fileStore, app.recording.fileUri), 'other audio');

  const { contents } = await createBackup(app, TEST_PASSPHRASE);

  expect(contents.problems).toMatchObject([{ kind: 'changed', label: 'R-1 Voice note' }]);
  expect(contents.cases[0].rowCounts.recordings).toBe(1);
});

test('leaves out a report that is still being generated', async () => {
  const app = await createFilledCaseFixture();
  await updateReport(app.database, app.report.id, { status: 'generating', volumes: [] });

  const { contents } = await createBackup(app, TEST_PASSPHRASE);

  expect(contents.cases[0].rowCounts.reports).toBeUndefined();
});

test('holds none of the changes that start during the snapshot', async () => {
  const app = await createFilledCaseFixture();
  let changes: Promise<unknown> | undefined;
  const startChanges = () =>
    Promise.all([
      insertEvent(app.database, buildEvent({ caseId: app.caseId })),
      addEvidence(app, { fileName: 'late.txt', content: 'Late', title: 'Late' }),
    ]);

  const { archive } = await createBackup(app, TEST_PASSPHRASE, {
    onProgress: () => (changes ??= startChanges()),
  });
  await changes;

  expect(await restoreBackupFile(await createAppFixture(), archive.path)).toMatchObject({
    cases: [{ rowCounts: { evidence: 3, evidence_passages: 1, events: 1 } }],
    problems: [],
  });
});
