import { readdirSync } from 'node:fs';
import { createCaseFixture, restartApp } from '../../../test/fixtures/appFixture';
import { createImage } from '../../../test/fixtures/evidenceFiles';
import {
  EvidenceFixture,
  importTestFile,
  listCaseFiles,
  writePickedFile,
} from '../../../test/fixtures/evidenceFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { listEvidence } from '../../repositories/evidenceListRepository';
import { getEvidence } from '../../repositories/evidenceRepository';
import {
  insertPendingImport,
  listPendingImports,
  setRecoveryCount,
} from '../../repositories/pendingImportRepository';
import { Database } from '../../types/database';
import { AppDependencies } from '../../types/dependencies';
import { PendingImport } from '../../types/evidenceImport';
import { resolveDataPath } from '../../utils/paths';
import { deleteCase } from '../cases/deleteCase';
import { copyOriginal } from './copyOriginal';
import { importEvidence } from './importEvidence';

type FaultMode = 'failure' | 'kill';

/**
 * Returns dependencies whose call number `stepIndex` rejects, counting every file operation and
 * SQL statement. After a `kill`, all later calls reject too, so that no cleanup can run.
 */
function injectFault(app: EvidenceFixture, mode: FaultMode, stepIndex: number) {
  let callCount = 0;

  function addFaults<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get(target, name) {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') {
          return member;
        }
        return (...parameters: unknown[]) => {
          const shouldReject = mode === 'kill' ? callCount >= stepIndex : callCount === stepIndex;
          callCount += 1;
          return shouldReject ? Promise.reject(new Error('injected fault')) : member(...parameters);
        };
      },
    });
  }

  const dependencies: AppDependencies = {
    ...app,
    fileStore: addFaults(app.fileStore),
    pickers: addFaults(app.pickers),
    imageResizer: addFaults(app.imageResizer),
    database: addFaults<Database>({
      ...app.database,
      runTransaction: work =>
        app.database.runTransaction(transaction => work(addFaults(transaction))),
    }),
  };
  return { dependencies, wasReached: () => callCount > stepIndex };
}

/** Imports a photo once for each step, with a fault at that step, and restarts after each import. */
async function listOutcomesOfEachStep(mode: FaultMode, isCameraPhoto: boolean) {
  const photo = await createImage();
  const outcomes = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const app = await createCaseFixture();
    const { caseId, fileStore } = app;
    const { dependencies, wasReached } = injectFault(app, mode, stepIndex);
    const file = writePickedFile(app, 'photo.jpg', photo);
    const [{ status }] = await Promise.allSettled([
      importEvidence(dependencies, { caseId, file, isCameraPhoto }),
    ]);
    if (!wasReached()) {
      return outcomes;
    }

    const wasPending = (await listPendingImports(app.database)).length > 0;
    const items = await listEvidence((await restartApp(app)).database, { caseId });
    const expectedPaths = items
      .flatMap(item => [item.fileUri, item.reportImageUri, item.thumbnailUri])
      .filter(fileUri => fileUri !== null)
      .map(fileUri => resolveDataPath(fileStore, fileUri));
    const paths = [...listCaseFiles(app), ...listFilesRecursively(fileStore.cacheDirectory)].sort();
    outcomes.push({ status, wasPending, itemCount: items.length, expectedPaths, paths });
  }
}

function buildPendingImport(app: EvidenceFixture): PendingImport {
  return {
    id: 'interrupted',
    caseId: app.caseId,
    source: 'file',
    cameraUri: null,
    fileName: 'IMG_20260304.jpg',
    details: {},
    startedAt: app.clock.now(),
    recoveryCount: 0,
  };
}

