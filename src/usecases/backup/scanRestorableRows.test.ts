import { createAppFixture } from '../../../test/fixtures/appFixture';
import {
  corruptEntry,
  corruptFileEntry,
  dumpStoredData,
  editBackupRows,
  restoreBackupFile,
  saveBackupFile,
  unpackBackupFile,
} from '../../../test/fixtures/backupFiles';
import { createFilledCaseFixture } from '../../../test/fixtures/backupRecords';
import { getCaseCounts } from '../../repositories/caseRepository';
import { getEvent } from '../../repositories/eventRepository';

async function createBackupFixture() {
  const source = await createFilledCaseFixture();
  const archivePath = await saveBackupFile(source);
  return { source, archivePath, target: await createAppFixture() };
}

describe('a damaged original', () => {
  async function restoreWithDamagedPhoto() {
    const { source, target, archivePath } = await createBackupFixture();
    await corruptFileEntry(source, archivePath, source.photo.fileUri);
    return { source, target, contents: await restoreBackupFile(target, archivePath) };
  }

  test('is named', async () => {
    const { source, contents } = await restoreWithDamagedPhoto();

    expect(contents.problems).toEqual([
      { kind: 'damaged', label: 'E-1 Kitchen ceiling', caseId: source.caseId },
    ]);
  });

  test('does not block the files after it', async () => {
    const { source, target } = await restoreWithDamagedPhoto();

    const expectedHashes = Object.entries((await dumpStoredData(source)).fileHashes).filter(
      ([fileUri]) => !fileUri.includes(source.photo.id),
    );
    expect((await dumpStoredData(target)).fileHashes).toEqual(Object.fromEntries(expectedHashes));
  });

  test('leaves its event with the other links', async () => {
    const { source, target } = await restoreWithDamagedPhoto();

    expect(await getEvent(target.database, source.event.id)).toEqual({
      ...source.event,
      evidenceIds: [source.chat.id],
    });
  });
});

test('drops the citations of a damaged chat', async () => {
  const { source, target, archivePath } = await createBackupFixture();
  await corruptFileEntry(source, archivePath, source.chat.fileUri);

  await restoreBackupFile(target, archivePath);

  expect((await getEvent(target.database, source.event.id)).messageLinks).toEqual([]);
});

test('rebuilds a damaged thumbnail from its original', async () => {
  const { source, target, archivePath } = await createBackupFixture();
  await corruptFileEntry(source, archivePath, source.photo.thumbnailUri);

  await restoreBackupFile(target, archivePath);

  expect(await dumpStoredData(target)).toEqual(await dumpStoredData(source));
});

test('loses nothing when one copy of the manifest and of every page is damaged', async () => {
  const { source, target, archivePath } = await createBackupFixture();
  const { manifest, manifestNames } = await unpackBackupFile(source, archivePath);
  corruptEntry(archivePath, manifestNames[0]);
  manifest.pages.forEach(page => corruptEntry(archivePath, page.entryNames[0]));

  await restoreBackupFile(target, archivePath);

  expect(await dumpStoredData(target)).toEqual(await dumpStoredData(source));
});

test('counts the rows of a page whose two copies are damaged', async () => {
  const { source, target, archivePath } = await createBackupFixture();
  const { manifest } = await unpackBackupFile(source, archivePath);
  const [page] = manifest.pages.filter(({ table }) => table === 'evidence');
  page.entryNames.forEach(entryName => corruptEntry(archivePath, entryName));

  const { problems } = await restoreBackupFile(target, archivePath);

  expect(problems).toEqual([{ kind: 'damaged', label: '3 evidence items' }]);
});

test('reports two damaged manifests as damage, not as a wrong passphrase', async () => {
  const { source, target, archivePath } = await createBackupFixture();
  const { manifestNames } = await unpackBackupFile(source, archivePath);
  manifestNames.forEach(entryName => corruptEntry(archivePath, entryName));

  await expect(restoreBackupFile(target, archivePath)).rejects.toMatchObject({
    code: 'damagedBackup',
  });
});

test.each([
  ['a path in the data directory', () => ({ fileUri: 'wipe-pending' })],
  ['a path that leaves its directory', (fileUri: string) => ({ fileUri: `${fileUri}/../../x` })],
  ['an id that is a path', () => ({ id: '../x' })],
  ['an impossible date', () => ({ recordedDate: '2026-13-45' })],
])('leaves out a row with %s', async (_description, buildChanges) => {
  const { source, target, archivePath } = await createBackupFixture();
  await editBackupRows(source, { archivePath, tableName: 'recordings' }, row => ({
    ...row,
    ...buildChanges(source.recording.fileUri),
  }));

  const { problems } = await restoreBackupFile(target, archivePath);

  expect(problems).toMatchObject([{ kind: 'damaged' }]);
  expect(await getCaseCounts(target.database, source.caseId)).toMatchObject({
    recordingCount: 0,
    evidenceCount: 3,
  });
});

test('adds no row to a case that is on the phone but not in the backup', async () => {
  const { source, archivePath } = await createBackupFixture();
  const target = await createFilledCaseFixture();
  await editBackupRows(source, { archivePath, tableName: 'log_entries' }, row => ({
    ...row,
    caseId: target.caseId,
  }));

  await restoreBackupFile(target, archivePath);

  expect((await getCaseCounts(target.database, target.caseId)).logEntryCount).toBe(1);
});
