import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { ErrorCode } from '../constants/errorMessages';
import { Recording, StopReason } from '../types/recording';
import { RecorderSample } from '../types/services/audio';

export const LEVEL_HISTORY_LENGTH = 48;

export type RecorderStatus = 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
export type MicrophoneAccess = 'unknown' | 'requested' | 'granted' | 'denied';

export interface SavedOutcome extends Pick<Recording, 'id' | 'number' | 'durationMs'> {
  stopReason: StopReason;
}

interface RecorderState {
  microphoneAccess: MicrophoneAccess;
  status: RecorderStatus;
  elapsedMs: number;
  /** The latest levels in dBFS, oldest first. */
  levelsDb: number[];
  /** How the last recording ended. It is kept while the app is locked. */
  savedOutcome: SavedOutcome | null;
  errorCode: ErrorCode | null;
}

const initialState: RecorderState = {
  microphoneAccess: 'unknown',
  status: 'idle',
  elapsedMs: 0,
  levelsDb: [],
  savedOutcome: null,
  errorCode: null,
};

function toIdleState({ microphoneAccess }: RecorderState): RecorderState {
  return { ...initialState, microphoneAccess };
}

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState,
  reducers: {
    setMicrophoneAccess(state, { payload }: PayloadAction<MicrophoneAccess>) {
      state.microphoneAccess = payload;
    },
    setRecorderStatus(state, { payload }: PayloadAction<RecorderStatus>) {
      state.status = payload;
      state.savedOutcome = null;
      state.errorCode = null;
    },
    addRecorderSample(state, { payload }: PayloadAction<RecorderSample>) {
      state.elapsedMs = payload.positionMs;
      state.levelsDb = [...state.levelsDb, payload.levelDb].slice(-LEVEL_HISTORY_LENGTH);
    },
    setSavedOutcome: (state, { payload }: PayloadAction<SavedOutcome>) => ({
      ...toIdleState(state),
      savedOutcome: payload,
    }),
    setRecorderError: (state, { payload }: PayloadAction<ErrorCode>) => ({
      ...toIdleState(state),
      errorCode: payload,
    }),
    resetRecorder: state => (state.status === 'idle' ? initialState : state),
  },
});

export const {
  setMicrophoneAccess,
  setRecorderStatus,
  addRecorderSample,
  setSavedOutcome,
  setRecorderError,
  resetRecorder,
} = recorderSlice.actions;
