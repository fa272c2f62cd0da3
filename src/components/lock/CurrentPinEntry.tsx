import { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { checkPin } from '../../store/lockCredentialThunks';
import { formatDuration } from '../../utils/format';
import { logError } from '../../utils/logger';
import { PinEntry, PinEntryProps } from './PinEntry';
import { usePinLockout } from './usePinLockout';

const LOCKOUT_MESSAGE = 'Too many wrong PINs.';

interface CurrentPinEntryProps extends Omit<PinEntryProps, 'disabledMessage' | 'onSubmit'> {
  onVerified(): void;
}

/** Every PIN prompt is this component, so all of them share one attempt counter. */
export function CurrentPinEntry({ onVerified, ...entryProps }: CurrentPinEntryProps): ReactNode {
  const dispatch = useAppDispatch();
  const { remainingSeconds, refreshLockout } = usePinLockout();
  const isLockedOut = remainingSeconds > 0;
  const countdown = `${LOCKOUT_MESSAGE}\nTry again in ${formatDuration(remainingSeconds * 1000)}.`;
  useAnnouncement(isLockedOut ? LOCKOUT_MESSAGE : undefined);

  async function submitPin(pin: string): Promise<string | null> {
    try {
      const result = await dispatch(checkPin(pin));
      if (result === 'correct') {
        onVerified();
        return null;
      }
      await refreshLockout();
      return result === 'incorrect' ? 'Wrong PIN. Try again.' : null;
    } catch (error) {
      logError('checkPin', error);
      return 'Your PIN could not be checked. Free some storage or restart the phone.';
    }
  }

  return (
    <PinEntry
      {...entryProps}
      disabledMessage={isLockedOut ? countdown : undefined}
      onSubmit={submitPin}
    />
  );
}
