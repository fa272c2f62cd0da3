/* Mocks react-native-nitro-sound, which holds one listener for each event. */
type Listener = (event: object) => void;

export const listeners: { record?: Listener; playback?: Listener; playbackEnd?: Listener } = {};

export const sound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(async (path: string) => `file://${path}`),
  pauseRecorder: jest.fn(async () => 'Recorder paused'),
  resumeRecorder: jest.fn(async () => 'Recorder resumed'),
  stopRecorder: jest.fn(async () => 'recorder already stopped'),
  startPlayer: jest.fn(async (path: string) => path),
  pausePlayer: jest.fn(async () => 'Player paused'),
  resumePlayer: jest.fn(async () => 'Player resumed'),
  seekToPlayer: jest.fn(async () => 'Seek completed'),
  stopPlayer: jest.fn(async () => 'Player stopped'),
  addRecordBackListener: (listener: Listener) => (listeners.record = listener),
  addPlayBackListener: (listener: Listener) => (listeners.playback = listener),
  addPlaybackEndListener: (listener: Listener) => (listeners.playbackEnd = listener),
  removeRecordBackListener: () => delete listeners.record,
  removePlayBackListener: () => delete listeners.playback,
  removePlaybackEndListener: () => delete listeners.playbackEnd,
};

export const AudioEncoderAndroidType = { AAC: 3 };
export const OutputFormatAndroidType = { AAC_ADTS: 6 };
export const createSound = () => sound;
