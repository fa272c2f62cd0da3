import { selectIsLockEnabled } from '../store/lockSelectors';
import { lockNow } from '../store/lockThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns a function that locks the app, or null when no lock is set. */
export function useLockNow(): (() => void) | null {
  const dispatch = useAppDispatch();
  return useAppSelector(selectIsLockEnabled) ? () => dispatch(lockNow()) : null;
}
