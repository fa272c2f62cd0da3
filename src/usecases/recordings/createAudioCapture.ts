import { AudioRecorder, RecorderSample } from '../../types/services/audio';
import { createTaskQueue } from '../../utils/async';
import { logError } from '../../utils/logger';
import { createMicrophoneMonitor } from './createMicrophoneMonitor';

export type CaptureStatus = 'recording' | 'paused' | 'stopped';

interface CaptureListener {
  onStatusChange(status: CaptureStatus): void;
  onMicrophoneLost(): void;
}

/** Only `startCapture` can reject. A command that does not fit the current status is ignored. */
export interface AudioCapture {
  startCapture(path: string, onSample: (sample: RecorderSample) => void): Promise<void>;
  pauseCapture(): Promise<void>;
  resumeCapture(): Promise<void>;
  stopCapture(): Promise<void>;
}

/** Sends the recorder one command at a time, and monitors the microphone while it records. */
export function createAudioCapture(
  audioRecorder: AudioRecorder,
  { onStatusChange, onMicrophoneLost }: CaptureListener,
): AudioCapture {
  const enqueueCommand = createTaskQueue();
  const monitor = createMicrophoneMonitor(onMicrophoneLost);
  let status: CaptureStatus = 'stopped';

  function setStatus(nextStatus: CaptureStatus): void {
    status = nextStatus;
    if (status === 'recording') {
      monitor.startMonitoring();
    } else {
      monitor.stopMonitoring();
    }
    onStatusChange(status);
  }

  return {
    startCapture: (path, onSample) =>
      enqueueCommand(async () => {
        await audioRecorder.startRecording(path, sample => {
          monitor.addSample(sample);
          onSample(sample);
        });
        setStatus('recording');
      }),
    // iOS rejects a pause after the system has stopped the recorder.
    pauseCapture: () =>
      enqueueCommand(async () => {
        if (status === 'recording') {
          await audioRecorder.pauseRecording();
          setStatus('paused');
        }
      }).catch(onMicrophoneLost),
    resumeCapture: () =>
      enqueueCommand(async () => {
        if (status === 'paused') {
          await audioRecorder.resumeRecording();
          setStatus('recording');
        }
      }).catch(onMicrophoneLost),
    stopCapture: () =>
      enqueueCommand(async () => {
        setStatus('stopped');
        // The audio that is already written stays playable when the stop fails.
        await audioRecorder.stopRecording().catch(error => logError('stopRecording', error));
      }),
  };
}
