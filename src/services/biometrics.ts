import { Platform } from 'react-native';
import NativeBiometrics, { BiometryType } from 'react-native-biometrics';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { BiometricKind, Biometrics, BiometricSensor } from '../types/services/security';

const KEYCHAIN_SERVICE = 'biometricCredential';
const SENSOR_KINDS: Record<BiometryType, BiometricKind> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'generic',
};
// LAErrorBiometryLockout on iOS, and a sensor that is busy on Android.
const TEMPORARY_ERROR_PATTERN = /Code=-8\b|BIOMETRIC_ERROR_HW_UNAVAILABLE/;
// The library has no error codes. This message means that the key could not be loaded.
const UNUSABLE_KEY_MESSAGE = 'Error generating signature';

const nativeBiometrics = new NativeBiometrics({ allowDeviceCredentials: false });

async function getSensor(): Promise<BiometricSensor> {
  const { available, biometryType, error } = await nativeBiometrics.isSensorAvailable();
  if (available) {
    return { status: 'available', kind: SENSOR_KINDS[biometryType ?? 'Biometrics'] };
  }
  return { status: TEMPORARY_ERROR_PATTERN.test(error ?? '') ? 'lockedOut' : 'unavailable' };
}

/** Uses the keychain, because react-native-biometrics' iOS keys accept a face enrolled later. */
const iosBiometrics: Biometrics = {
  getSensor,
  async createCredential() {
    await setGenericPassword(KEYCHAIN_SERVICE, 'enabled', {
      service: KEYCHAIN_SERVICE,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    });
  },
  async deleteCredential() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
  async authenticate(promptMessage) {
    try {
      const credentials = await getGenericPassword({
        service: KEYCHAIN_SERVICE,
        authenticationPrompt: { title: promptMessage },
      });
      return credentials ? 'success' : 'invalidated';
    } catch {
      return 'failed';
    }
  },
};

/** Signs with a Keystore key, which a new enrollment invalidates. `simplePrompt` has no key. */
const androidBiometrics: Biometrics = {
  getSensor,
  async createCredential() {
    await nativeBiometrics.createKeys();
  },
  async deleteCredential() {
    await nativeBiometrics.deleteKeys();
  },
  async authenticate(promptMessage) {
    try {
      const result = await nativeBiometrics.createSignature({ promptMessage, payload: 'unlock' });
      return result.success ? 'success' : 'failed';
    } catch (error) {
      const isKeyUnusable = error instanceof Error && error.message.includes(UNUSABLE_KEY_MESSAGE);
      return isKeyUnusable ? 'invalidated' : 'failed';
    }
  },
};

export function getBiometrics(): Biometrics {
  return Platform.OS === 'ios' ? iosBiometrics : androidBiometrics;
}
