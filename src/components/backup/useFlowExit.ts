import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { closeFlow } from '../../store/backupFlowThunks';
import { FlowName } from '../../store/backupSlice';
import { useConfirm } from '../ui/useConfirm';

const STOP_CONFIRMATION = {
  title: 'Stop and leave?',
  message: 'This has not finished. Your cases stay as they are.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

const UNSAVED_BACKUP_CONFIRMATION = {
  title: 'Leave without a saved backup?',
  message: 'A backup only counts once you confirm that the file is saved outside Daybinder.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  isDestructive: true,
};

/** Returns a function that closes the flow, after a question if work would be lost. */
export function useFlowExit(flowName: FlowName): (onClosed: () => void) => Promise<void> {
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const confirmation = useAppSelector(state => {
    const { percent, step } = state.backup[flowName];
    if (percent !== null) {
      return STOP_CONFIRMATION;
    }
    return flowName === 'backup' && step.name !== 'start' && step.name !== 'done'
      ? UNSAVED_BACKUP_CONFIRMATION
      : null;
  });

  return async onClosed => {
    if (confirmation === null || (await confirmAction(confirmation))) {
      await dispatch(closeFlow(flowName));
      onClosed();
    }
  };
}
