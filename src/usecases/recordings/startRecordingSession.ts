import { AppDependencies } from '../../types/dependencies';
import { RecorderSample } from '../../types/services/audio';
import { CaptureStatus, createAudioCapture } from './createAudioCapture';
import { createStopRequest } from './createStopRequest';
import { RecordingResult, recordUntilStopped } from './recordUntilStopped';

interface SessionListener {
  onStatusChange(status: CaptureStatus): void;
  onSample(sample: RecorderSample): void;
}

export interface RecordingSession {
  /** Settles once the recording has stopped, for whatever reason, and has been saved. */
  result: Promise<RecordingResult>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  stopRecording(): void;
}

/** Starts the job `recording`. An abort of that job saves the recording as interrupted. */
export function startRecordingSession(
  dependencies: AppDependencies,
  caseId: string,
  { onStatusChange, onSample }: SessionListener,
): RecordingSession {
  const { audioRecorder, jobRunner, lifecycle } = dependencies;
  const stopRequest = createStopRequest();
  const capture = createAudioCapture(audioRecorder, {
    onStatusChange,
    onMicrophoneLost: () => stopRequest.requestStop('microphoneLost'),
  });

  const result = jobRunner.runJob('recording', signal => {
    signal.addEventListener('abort', () => stopRequest.requestStop('aborted'));
    // `inactive` is no interruption: iOS reports it for Control Center and for a declined call.
    const unsubscribe = lifecycle.subscribeToState(state => {
      if (state === 'background') {
        stopRequest.requestStop('background');
      }
    });
    return recordUntilStopped(dependencies, { caseId, capture, stopRequest, onSample }).finally(
      unsubscribe,
    );
  });

  return {
    result,
    pauseRecording: capture.pauseCapture,
    resumeRecording: capture.resumeCapture,
    stopRecording: () => stopRequest.requestStop('user'),
  };
}
