import { appendFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { AudioRecorder, RecorderSample } from '../../src/types/services/audio';

const SAMPLE_INTERVAL_MS = 100;
const SPEECH_LEVEL_DB = -20;

export interface FakeAudioRecorder extends AudioRecorder {
  /** False while paused, and after the system has stopped the recorder. */
  isRecording: boolean;
  /** Records `durationMs` of sound at once: one sample and one byte for each 100 ms. */
  captureAudio(durationMs: number, levelDb?: number): void;
  /** Sets the position of the next sample, without the samples before it. */
  skipToPosition(positionMs: number): void;
  /** What iOS does when a call comes in. No event is sent, and the samples end. */
  suspendRecording(): void;
}

/**
 * Like nitro-sound, it sends a sample every 100 ms while it records. Its position moves only
 * when a test moves it, so durations do not depend on how fast a test runs.
 */
export function createFakeAudioRecorder(): FakeAudioRecorder {
  let output: { path: string; onSample(sample: RecorderSample): void } | undefined;
  let sample = { positionMs: 0, levelDb: SPEECH_LEVEL_DB };
  let sampleTimer: ReturnType<typeof setInterval> | undefined;

  function setRecording(isRecording: boolean) {
    recorder.isRecording = isRecording;
    clearInterval(sampleTimer);
    if (isRecording) {
      sampleTimer = setInterval(() => output?.onSample(sample), SAMPLE_INTERVAL_MS);
    }
  }

  const recorder: FakeAudioRecorder = {
    format: { extension: 'aac', mimeType: 'audio/aac' },
    isRecording: false,
    async startRecording(path, onSample) {
      await writeFile(path, '');
      output = { path, onSample };
      sample = { positionMs: 0, levelDb: SPEECH_LEVEL_DB };
      setRecording(true);
    },
    async pauseRecording() {
      if (!recorder.isRecording) {
        throw new Error('Recorder is not recording');
      }
      setRecording(false);
    },
    async resumeRecording() {
      if (recorder.isRecording || output === undefined) {
        throw new Error('Recorder is already recording');
      }
      setRecording(true);
    },
    async stopRecording() {
      output = undefined;
      setRecording(false);
    },
    captureAudio(durationMs, levelDb = SPEECH_LEVEL_DB) {
      if (!recorder.isRecording || output === undefined) {
        return;
      }
      const sampleCount = durationMs / SAMPLE_INTERVAL_MS;
      appendFileSync(output.path, 'a'.repeat(sampleCount));
      for (let index = 0; index < sampleCount; index += 1) {
        sample = { positionMs: sample.positionMs + SAMPLE_INTERVAL_MS, levelDb };
        output.onSample(sample);
      }
    },
    skipToPosition(positionMs) {
      sample = { ...sample, positionMs };
    },
    suspendRecording: () => setRecording(false),
  };
  return recorder;
}
