import { AppDependencies } from '../types/dependencies';
import { recoverRecordings } from '../usecases/recordings/recoverRecordings';
import {
  RecordingSession,
  startRecordingSession,
} from '../usecases/recordings/startRecordingSession';
import { getErrorCode } from '../utils/errors';
import { logError } from '../utils/logger';
import { invalidateStoredData } from './api';
import { AppThunk } from './createStore';
import {
  addRecorderSample,
  setMicrophoneAccess,
  setRecorderError,
  setRecorderStatus,
  setSavedOutcome,
} from './recorderSlice';
import { showToast } from './toastSlice';

// A session holds functions, so it is kept beside its store instead of in the state.
const sessions = new WeakMap<AppDependencies, RecordingSession>();

/** Shows the system dialog at most once for each opening of the recorder. */
export function requestMicrophone(): AppThunk {
  return async (dispatch, getState, { permissions }) => {
    if (getState().recorder.microphoneAccess !== 'unknown') {
      return;
    }
    dispatch(setMicrophoneAccess('requested'));
    const isGranted = await permissions
      .requestPermission('microphone')
      .catch(error => logError('requestPermission', error));
    dispatch(setMicrophoneAccess(isGranted ? 'granted' : 'denied'));
  };
}

/** Picks up a permission that was granted earlier or in the system settings. Shows no dialog. */
export function checkMicrophone(): AppThunk {
  return async (dispatch, _getState, { permissions }) => {
    if (await permissions.isGranted('microphone').catch(error => logError('isGranted', error))) {
      dispatch(setMicrophoneAccess('granted'));
    }
  };
}

/** Resolves when the recording has ended and its outcome is in the store. */
export function startRecording(caseId: string): AppThunk {
  return async (dispatch, getState, dependencies) => {
    if (getState().recorder.status !== 'idle') {
      return;
    }
    dispatch(setRecorderStatus('starting'));
    const session = startRecordingSession(dependencies, caseId, {
      onStatusChange: status =>
        dispatch(setRecorderStatus(status === 'stopped' ? 'saving' : status)),
      onSample: sample => dispatch(addRecorderSample(sample)),
    });
    sessions.set(dependencies, session);
    try {
      const { recording, stopReason } = await session.result;
      const { id, number, durationMs } = recording;
      dispatch(invalidateStoredData());
      dispatch(setSavedOutcome({ id, number, durationMs, stopReason }));
    } catch (error) {
      logError('startRecording', error);
      dispatch(setRecorderError(getErrorCode(error)));
    }
  };
}

export function pauseRecording(): AppThunk {
  return async (_dispatch, _getState, dependencies) => sessions.get(dependencies)?.pauseRecording();
}

export function resumeRecording(): AppThunk {
  return async (_dispatch, _getState, dependencies) =>
    sessions.get(dependencies)?.resumeRecording();
}

export function stopRecording(): AppThunk<void> {
  return (_dispatch, _getState, dependencies) => sessions.get(dependencies)?.stopRecording();
}

/** Repeats a save that failed with `recordingNotSaved`. */
export function retryRecordingSave(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    if (getState().recorder.status !== 'idle') {
      return;
    }
    dispatch(setRecorderStatus('saving'));
    try {
      await dependencies.jobRunner.runJob('recording', () => recoverRecordings(dependencies));
      dispatch(setRecorderStatus('idle'));
      dispatch(showToast({ tone: 'success', message: 'Recording saved' }));
    } catch (error) {
      logError('recoverRecordings', error);
      dispatch(setRecorderError('recordingNotSaved'));
    }
    dispatch(invalidateStoredData());
  };
}
