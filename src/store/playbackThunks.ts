import { AudioPlayer, PlaybackListener } from '../types/services/audio';
import { createTaskQueue } from '../utils/async';
import { AppThunk } from './createStore';
import { endTrack, selectLoadedPath, selectTrack, updateTrack } from './playbackSlice';

// The store changes at once and the player follows in order, so a stop cannot overtake a start.
const enqueueCommand = createTaskQueue();

function sendCommand(path: string, command: (player: AudioPlayer) => Promise<void>): AppThunk {
  return (dispatch, _getState, { audioPlayer }) =>
    enqueueCommand(() => command(audioPlayer)).catch(() => {
      dispatch(stopAudio(path));
      dispatch(updateTrack({ path, status: 'failed' }));
    });
}

function startAudio(path: string, startPositionMs: number): AppThunk {
  return (dispatch, getState) => {
    let isPositioned = false;
    const listener: PlaybackListener = {
      onProgress({ positionMs, durationMs }) {
        const isPlaying = selectTrack(getState(), path).status === 'playing';
        // An end is preceded by a position equal to durationMs, even when a call caused it.
        if (isPositioned && isPlaying && positionMs !== durationMs) {
          dispatch(updateTrack({ path, positionMs, durationMs }));
        }
      },
      onEnd() {
        // A resume or seek that was sent just before the end would otherwise play on.
        dispatch(stopAudio(path));
        dispatch(endTrack(path));
      },
    };
    return dispatch(
      sendCommand(path, async player => {
        await player.startPlayback(path, listener);
        if (startPositionMs > 0) {
          await player.seekPlayback(startPositionMs);
        }
        isPositioned = true;
      }),
    );
  };
}

/** Plays `path` from its last position, in place of any other file. */
export function playAudio(path: string): AppThunk {
  return async (dispatch, getState) => {
    const { status, positionMs } = selectTrack(getState(), path);
    if (status === 'paused') {
      dispatch(updateTrack({ path, status: 'playing' }));
      await dispatch(sendCommand(path, player => player.resumePlayback()));
    } else if (status !== 'playing') {
      dispatch(stopAudio());
      dispatch(updateTrack({ path, status: 'playing' }));
      await dispatch(startAudio(path, positionMs));
    }
  };
}

export function pauseAudio(path: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectTrack(getState(), path).status === 'playing') {
      dispatch(updateTrack({ path, status: 'paused' }));
      await dispatch(sendCommand(path, player => player.pausePlayback()));
    }
  };
}

/** A file that is not loaded starts at `positionMs` when it is next played. */
export function seekAudio(path: string, positionMs: number): AppThunk {
  return async (dispatch, getState) => {
    dispatch(updateTrack({ path, positionMs }));
    if (selectLoadedPath(getState()) === path) {
      await dispatch(sendCommand(path, player => player.seekPlayback(positionMs)));
    }
  };
}

/** Stops `path`, or without it whichever file is loaded. The position is kept. */
export function stopAudio(path?: string): AppThunk {
  return async (dispatch, getState) => {
    const loadedPath = selectLoadedPath(getState());
    if (loadedPath !== undefined && (path === undefined || path === loadedPath)) {
      dispatch(updateTrack({ path: loadedPath, status: 'stopped' }));
      await dispatch(sendCommand(loadedPath, player => player.stopPlayback()));
    }
  };
}
