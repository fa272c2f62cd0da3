import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { startTestRecording } from '../../../test/fixtures/recordingFixture';
import { listRecordings } from '../../repositories/recordingRepository';
import { Interruption } from '../../types/recording';

const QUIET_ROOM_DB = -85;
const DIGITAL_SILENCE_DB = -160;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function recordThreeSeconds() {
  const app = await createCaseFixture();
  const session = await startTestRecording(app);
  app.audioRecorder.captureAudio(3000);
  return { app, session };
}

function buildInterruptedResult(stopReason: Interruption, durationMs = 3000) {
  return { stopReason, recording: { durationMs, isInterrupted: true } };
}

describe('saves the recording as interrupted', () => {
  test('when the app goes to the background', async () => {
    const { app, session } = await recordThreeSeconds();

    app.lifecycle.emitState('background');

    expect(await session.result).toMatchObject(buildInterruptedResult('background'));
  });

  test('when the app goes to the background during a pause', async () => {
    const { app, session } = await recordThreeSeconds();
    await session.pauseRecording();

    app.lifecycle.emitState('background');

    expect(await session.result).toMatchObject(buildInterruptedResult('background'));
  });

  test('when a call ends the samples, as on iOS', async () => {
    const { app, session } = await recordThreeSeconds();

    app.audioRecorder.suspendRecording();
    jest.advanceTimersByTime(2500);

    expect(await session.result).toMatchObject(buildInterruptedResult('microphoneLost'));
  });

  test('when a call turns the samples into digital silence, as on Android', async () => {
    const { app, session } = await recordThreeSeconds();

    app.audioRecorder.captureAudio(5000, DIGITAL_SILENCE_DB);

    expect(await session.result).toMatchObject(buildInterruptedResult('microphoneLost', 8000));
  });

  test('when a pause finds that the system has stopped the recorder', async () => {
    const { app, session } = await recordThreeSeconds();

    app.audioRecorder.suspendRecording();
    await session.pauseRecording();

    expect(await session.result).toMatchObject(buildInterruptedResult('microphoneLost'));
  });

  test('when storage runs low', async () => {
    const { app, session } = await recordThreeSeconds();

    jest.spyOn(app.fileStore, 'getFreeBytes').mockResolvedValue(49_000_000);
    app.audioRecorder.captureAudio(1000);

    expect(await session.result).toMatchObject(buildInterruptedResult('lowStorage', 4000));
  });

  test('before an abort of its job resolves', async () => {
    const { app } = await recordThreeSeconds();

    await app.jobRunner.abortJobs('recording');

    expect(await listRecordings(app.database, app.caseId)).toMatchObject([
      { durationMs: 3000, isInterrupted: true },
    ]);
  });
});

describe('keeps recording', () => {
  test('through ten minutes in a quiet room', async () => {
    const { app, session } = await recordThreeSeconds();

    app.audioRecorder.captureAudio(600_000, QUIET_ROOM_DB);
    jest.advanceTimersByTime(600_000);
    session.stopRecording();

    expect((await session.result).stopReason).toBe('user');
  });

  test('through gaps of digital silence that are shorter than 5 seconds', async () => {
    const { app, session } = await recordThreeSeconds();

    app.audioRecorder.captureAudio(4900, DIGITAL_SILENCE_DB);
    app.audioRecorder.captureAudio(100);
    app.audioRecorder.captureAudio(4900, DIGITAL_SILENCE_DB);
    session.stopRecording();

    expect((await session.result).stopReason).toBe('user');
  });

  test('through a long pause, in which no samples arrive', async () => {
    const { session } = await recordThreeSeconds();

    await session.pauseRecording();
    jest.advanceTimersByTime(600_000);
    session.stopRecording();

    expect((await session.result).stopReason).toBe('user');
  });

  test('while the app is inactive, as under Control Center', async () => {
    const { app, session } = await recordThreeSeconds();

    app.lifecycle.emitState('inactive');
    session.stopRecording();

    expect((await session.result).stopReason).toBe('user');
  });
});

test('releases the microphone when the app goes to the background during the start', async () => {
  const app = await createCaseFixture();

  const pendingSession = startTestRecording(app);
  app.lifecycle.emitState('background');

  await expect((await pendingSession).result).rejects.toMatchObject({ code: 'recordingEmpty' });
  expect(app.audioRecorder.isRecording).toBe(false);
});
