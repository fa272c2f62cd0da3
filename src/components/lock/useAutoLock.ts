import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { refreshBiometricSensor } from '../../store/lockCredentialThunks';
import { endSession } from '../../store/lockSlice';
import { handleLifecycleState } from '../../store/lockThunks';

/** Passes lifecycle changes to the lock. */
export function useAutoLock(): void {
  const dispatch = useAppDispatch();
  const { lifecycle, getSystemUiAllowanceMs } = useServices();

  useEffect(() => {
    dispatch(refreshBiometricSensor());
    const unsubscribe = lifecycle.subscribeToState(state =>
      dispatch(handleLifecycleState(state, getSystemUiAllowanceMs())),
    );
    return () => {
      unsubscribe();
      // An error boundary can unmount the caller, after which no timeout would be noticed.
      dispatch(endSession());
    };
  }, [dispatch, getSystemUiAllowanceMs, lifecycle]);
}
