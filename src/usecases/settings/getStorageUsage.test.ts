import { dirname } from 'node:path';
import { AppFixture, createAppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import { getStorageUsage } from './getStorageUsage';

async function writeFile({ fileStore }: AppFixture, path: string, sizeBytes: number) {
  await fileStore.createDirectory(dirname(path));
  await fileStore.writeBytes(path, new Uint8Array(sizeBytes));
}

test('is 0 on a fresh install', async () => {
  const usage = await getStorageUsage(await createAppFixture());

  expect(usage).toEqual({ evidence: 0, recordings: 0, reports: 0, other: 0 });
});

test('sums the files of all cases by kind', async () => {
  const app = await createAppFixture();
  const casesDirectory = `${app.fileStore.dataDirectory}/cases`;
  await writeFile(app, `${casesDirectory}/a/evidence/1/original.jpg`, 1000);
  await writeFile(app, `${casesDirectory}/b/evidence/2/thumbnail.jpg`, 200);
  await writeFile(app, `${casesDirectory}/a/recordings/3/audio.aac`, 30);
  await writeFile(app, `${casesDirectory}/a/reports/4/report.pdf`, 4);

  expect(await getStorageUsage(app)).toEqual({
    evidence: 1200,
    recordings: 30,
    reports: 4,
    other: 0,
  });
});

test('counts temporary copies and set-aside data as other', async () => {
  const app = await createAppFixture();
  await writeFile(app, `${app.fileStore.cacheDirectory}/share/Report.pdf`, 500);
  await writeFile(app, `${app.fileStore.dataDirectory}/set-aside/1/cases/a/evidence/1/a.jpg`, 70);

  expect(await getStorageUsage(app)).toMatchObject({ evidence: 0, other: 570 });
});

test('counts the database once it holds a case', async () => {
  const usage = await getStorageUsage(await createCaseFixture());

  expect(usage.other).toBeGreaterThan(0);
});
