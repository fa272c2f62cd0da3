import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import { listTemporaryFiles } from '../../../test/fixtures/backupFiles';
import {
  addEvidence,
  addReport,
  createFilledCaseFixture,
} from '../../../test/fixtures/backupRecords';
import { createTestDirectory } from '../../../test/fixtures/testFiles';
import { resolveDataPath } from '../../utils/paths';
import { FREE_SPACE_MARGIN_BYTES } from '../files/assertFreeSpace';
import { deleteRecording } from '../recordings/deleteRecording';
import { createOriginalsArchive, OriginalsRequest } from './createOriginalsArchive';

const UNUSUAL_TITLES = [
  '../../etc/passwd',
  'a\\b: "c" <d> | e? *',
  'line one\nline two\r',
  'Crème brûlée 👩‍👧 離婚 מכתב',
  'CON',
  'trailing dots... ',
  '😀'.repeat(200),
];

async function extractOriginals(app: AppFixture, request: OriginalsRequest) {
  const { archive, problems } = await createOriginalsArchive(app, request);
  const directory = createTestDirectory();
  await app.archiver.extractArchive({
    archivePath: archive.path,
    password: request.password,
    outputDirectory: directory,
  });
  return { archive, problems, directory, fileNames: readdirSync(directory) };
}

async function extractUnusualTitles() {
  const app = await createCaseFixture();
  const evidence = [];
  for (const title of UNUSUAL_TITLES) {
    evidence.push(await addEvidence(app, { fileName: 'note.txt', content: title, title }));
  }
  const report = await addReport(app, { evidence, recordings: [] });
  return extractOriginals(app, { reportId: report.id });
}

test('holds the PDF and the listed files, named by number and title', async () => {
  const app = await createFilledCaseFixture();
  await addEvidence(app, { fileName: 'later.txt', content: 'Later', title: 'Not in the report' });

  const { fileNames } = await extractOriginals(app, { reportId: app.report.id });

  expect(fileNames).toEqual([
    'E-1 Kitchen ceiling.jpg',
    'E-2 Bank note.txt',
    'E-3 Chat.txt',
    'R-1 Voice note.aac',
    'Report 2027-01-09.pdf',
    'SHA256SUMS',
  ]);
});

test('leaves an original untouched', async () => {
  const app = await createFilledCaseFixture();

  const { directory } = await extractOriginals(app, { reportId: app.report.id });

  expect(await app.fileStore.hashFile(join(directory, 'E-1 Kitchen ceiling.jpg'))).toBe(
    app.photo.sha256,
  );
});

test('writes a SHA256SUMS that sha256sum accepts for unusual titles', async () => {
  const { directory } = await extractUnusualTitles();

  const output = execFileSync('sha256sum', ['--strict', '-c', 'SHA256SUMS'], { cwd: directory });

  expect(output.toString().match(/: OK$/gm)).toHaveLength(UNUSUAL_TITLES.length + 1);
});

test('uses no character that Windows or macOS forbids in a name', async () => {
  const { fileNames } = await extractUnusualTitles();

  expect(fileNames.filter(name => /[<>:"/\\|?*\r\n]|[. ]$/.test(name))).toEqual([]);
});

test('encrypts the files with the password', async () => {
  const app = await createFilledCaseFixture();

  const { archive, directory } = await extractOriginals(app, {
    reportId: app.report.id,
    password: 'for my lawyer only',
  });

  expect(readFileSync(archive.path, 'latin1')).not.toContain('mortgage');
  expect(readFileSync(join(directory, 'E-2 Bank note.txt'), 'utf8')).toContain('mortgage');
});

test('names an item that was deleted since the report', async () => {
  const app = await createFilledCaseFixture();
  await deleteRecording(app, app.recording);

  const { problems } = await createOriginalsArchive(app, { reportId: app.report.id });

  expect(problems).toEqual([{ kind: 'deleted', label: 'R-1 Voice note' }]);
});

test('names an item whose file is missing', async () => {
  const app = await createFilledCaseFixture();
  rmSync(resolveDataPath(app.fileStore, app.note.fileUri));

  const { problems } = await createOriginalsArchive(app, { reportId: app.report.id });

  expect(problems).toEqual([{ kind: 'missing', label: 'E-2 Bank note' }]);
});

test('names an item whose file no longer has its import hash', async () => {
  const app = await createFilledCaseFixture();
  writeFileSync(resolveDataPath(app.fileStore, app.note.fileUri), 'Other text');

  const { problems } = await createOriginalsArchive(app, { reportId: app.report.id });

  expect(problems).toEqual([{ kind: 'changed', label: 'E-2 Bank note' }]);
});

test('leaves no staged copy', async () => {
  const app = await createFilledCaseFixture();

  const { archive } = await createOriginalsArchive(app, { reportId: app.report.id });

  expect(listTemporaryFiles(app)).toEqual([archive.path]);
});

test('refuses to start without enough storage', async () => {
  const app = await createFilledCaseFixture();
  app.fileStore.getFreeBytes = async () => FREE_SPACE_MARGIN_BYTES + app.photo.sizeBytes;

  await expect(createOriginalsArchive(app, { reportId: app.report.id })).rejects.toMatchObject({
    code: 'notEnoughStorage',
  });
});
