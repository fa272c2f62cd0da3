import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useShareFilesMutation } from '../../store/shareApi';
import { ShareRequest } from '../../usecases/files/shareFiles';
import { useLegalReminder } from './useLegalReminder';

/** Returns a function that opens the system share sheet after the legal reminder. */
export function useShareFiles(): (request: ShareRequest) => Promise<void> {
  const confirmLegalReminder = useLegalReminder();
  const showOutcome = useOutcomeToast();
  const [shareFiles] = useShareFilesMutation();

  return async request => {
    if (await confirmLegalReminder()) {
      await showOutcome(shareFiles(request).unwrap());
    }
  };
}
