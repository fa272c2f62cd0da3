import { RecorderSample } from '../../types/services/audio';

/** The level of digital silence. The quietest room measures far above it. */
const NO_SIGNAL_DB = -160;
const NO_SIGNAL_TIMEOUT_MS = 5000;
const SAMPLE_TIMEOUT_MS = 2500;
const POLL_INTERVAL_MS = 500;

export interface MicrophoneMonitor {
  /** Call it when the recorder starts or resumes. */
  startMonitoring(): void;
  /** Call it when the recorder pauses or stops. */
  stopMonitoring(): void;
  addSample(sample: RecorderSample): void;
}

/**
 * Infers that a call or another app took the microphone, which the recorder does not report:
 * iOS sends no more samples, and Android sends samples of digital silence.
 */
export function createMicrophoneMonitor(onMicrophoneLost: () => void): MicrophoneMonitor {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  // Polls are counted instead of elapsed time, so that a blocked JavaScript thread is no timeout.
  let emptyPollCount = 0;
  let lastSignalPositionMs = 0;

  function checkSampleTimeout(): void {
    emptyPollCount += 1;
    if (emptyPollCount * POLL_INTERVAL_MS >= SAMPLE_TIMEOUT_MS) {
      onMicrophoneLost();
    }
  }

  return {
    startMonitoring() {
      emptyPollCount = 0;
      pollTimer = setInterval(checkSampleTimeout, POLL_INTERVAL_MS);
    },
    stopMonitoring: () => clearInterval(pollTimer),
    addSample({ positionMs, levelDb }) {
      emptyPollCount = 0;
      if (levelDb > NO_SIGNAL_DB) {
        lastSignalPositionMs = positionMs;
      } else if (positionMs - lastSignalPositionMs >= NO_SIGNAL_TIMEOUT_MS) {
        onMicrophoneLost();
      }
    },
  };
}
