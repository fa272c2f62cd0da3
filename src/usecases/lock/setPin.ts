import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../constants/pin';
import { updateSettings } from '../../repositories/settingsRepository';
import { AppDependencies } from '../../types/dependencies';
import { AppError } from '../../utils/errors';
import { writeMirroredSecret } from './mirroredSecret';
import { resetFailedAttempts } from './pinAttempts';
import { PIN_VERIFIER } from './pinSecrets';

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const SALT_BYTE_COUNT = 16;
const ITERATION_COUNT = 600_000;

/** Sets or replaces the PIN and enables the lock. The caller has verified any current PIN. */
export async function setPin(dependencies: AppDependencies, pin: string): Promise<void> {
  const { crypto, database, secretStore } = dependencies;
  if (!PIN_PATTERN.test(pin)) {
    throw new AppError('invalidPin', `pin does not match ${PIN_PATTERN}`);
  }
  const parameters = {
    saltHex: crypto.createRandomHex(SALT_BYTE_COUNT),
    iterationCount: ITERATION_COUNT,
  };
  const hashHex = await crypto.deriveKey({ secret: pin, ...parameters });

  await resetFailedAttempts(dependencies);
  // In the opposite order, a kill would leave a lock that no PIN opens.
  await writeMirroredSecret(secretStore, PIN_VERIFIER, { ...parameters, hashHex });
  await updateSettings(database, { lockStatus: 'enabled' });
}
