import { updateSettings } from '../../repositories/settingsRepository';
import { AppDependencies } from '../../types/dependencies';

export async function disableBiometrics({ biometrics, database }: AppDependencies): Promise<void> {
  await updateSettings(database, { biometricEnabled: false });
  await biometrics.deleteCredential();
}
