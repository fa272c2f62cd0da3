import { createHash } from 'node:crypto';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createTestRecording, startTestRecording } from '../../../test/fixtures/recordingFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { getCaseCounts } from '../../repositories/caseRepository';
import { listPendingRecordings } from '../../repositories/pendingRecordingRepository';
import { resolveDataPath } from '../../utils/paths';
import { MAX_RECORDING_DURATION_MS } from './recordUntilStopped';

test('titles a recording with the date and time at which it started', async () => {
  const app = await createCaseFixture();
  app.clock.setTime('2026-12-31T23:59');
  const session = await startTestRecording(app);

  app.audioRecorder.captureAudio(120_000);
  app.clock.advanceTime(120_000);
  session.stopRecording();

  expect((await session.result).recording).toMatchObject({
    title: expect.stringMatching(/^Recording Dec 31, 2026 at 11:59\sPM$/),
    recordedDate: '2026-12-31',
  });
});

test('stores the SHA-256 and size of the finished file', async () => {
  const app = await createCaseFixture();

  const recording = await createTestRecording(app);

  const bytes = await app.fileStore.readBytes(resolveDataPath(app.fileStore, recording.fileUri));
  expect(recording).toMatchObject({
    sha256: createHash('sha256').update(bytes).digest('hex'),
    sizeBytes: bytes.length,
  });
});

test('does not count paused time', async () => {
  const app = await createCaseFixture();
  const session = await startTestRecording(app);

  app.audioRecorder.captureAudio(4000);
  await session.pauseRecording();
  app.audioRecorder.captureAudio(60_000);
  app.clock.advanceTime(60_000);
  await session.resumeRecording();
  app.audioRecorder.captureAudio(6000);
  session.stopRecording();

  expect((await session.result).recording.durationMs).toBe(10_000);
});

test('ignores a second pause', async () => {
  const app = await createCaseFixture();
  const session = await startTestRecording(app);
  app.audioRecorder.captureAudio(1000);

  await Promise.all([session.pauseRecording(), session.pauseRecording()]);
  session.stopRecording();

  expect((await session.result).stopReason).toBe('user');
});

test('keeps the screen on until the recording is saved', async () => {
  const app = await createCaseFixture();
  const setEnabled = jest.spyOn(app.keepAwake, 'setEnabled');

  await createTestRecording(app);

  expect(setEnabled.mock.calls).toEqual([[true], [false]]);
});

test('does not count a recording in progress as an item of the case', async () => {
  const app = await createCaseFixture();

  await startTestRecording(app);

  expect((await getCaseCounts(app.database, app.caseId)).recordingCount).toBe(0);
});

test('stops and saves at 4 hours, without the interrupted note', async () => {
  const app = await createCaseFixture();
  const session = await startTestRecording(app);

  app.audioRecorder.captureAudio(MAX_RECORDING_DURATION_MS);

  expect(await session.result).toMatchObject({
    stopReason: 'maxDuration',
    recording: { durationMs: 14_400_000, isInterrupted: false },
  });
});

test('refuses to start when storage is low', async () => {
  const app = await createCaseFixture();
  jest.spyOn(app.fileStore, 'getFreeBytes').mockResolvedValue(1_000_000);

  await expect(startTestRecording(app)).rejects.toMatchObject({ code: 'notEnoughStorage' });
});

test('leaves nothing pending when the microphone cannot start', async () => {
  const app = await createCaseFixture();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.audioRecorder, 'startRecording').mockRejectedValue(new Error('start failed'));

  await expect(startTestRecording(app)).rejects.toMatchObject({ code: 'microphoneUnavailable' });
  expect(await listPendingRecordings(app.database)).toEqual([]);
});

test('reports and removes a recording that captured no audio', async () => {
  const app = await createCaseFixture();

  await expect(createTestRecording(app, 0)).rejects.toMatchObject({ code: 'recordingEmpty' });
  expect(listFilesRecursively(`${app.fileStore.dataDirectory}/cases`)).toEqual([]);
});

test('saves the captured audio when the recorder fails to stop', async () => {
  const app = await createCaseFixture();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.audioRecorder, 'stopRecording').mockImplementation(async () => {
    app.audioRecorder.suspendRecording();
    throw new Error('stop failed');
  });

  expect(await createTestRecording(app, 3000)).toMatchObject({ number: 1, durationMs: 3000 });
});
