import { ReactNode, useEffect } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { hideToast } from '../../store/toastSlice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ReportFailureProps {
  reason: string | null;
  onRetry(): void;
}

export function ReportFailure({ reason, onRetry }: ReportFailureProps): ReactNode {
  const dispatch = useAppDispatch();
  // The job's error toast is for a user on another screen. Here it would cover Retry.
  useEffect(() => {
    dispatch(hideToast());
  }, [dispatch]);

  return (
    <EmptyState
      illustration="error"
      title={reason ?? 'This report failed'}
      message="No file was made, and your case is safe. Retry uses the same choices."
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
