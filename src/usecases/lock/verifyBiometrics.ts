import { getSettings } from '../../repositories/settingsRepository';
import { AppDependencies } from '../../types/dependencies';
import { disableBiometrics } from './disableBiometrics';

/** Resolves true after a successful scan. A removed or changed enrollment turns biometrics off. */
export async function verifyBiometrics(
  dependencies: AppDependencies,
  promptMessage: string,
): Promise<boolean> {
  const { biometrics, database } = dependencies;
  if (!(await getSettings(database)).biometricEnabled) {
    return false;
  }
  const { status } = await biometrics.getSensor();
  const result = status === 'available' ? await biometrics.authenticate(promptMessage) : status;
  if (result === 'unavailable' || result === 'invalidated') {
    await disableBiometrics(dependencies);
  }
  return result === 'success';
}
