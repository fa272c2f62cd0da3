import { ReactNode, useState } from 'react';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../constants/pin';
import { logError } from '../../utils/logger';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PinEntry } from './PinEntry';

const RECOVERY_WARNING = 'A forgotten PIN cannot be recovered.';

interface NewPinEntryProps {
  title: string;
  onConfirmed(pin: string): Promise<void>;
}

/** Takes a new PIN twice. */
export function NewPinEntry({ title, onConfirmed }: NewPinEntryProps): ReactNode {
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function submitFirstPin(pin: string): Promise<null> {
    setFirstPin(pin);
    return null;
  }

  async function submitSecondPin(pin: string): Promise<string | null> {
    if (pin !== firstPin) {
      setFirstPin(null);
      return 'The two PINs did not match. Choose one again.';
    }
    try {
      await onConfirmed(pin);
      return null;
    } catch (error) {
      logError('savePin', error);
      return 'The PIN could not be saved. Enter it once more to try again.';
    }
  }

  // Both branches are one PinEntry instance, which keeps the mismatch error across the steps.
  return firstPin === null ? (
    <PinEntry
      title={title}
      hint={`${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits that the other party cannot guess. No birthdays or phone passcode.`}
      onSubmit={submitFirstPin}
    >
      <AppText variant="smallMedium" color="warning" align="center">
        {RECOVERY_WARNING}
      </AppText>
    </PinEntry>
  ) : (
    <PinEntry
      title="Enter it again"
      hint={`Be sure that you will remember it. ${RECOVERY_WARNING}`}
      onSubmit={submitSecondPin}
    >
      <Button label="Choose a different PIN" variant="text" onPress={() => setFirstPin(null)} />
    </PinEntry>
  );
}
