import { AppServices } from '../../types/dependencies';
import { readMirroredSecret, writeMirroredSecret } from './mirroredSecret';
import { NO_FAILED_ATTEMPTS, PIN_ATTEMPTS, PinAttempts } from './pinSecrets';

const LOCKOUT_THRESHOLD = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

function getLockoutDurationMs(failedAttempts: number): number {
  return failedAttempts < LOCKOUT_THRESHOLD
    ? 0
    : Math.min(FIRST_LOCKOUT_MS * 2 ** (failedAttempts - LOCKOUT_THRESHOLD), MAX_LOCKOUT_MS);
}

async function readAttempts({ secretStore }: AppServices): Promise<PinAttempts> {
  return (await readMirroredSecret(secretStore, PIN_ATTEMPTS)) ?? NO_FAILED_ATTEMPTS;
}

/** Stores the counter and starts the lockout that belongs to it. */
function writeAttempts({ clock, secretStore }: AppServices, failedAttempts: number): Promise<void> {
  const durationMs = getLockoutDurationMs(failedAttempts);
  return writeMirroredSecret(secretStore, PIN_ATTEMPTS, {
    failedAttempts,
    lockoutUntil: durationMs === 0 ? null : clock.now() + durationMs,
  });
}

export async function recordFailedAttempt(services: AppServices): Promise<void> {
  const { failedAttempts } = await readAttempts(services);
  await writeAttempts(services, failedAttempts + 1);
}

export function resetFailedAttempts(services: AppServices): Promise<void> {
  return writeAttempts(services, 0);
}

/** Resolves 0 when a PIN may be entered. */
export async function getRemainingLockoutMs(services: AppServices): Promise<number> {
  const { failedAttempts, lockoutUntil } = await readAttempts(services);
  const remainingMs = lockoutUntil === null ? 0 : lockoutUntil - services.clock.now();
  const durationMs = getLockoutDurationMs(failedAttempts);
  if (remainingMs > durationMs) {
    // The clock was set back, so the stored deadline could be years away.
    await writeAttempts(services, failedAttempts);
    return durationMs;
  }
  return Math.max(remainingMs, 0);
}