async function killAfterCopy(app: EvidenceFixture) {
  const pending = buildPendingImport(app);
  const photo = await createImage();
  await insertPendingImport(app.database, pending);
  await copyOriginal(app.fileStore, pending, path => app.fileStore.writeBytes(path, photo));
  return pending.id;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each<FaultMode>(['failure', 'kill'])(
  'after a %s at any step, rows and files match',
  async mode => {
    const outcomes = await listOutcomesOfEachStep(mode, false);

    expect(outcomes.length).toBeGreaterThan(20);
    expect(outcomes.map(outcome => outcome.paths)).toEqual(
      outcomes.map(outcome => outcome.expectedPaths),
    );
  },
);

test('an import that reported a failure never appears later', async () => {
  const outcomes = await listOutcomesOfEachStep('failure', false);

  const itemCounts = outcomes
    .filter(({ status }) => status === 'rejected')
    .map(({ itemCount }) => itemCount);
  expect(new Set(itemCounts)).toEqual(new Set([0]));
});

test('a camera photo survives a kill at any step after its import is recorded', async () => {
  const outcomes = await listOutcomesOfEachStep('kill', true);

  const itemCounts = outcomes
    .filter(({ wasPending }) => wasPending)
    .map(({ itemCount }) => itemCount);
  expect(new Set(itemCounts)).toEqual(new Set([1]));
});

describe('after the import of a camera photo failed', () => {
  async function failCameraImport() {
    const app = await createCaseFixture();
    const file = writePickedFile(app, 'capture.jpg', await createImage());
    jest.spyOn(app.fileStore, 'hashFile').mockRejectedValueOnce(new Error('EIO'));
    await Promise.allSettled([
      importEvidence(app, { caseId: app.caseId, file, isCameraPhoto: true }),
    ]);
    return { app, file };
  }

  test('the next launch adds the photo', async () => {
    const { app } = await failCameraImport();

    const { database, caseId } = await restartApp(app);

    expect(await listEvidence(database, { caseId })).toHaveLength(1);
  });

  test('the next launch does not add a photo that the user discarded', async () => {
    const { app, file } = await failCameraImport();
    await app.pickers.releasePickedFile(file);

    const { database, caseId } = await restartApp(app);

    expect(await listEvidence(database, { caseId })).toEqual([]);
  });
});

test('a camera photo survives a failed recovery', async () => {
  const app = await createCaseFixture();
  const cameraUri = writePickedFile(app, 'capture.jpg', await createImage()).uri;
  await insertPendingImport(app.database, {
    ...buildPendingImport(app),
    source: 'camera',
    cameraUri,
  });
  jest.spyOn(app.fileStore, 'copyFile').mockRejectedValueOnce(new Error('EIO'));

  const { database, caseId } = await restartApp(await restartApp(app));

  expect(await listEvidence(database, { caseId })).toHaveLength(1);
});

test('a whole copy becomes evidence with its name and date', async () => {
  const app = await createCaseFixture();
  const evidenceId = await killAfterCopy(app);

  const { database } = await restartApp(app);

  expect(await getEvidence(database, evidenceId)).toMatchObject({
    fileName: 'IMG_20260304.jpg',
    originalDate: '2026-03-04',
  });
});

test('a file whose recovery was killed twice is kept without decoding it again', async () => {
  const app = await createCaseFixture();
  const evidenceId = await killAfterCopy(app);
  await setRecoveryCount(app.database, evidenceId, 2);

  const { database } = await restartApp(app);

  expect((await getEvidence(database, evidenceId)).thumbnailUri).toBeNull();
});

test('failed recoveries do not cost a photo its thumbnail', async () => {
  const app = await createCaseFixture();
  const evidenceId = await killAfterCopy(app);
  const hashFile = jest.spyOn(app.fileStore, 'hashFile').mockRejectedValue(new Error('EIO'));
  const failedApp = await restartApp(await restartApp(app));
  hashFile.mockRestore();

  const { database } = await restartApp(failedApp);

  expect((await getEvidence(database, evidenceId)).thumbnailUri).not.toBeNull();
});

test('a whole copy is removed when its case is gone', async () => {
  const app = await createCaseFixture();
  await deleteCase(app, app.caseId);
  await killAfterCopy(app);

  await restartApp(app);

  expect(listCaseFiles(app)).toEqual([]);
});

test('deleting the case during an import leaves no directory', async () => {
  const app = await createCaseFixture();
  const { createDirectory } = app.fileStore;
  jest.spyOn(app.fileStore, 'createDirectory').mockImplementationOnce(async path => {
    await deleteCase(app, app.caseId);
    await createDirectory(path);
  });

  await expect(importTestFile(app, 'scan.pdf')).rejects.toMatchObject({ code: 'notFound' });

  expect(readdirSync(resolveDataPath(app.fileStore, 'cases'))).toEqual([]);
});
