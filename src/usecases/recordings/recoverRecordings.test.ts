import { createCaseFixture, restartApp } from '../../../test/fixtures/appFixture';
import { createTestRecording, startTestRecording } from '../../../test/fixtures/recordingFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { listRecordings } from '../../repositories/recordingRepository';
import { yieldToEventLoop } from '../../utils/async';

// The session of a killed app fails on its closed database when the test ends.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

async function killDuringRecording(durationMs: number) {
  const app = await createCaseFixture();
  await startTestRecording(app);
  app.audioRecorder.captureAudio(durationMs);
  await yieldToEventLoop();
  return restartApp(app);
}

test('recovers a killed recording as interrupted, with the duration of its last checkpoint', async () => {
  const app = await killDuringRecording(12_400);

  expect(await listRecordings(app.database, app.caseId)).toMatchObject([
    { number: 1, durationMs: 12_000, isInterrupted: true, sizeBytes: 124 },
  ]);
});

test('recovers a recording only once', async () => {
  const app = await restartApp(await killDuringRecording(2000));

  expect(await listRecordings(app.database, app.caseId)).toHaveLength(1);
});

test('removes a killed recording that captured no audio', async () => {
  const app = await killDuringRecording(0);

  expect(await listRecordings(app.database, app.caseId)).toEqual([]);
  expect(listFilesRecursively(`${app.fileStore.dataDirectory}/cases`)).toEqual([]);
});

test('recovers a stopped recording whose save failed, without the interrupted note', async () => {
  const app = await createCaseFixture();
  jest.spyOn(app.fileStore, 'hashFile').mockRejectedValueOnce(new Error('read failed'));
  await expect(createTestRecording(app, 2500)).rejects.toMatchObject({ code: 'recordingNotSaved' });

  const { database } = await restartApp(app);

  expect(await listRecordings(database, app.caseId)).toMatchObject([
    { durationMs: 2500, isInterrupted: false },
  ]);
});

test('recovers the other recordings when one cannot be read', async () => {
  const app = await createCaseFixture();
  const hashFile = jest.spyOn(app.fileStore, 'hashFile');
  for (const durationMs of [1000, 2000]) {
    hashFile.mockRejectedValueOnce(new Error('read failed'));
    await createTestRecording(app, durationMs).catch(() => {});
    app.clock.advanceTime(durationMs);
  }

  hashFile.mockRejectedValueOnce(new Error('read failed'));
  const { database } = await restartApp(app);

  expect(await listRecordings(database, app.caseId)).toMatchObject([{ durationMs: 2000 }]);
});
