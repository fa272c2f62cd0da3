import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { loadRemainingLockoutMs } from '../../store/lockCredentialThunks';
import { logError } from '../../utils/logger';

const COUNTDOWN_INTERVAL_MS = 1000;

interface PinLockout {
  /** 0 when a PIN may be entered. */
  remainingSeconds: number;
  refreshLockout(): Promise<void>;
}

/** Counts the stored lockout down for display. `verifyPin` is what enforces it. */
export function usePinLockout(): PinLockout {
  const dispatch = useAppDispatch();
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isLockedOut = remainingSeconds > 0;

  const refreshLockout = useCallback(
    () =>
      dispatch(loadRemainingLockoutMs()).then(
        remainingMs => setRemainingSeconds(Math.ceil(remainingMs / 1000)),
        error => logError('loadRemainingLockoutMs', error),
      ),
    [dispatch],
  );

  useEffect(() => {
    refreshLockout();
  }, [refreshLockout]);

  useEffect(() => {
    if (isLockedOut) {
      const interval = setInterval(refreshLockout, COUNTDOWN_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isLockedOut, refreshLockout]);

  return { remainingSeconds, refreshLockout };
}
