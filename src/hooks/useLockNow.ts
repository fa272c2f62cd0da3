/** Returns a function that locks the app, or null when no lock is set. */
export function useLockNow(): (() => void) | null {
  return null;
}
