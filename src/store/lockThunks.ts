import { LifecycleState } from '../types/services/system';
import { hasTimedOut } from '../usecases/lock/backgroundPeriod';
import { SYSTEM_UI_ALLOWANCE_MS } from '../usecases/lock/trackSystemUi';
import { deleteAllData } from '../usecases/settings/deleteAllData';
import { AppThunk } from './createStore';
import { refreshBiometricSensor } from './lockCredentialThunks';
import { selectAutoLockMs, selectIsLocked, selectIsLockEnabled } from './lockSelectors';
import {
  endSession,
  enterBackground,
  enterForeground,
  leaveForeground,
  setBiometricPromptDue,
  setWiping,
} from './lockSlice';

function lockApp(): AppThunk<void> {
  return (dispatch, _getState, { jobRunner }) => {
    dispatch(endSession());
    // Aborting saves the recording. Imports and reports go on behind the lock.
    jobRunner.abortJobs('recording');
  };
}

export function lockNow(): AppThunk<void> {
  return dispatch => {
    // The user is facing the phone, so an automatic face scan would unlock it again at once.
    dispatch(setBiometricPromptDue(false));
    dispatch(lockApp());
  };
}

function lockIfTimedOut(): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const period = getState().lock.backgroundPeriod;
    if (selectIsLockEnabled(getState()) && period !== null && hasTimedOut(period, clock.now())) {
      dispatch(lockApp());
    }
  };
}

/**
 * If iOS suspends the app while JavaScript is busy, `background` arrives only on the return and the
 * period measures zero. `stallMs`, the time for which no timer ran, reveals that absence.
 */
export function lockAfterStall(stallMs: number): AppThunk<void> {
  return (dispatch, getState) => {
    const timeoutMs = Math.max(selectAutoLockMs(getState()), SYSTEM_UI_ALLOWANCE_MS);
    if (selectIsLockEnabled(getState()) && stallMs >= timeoutMs) {
      dispatch(lockApp());
    }
  };
}

/** Fixes the timeout now, because a picker can resolve either before or after `active`. */
function startBackgroundPeriod(systemUiAllowanceMs: number): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const timeoutMs = Math.max(selectAutoLockMs(getState()), systemUiAllowanceMs);
    dispatch(enterBackground({ startedAt: clock.now(), timeoutMs }));
    // Some Android phones report the unlock prompt as `background`. It must not reopen itself.
    const isUnlockPromptOpen = systemUiAllowanceMs > 0 && selectIsLocked(getState());
    dispatch(setBiometricPromptDue(!isUnlockPromptOpen));
  };
}

/** Synchronous, so that no frame is rendered between removing the cover and locking. */
export function handleLifecycleState(
  state: LifecycleState,
  systemUiAllowanceMs: number,
): AppThunk<void> {
  return (dispatch, getState) => {
    // iOS reports Face ID and Control Center as `inactive`, which starts no timeout.
    if (state === 'background' && getState().lock.backgroundPeriod === null) {
      dispatch(startBackgroundPeriod(systemUiAllowanceMs));
    }
    dispatch(lockIfTimedOut());

    if (state === 'active') {
      dispatch(enterForeground());
      dispatch(refreshBiometricSensor());
    } else {
      dispatch(leaveForeground());
    }
  };
}

/** Unmounts every screen, then deletes all data. The caller restarts the app on success. */
export function wipeApp(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    dispatch(setWiping(true));
    try {
      await deleteAllData(dependencies);
    } catch (error) {
      dispatch(setWiping(false));
      throw error;
    }
  };
}
