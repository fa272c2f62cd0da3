import { AudioRecorder, RecorderSample } from '../../src/types/services/audio';
import { appendFile, writeFile } from './opfs';

const CHUNK_DURATION_MS = 500;
const SAMPLE_INTERVAL_MS = 100;
const NO_SIGNAL_DB = -160;
// A real microphone always has noise, whereas a virtual one can deliver exact zeros.
const NOISE_FLOOR_DB = -90;

interface RecordingSession {
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

function measureLevelDb(analyser: AnalyserNode): number {
  const amplitudes = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(amplitudes);
  const peak = Math.min(1, Math.max(...amplitudes.map(Math.abs)));
  return Math.max(NOISE_FLOOR_DB, 20 * Math.log10(peak));
}

async function startSession(
  path: string,
  onSample: (sample: RecorderSample) => void,
): Promise<RecordingSession> {
  await writeFile(path, new Blob());
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
  const stopped = new Promise(resolve => recorder.addEventListener('stop', resolve));
  let lastWrite = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    lastWrite = lastWrite.then(() => appendFile(path, data));
  };
  recorder.start(CHUNK_DURATION_MS);

  let completedMs = 0;
  let resumedAtMs = performance.now();
  const getPositionMs = (): number => Math.round(completedMs + performance.now() - resumedAtMs);
  const sampleTimer = setInterval(() => {
    if (recorder.state === 'recording') {
      const isMuted = stream.getAudioTracks().some(track => track.muted);
      onSample({
        positionMs: getPositionMs(),
        levelDb: isMuted ? NO_SIGNAL_DB : measureLevelDb(analyser),
      });
    }
  }, SAMPLE_INTERVAL_MS);

  return {
    async pause() {
      recorder.pause();
      completedMs = getPositionMs();
    },
    async resume() {
      recorder.resume();
      resumedAtMs = performance.now();
    },
    async stop() {
      clearInterval(sampleTimer);
      recorder.stop();
      await stopped;
      stream.getTracks().forEach(track => track.stop());
      await Promise.all([audioContext.close(), lastWrite]);
    },
  };
}

export function createMicrophoneRecorder(): AudioRecorder {
  let session: RecordingSession | undefined;
  return {
    format: { extension: 'webm', mimeType: 'audio/webm' },
    async startRecording(path, onSample) {
      session = await startSession(path, onSample);
    },
    pauseRecording: async () => session?.pause(),
    resumeRecording: async () => session?.resume(),
    async stopRecording() {
      const activeSession = session;
      session = undefined;
      await activeSession?.stop();
    },
  };
}
