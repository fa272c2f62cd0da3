import { updateSettings } from '../../repositories/settingsRepository';
import { AppDependencies } from '../../types/dependencies';
import { AppError } from '../../utils/errors';

/** Takes one scan, so that iOS asks for the Face ID permission now and not on the lock screen. */
export async function enableBiometrics({ biometrics, database }: AppDependencies): Promise<void> {
  await biometrics.createCredential();
  const result = await biometrics.authenticate('Confirm it’s you');
  if (result !== 'success') {
    await biometrics.deleteCredential();
    throw new AppError('biometricsNotConfirmed', `authenticate returned ${result}`);
  }
  await updateSettings(database, { biometricEnabled: true });
}
