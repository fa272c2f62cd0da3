import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useShareArchiveMutation } from '../../store/backupApi';
import { ExportedArchive } from '../../types/backup';
import { useIdentityCheck } from '../lock/useIdentityCheck';
import { useLegalReminder } from '../sharing/useLegalReminder';

/**
 * Returns a function that opens the share sheet after the legal reminder and the identity check.
 * It resolves true once the sheet has been shown.
 */
export function useShareArchive(): (archive: ExportedArchive) => Promise<boolean> {
  const confirmLegalReminder = useLegalReminder();
  const checkIdentity = useIdentityCheck();
  const showOutcome = useOutcomeToast();
  const [shareArchive] = useShareArchiveMutation();

  return async archive =>
    (await confirmLegalReminder()) &&
    (await checkIdentity()) &&
    showOutcome(shareArchive(archive).unwrap());
}
