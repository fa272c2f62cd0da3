import { Biometrics } from '../../src/types/services/security';
import { getDeviceSettings } from './deviceSettings';

const CREDENTIAL_KEY = 'biometricCredential';

/** A phone invalidates the credential when another face or finger is enrolled. */
export function invalidateBiometricCredential(): void {
  localStorage.removeItem(CREDENTIAL_KEY);
}

export const simulatedBiometrics: Biometrics = {
  async getSensor() {
    switch (getDeviceSettings().biometrics) {
      case 'none':
        return { status: 'unavailable' };
      case 'lockedOut':
        return { status: 'lockedOut' };
      default:
        return { status: 'available', kind: 'faceId' };
    }
  },
  createCredential: async () => localStorage.setItem(CREDENTIAL_KEY, 'valid'),
  deleteCredential: async () => invalidateBiometricCredential(),
  async authenticate() {
    if (localStorage.getItem(CREDENTIAL_KEY) === null) {
      return 'invalidated';
    }
    return getDeviceSettings().biometrics === 'enrolled' ? 'success' : 'failed';
  },
};
