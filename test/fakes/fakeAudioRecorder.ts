import { writeFile } from 'node:fs/promises';
import { AudioRecorder } from '../../src/types/services/audio';

export type FakeAudioRecorder = AudioRecorder;

export function createFakeAudioRecorder(): FakeAudioRecorder {
  return {
    format: { extension: 'aac', mimeType: 'audio/aac' },
    startRecording: path => writeFile(path, ''),
    pauseRecording: async () => undefined,
    resumeRecording: async () => undefined,
    stopRecording: async () => undefined,
  };
}
