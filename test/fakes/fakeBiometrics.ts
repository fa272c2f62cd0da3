import { BiometricResult, Biometrics, BiometricSensor } from '../../src/types/services/security';

export interface FakeBiometrics extends Biometrics {
  sensor: BiometricSensor;
  scanResult: BiometricResult;
  /** Set to false to simulate a new enrollment. */
  hasCredential: boolean;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    sensor: { status: 'unavailable' },
    scanResult: 'success',
    hasCredential: false,
    getSensor: async () => biometrics.sensor,
    async createCredential() {
      biometrics.hasCredential = true;
    },
    async deleteCredential() {
      biometrics.hasCredential = false;
    },
    authenticate: async () => (biometrics.hasCredential ? biometrics.scanResult : 'invalidated'),
  };
  return biometrics;
}
