import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { refreshBiometricSensor } from '../../store/lockCredentialThunks';
import { endSession } from '../../store/lockSlice';
import { handleLifecycleState, lockAfterStall } from '../../store/lockThunks';

const HEARTBEAT_INTERVAL_MS = 5000;

/** Reports lifecycle changes and stalls of the JavaScript thread to the lock. */
export function useAutoLock(): void {
  const dispatch = useAppDispatch();
  const { clock, lifecycle, getSystemUiAllowanceMs } = useServices();

  useEffect(() => {
    let lastHeartbeatAt = clock.now();
    function recordHeartbeat(): void {
      dispatch(lockAfterStall(clock.now() - lastHeartbeatAt - HEARTBEAT_INTERVAL_MS));
      lastHeartbeatAt = clock.now();
    }

    dispatch(refreshBiometricSensor());
    const interval = setInterval(recordHeartbeat, HEARTBEAT_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToState(state => {
      recordHeartbeat();
      dispatch(handleLifecycleState(state, getSystemUiAllowanceMs()));
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
      // An error boundary can unmount the caller, after which no timeout would be noticed.
      dispatch(endSession());
    };
  }, [clock, dispatch, getSystemUiAllowanceMs, lifecycle]);
}
