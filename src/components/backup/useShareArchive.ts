import { useAppDispatch } from '../../hooks/useAppStore';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useShareArchiveMutation } from '../../store/backupApi';
import { CreatedBackupStep, CreatedOriginalsStep, updateFlow } from '../../store/backupSlice';
import { useIdentityCheck } from '../lock/useIdentityCheck';
import { useLegalReminder } from '../sharing/useLegalReminder';

/** Returns a function that opens the share sheet after the legal reminder and the identity check. */
export function useShareArchive(
  flowName: 'backup' | 'originals',
  step: CreatedBackupStep | CreatedOriginalsStep,
): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirmLegalReminder = useLegalReminder();
  const checkIdentity = useIdentityCheck();
  const showOutcome = useOutcomeToast();
  const [shareArchive] = useShareArchiveMutation();

  return async () => {
    if ((await confirmLegalReminder()) && (await checkIdentity())) {
      dispatch(updateFlow({ flowName, step: { ...step, name: 'shared' } }));
      await showOutcome(shareArchive(step.archive).unwrap());
    }
  };
}
