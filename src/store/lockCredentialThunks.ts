import { getRemainingLockoutMs } from '../usecases/lock/pinAttempts';
import { setPin } from '../usecases/lock/setPin';
import { verifyBiometrics } from '../usecases/lock/verifyBiometrics';
import { PinResult, verifyPin } from '../usecases/lock/verifyPin';
import { logError } from '../utils/logger';
import { AppThunk } from './createStore';
import {
  setBiometricOfferOpen,
  setBiometricPromptDue,
  setBiometricSensor,
  startSession,
} from './lockSlice';
import { selectSettings, settingsApi } from './settingsApi';

// These are thunks because a mutation would put the PIN into Redux actions.

function reloadSettings(): AppThunk {
  return async dispatch => {
    const options = { forceRefetch: true, subscribe: false };
    await dispatch(settingsApi.endpoints.getSettings.initiate(undefined, options));
  };
}

export function savePin(pin: string): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    // Dispatched first, because afterwards it would undo a lock that occurred during hashing.
    dispatch(startSession());
    await setPin(dependencies, pin);
    await dispatch(reloadSettings());
  };
}

/** Saves the first PIN, and offers biometrics next where the phone has them. */
export function setUpLock(pin: string): AppThunk {
  return async (dispatch, getState) => {
    dispatch(setBiometricOfferOpen(getState().lock.biometricSensor.status === 'available'));
    try {
      await dispatch(savePin(pin));
    } catch (error) {
      dispatch(setBiometricOfferOpen(false));
      throw error;
    }
  };
}

export function checkPin(pin: string): AppThunk<Promise<PinResult>> {
  return (_dispatch, _getState, dependencies) => verifyPin(dependencies, pin);
}

export function loadRemainingLockoutMs(): AppThunk<Promise<number>> {
  return (_dispatch, _getState, dependencies) => getRemainingLockoutMs(dependencies);
}

/** Resolves false for every failure, since the keypad remains as the fallback. */
export function checkBiometrics(promptMessage: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, dependencies) => {
    const isVerified = await verifyBiometrics(dependencies, promptMessage).catch(error => {
      logError('verifyBiometrics', error);
      return false;
    });
    if (!isVerified) {
      await dispatch(reloadSettings());
    }
    return isVerified;
  };
}

export function unlockWithBiometrics(): AppThunk {
  return async dispatch => {
    dispatch(setBiometricPromptDue(false));
    if (await dispatch(checkBiometrics('Unlock Daybinder'))) {
      dispatch(startSession());
    }
  };
}

/** Reads the sensor's state, and turns biometrics off when they were removed from the phone. */
export function refreshBiometricSensor(): AppThunk {
  return async (dispatch, getState, { biometrics }) => {
    try {
      const sensor = await biometrics.getSensor();
      dispatch(setBiometricSensor(sensor));
      if (sensor.status === 'unavailable' && selectSettings(getState()).biometricEnabled) {
        await dispatch(settingsApi.endpoints.setBiometricEnabled.initiate(false, { track: false }));
      }
    } catch (error) {
      logError('refreshBiometricSensor', error);
    }
  };
}
