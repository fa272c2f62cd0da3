import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { BiometricSensor } from '../types/services/security';
import { BackgroundPeriod } from '../usecases/lock/backgroundPeriod';

interface LockState {
  isAuthenticated: boolean;
  /** False from the moment the app leaves the foreground until the lock timeout has been checked. */
  isAppActive: boolean;
  backgroundPeriod: BackgroundPeriod | null;
  biometricSensor: BiometricSensor;
  /** Whether the Unlock screen opens the biometric prompt without a tap. */
  isBiometricPromptDue: boolean;
  /** The last step of Lock setup. */
  isBiometricOfferOpen: boolean;
  isWiping: boolean;
}

const initialState: LockState = {
  isAuthenticated: false,
  isAppActive: true,
  backgroundPeriod: null,
  biometricSensor: { status: 'unavailable' },
  isBiometricPromptDue: true,
  isBiometricOfferOpen: false,
  isWiping: false,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    startSession(state) {
      state.isAuthenticated = true;
    },
    endSession(state) {
      state.isAuthenticated = false;
    },
    leaveForeground(state) {
      state.isAppActive = false;
    },
    enterBackground(state, action: PayloadAction<BackgroundPeriod>) {
      state.backgroundPeriod = action.payload;
    },
    enterForeground(state) {
      state.isAppActive = true;
      state.backgroundPeriod = null;
    },
    setBiometricSensor(state, action: PayloadAction<BiometricSensor>) {
      state.biometricSensor = action.payload;
    },
    setBiometricPromptDue(state, action: PayloadAction<boolean>) {
      state.isBiometricPromptDue = action.payload;
    },
    setBiometricOfferOpen(state, action: PayloadAction<boolean>) {
      state.isBiometricOfferOpen = action.payload;
    },
    setWiping(state, action: PayloadAction<boolean>) {
      state.isWiping = action.payload;
    },
  },
});

export const {
  endSession,
  enterBackground,
  enterForeground,
  leaveForeground,
  setBiometricOfferOpen,
  setBiometricPromptDue,
  setBiometricSensor,
  setWiping,
  startSession,
} = lockSlice.actions;
