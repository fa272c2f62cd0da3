export interface RecorderSample {
  /** Excludes paused time. */
  positionMs: number;
  /** dBFS, from -160 (no signal) to 0. */
  levelDb: number;
}

/** Reports no interruptions: samples stop on iOS and stay at -160 dB on Android. */
export interface AudioRecorder {
  /** A streaming format, which stays playable when the file is truncated. */
  readonly format: { extension: string; mimeType: string };
  startRecording(path: string, onSample: (sample: RecorderSample) => void): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(progress: { positionMs: number; durationMs: number }): void;
  onEnd(): void;
}

/** Plays one file at a time. */
export interface AudioPlayer {
  startPlayback(path: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekPlayback(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}
