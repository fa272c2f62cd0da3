import { AppServices } from '../../types/dependencies';
import { readMirroredSecret } from './mirroredSecret';
import { getRemainingLockoutMs, recordFailedAttempt, resetFailedAttempts } from './pinAttempts';
import { PIN_VERIFIER } from './pinSecrets';

export type PinResult = 'correct' | 'incorrect' | 'lockedOut';

/** Rejects when the verifier or the attempt counter cannot be read or written. */
export async function verifyPin(services: AppServices, pin: string): Promise<PinResult> {
  if ((await getRemainingLockoutMs(services)) > 0) {
    return 'lockedOut';
  }
  const verifier = await readMirroredSecret(services.secretStore, PIN_VERIFIER);
  if (verifier === null) {
    throw new Error('both slots of the PIN verifier are empty');
  }

  // The attempt counts as failed until proven correct, so killing the app gains no extra guess.
  await recordFailedAttempt(services);
  const { hashHex, ...parameters } = verifier;
  if ((await services.crypto.deriveKey({ secret: pin, ...parameters })) !== hashHex) {
    return 'incorrect';
  }
  await resetFailedAttempts(services);
  return 'correct';
}
