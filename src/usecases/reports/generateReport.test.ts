import { createCaseFixture, restartApp } from '../../../test/fixtures/appFixture';
import { EvidenceFixture, listCaseFiles } from '../../../test/fixtures/evidenceFixture';
import { addEvent, createTestReport, stubPrinter } from '../../../test/fixtures/reportFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { listReports } from '../../repositories/reportRepository';
import { deleteCase } from '../cases/deleteCase';
import { deleteReport } from './deleteReport';
import { generateReport } from './generateReport';

async function createReportFixture() {
  const app = await createCaseFixture();
  await addEvent(app);
  return { ...app, printHtml: stubPrinter(app), reportId: await createTestReport(app) };
}

async function getStoredState(app: EvidenceFixture) {
  return {
    statuses: (await listReports(app.database, app.caseId)).map(report => report.status),
    files: [...listCaseFiles(app), ...listFilesRecursively(app.fileStore.cacheDirectory)],
  };
}

/** Runs `task` when the finished volume has been moved but the row does not name it yet. */
function interceptVolumeMove({ fileStore }: EvidenceFixture, task: () => Promise<unknown>) {
  const { movePath } = fileStore;
  jest.spyOn(fileStore, 'movePath').mockImplementation(async (sourcePath, destinationPath) => {
    await movePath(sourcePath, destinationPath);
    if (destinationPath.startsWith(fileStore.dataDirectory)) {
      await task();
    }
  });
}

test('leaves only the volume of a ready report', async () => {
  const app = await createReportFixture();

  await generateReport(app, app.reportId);

  expect(await getStoredState(await restartApp(app))).toEqual({
    statuses: ['ready'],
    files: [expect.stringMatching(/volume-1\.pdf$/)],
  });
});

test('reports progress that only increases', async () => {
  const app = await createReportFixture();
  const percents: number[] = [];

  await generateReport(app, app.reportId, { onProgress: ({ percent }) => percents.push(percent) });

  expect(percents.length).toBeGreaterThan(3);
  expect(percents).toEqual([...new Set(percents)].sort((left, right) => left - right));
});

test('marks the report failed and leaves no file when printing fails', async () => {
  const app = await createReportFixture();
  app.printHtml.mockRejectedValue(new Error('PDF_CONVERSION_TIMEOUT'));

  await expect(generateReport(app, app.reportId)).rejects.toThrow('PDF_CONVERSION_TIMEOUT');

  expect(await getStoredState(app)).toEqual({ statuses: ['failed'], files: [] });
});

test('names full storage as the cause of a failed write', async () => {
  const app = await createReportFixture();
  jest.spyOn(app.fileStore, 'writeBytes').mockImplementation(async () => {
    jest.spyOn(app.fileStore, 'getFreeBytes').mockResolvedValue(0);
    throw new Error('ENOSPC');
  });

  await expect(generateReport(app, app.reportId)).rejects.toMatchObject({
    code: 'notEnoughStorage',
  });
});

test('leaves no row and no file when aborted', async () => {
  const app = await createReportFixture();
  const controller = new AbortController();

  const generation = generateReport(app, app.reportId, {
    signal: controller.signal,
    onProgress: ({ stage }) => stage === 'assembly' && controller.abort(),
  });

  await expect(generation).rejects.toMatchObject({ code: 'aborted' });
  expect(await getStoredState(app)).toEqual({ statuses: [], files: [] });
});

test('leaves a failed report and no file after a kill', async () => {
  const app = await createReportFixture();
  await new Promise(onKill => {
    interceptVolumeMove(app, () => new Promise(() => onKill(undefined)));
    generateReport(app, app.reportId);
  });

  expect(await getStoredState(await restartApp(app))).toEqual({ statuses: ['failed'], files: [] });
});

test('stops and leaves no file when the case is deleted during printing', async () => {
  const app = await createReportFixture();
  stubPrinter(app, () => deleteCase(app, app.caseId).then(() => 1));

  await expect(generateReport(app, app.reportId)).rejects.toMatchObject({ code: 'notFound' });

  expect(app.printHtml).toHaveBeenCalledTimes(1);
  expect(await getStoredState(app)).toEqual({ statuses: [], files: [] });
});

test('leaves no file when the case is deleted just before the volume is moved', async () => {
  const app = await createReportFixture();
  const { createDirectory } = app.fileStore;
  jest.spyOn(app.fileStore, 'createDirectory').mockImplementation(async path => {
    if (path.endsWith(app.reportId)) {
      await deleteCase(app, app.caseId);
    }
    await createDirectory(path);
  });

  await expect(generateReport(app, app.reportId)).rejects.toMatchObject({ code: 'notFound' });

  expect(await getStoredState(app)).toEqual({ statuses: [], files: [] });
});

test('deletes the volumes with the report', async () => {
  const app = await createReportFixture();

  await deleteReport(app, await generateReport(app, app.reportId));

  expect(await getStoredState(app)).toEqual({ statuses: [], files: [] });
});
