import { RootState } from './createStore';
import { selectSettings } from './settingsApi';

export function selectIsLockEnabled(state: RootState): boolean {
  return selectSettings(state).lockStatus === 'enabled';
}

export function selectIsLocked(state: RootState): boolean {
  return selectIsLockEnabled(state) && !state.lock.isAuthenticated;
}

export function selectIsCovered(state: RootState): boolean {
  return selectIsLockEnabled(state) && !state.lock.isAppActive;
}

export function selectAutoLockMs(state: RootState): number {
  return selectSettings(state).autoLockSeconds * 1000;
}
