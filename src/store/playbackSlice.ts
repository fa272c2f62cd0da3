import { createSlice, PayloadAction } from '@reduxjs/toolkit';

export interface Track {
  /** At most one track is `playing` or `paused`: the one that the audio player has loaded. */
  status: 'stopped' | 'playing' | 'paused' | 'failed';
  positionMs: number;
  /** 0 until the file has been played. */
  durationMs: number;
}

const UNPLAYED_TRACK: Track = { status: 'stopped', positionMs: 0, durationMs: 0 };
const END_TOLERANCE_MS = 2000;

/** Keyed by the file's absolute path. */
const initialState: Partial<Record<string, Track>> = {};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    updateTrack(state, { payload }: PayloadAction<{ path: string } & Partial<Track>>) {
      const { path, ...changes } = payload;
      state[path] = { ...UNPLAYED_TRACK, ...state[path], ...changes };
    },
    endTrack(state, { payload: path }: PayloadAction<string>) {
      const { positionMs, durationMs } = state[path] ?? UNPLAYED_TRACK;
      // iOS also reports an end when a call interrupts playback. The position is kept then.
      const isAtEnd = durationMs - positionMs < END_TOLERANCE_MS;
      state[path] = { status: 'stopped', positionMs: isAtEnd ? 0 : positionMs, durationMs };
    },
  },
  selectors: {
    selectTrack: (state, path: string): Track => state[path] ?? UNPLAYED_TRACK,
    selectLoadedPath: (state): string | undefined =>
      Object.keys(state).find(
        path => state[path]?.status === 'playing' || state[path]?.status === 'paused',
      ),
  },
});

export const { updateTrack, endTrack } = playbackSlice.actions;
export const { selectTrack, selectLoadedPath } = playbackSlice.selectors;
