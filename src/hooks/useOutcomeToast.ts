import { showToast } from '../store/toastSlice';
import { getUserMessage } from '../utils/errors';
import { useAppDispatch } from './useAppStore';

type ShowOutcome = (action: Promise<unknown>, successMessage?: string) => Promise<boolean>;

/** Returns a function that awaits `action`, shows its outcome as a toast and resolves its success. */
export function useOutcomeToast(): ShowOutcome {
  const dispatch = useAppDispatch();
  return async (action, successMessage) => {
    try {
      await action;
    } catch (error) {
      dispatch(showToast({ tone: 'error', message: getUserMessage(error) }));
      return false;
    }
    if (successMessage !== undefined) {
      dispatch(showToast({ tone: 'success', message: successMessage }));
    }
    return true;
  };
}
