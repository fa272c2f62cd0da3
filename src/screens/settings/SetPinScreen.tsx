import { ReactNode, useState } from 'react';
import { CurrentPinEntry } from '../../components/lock/CurrentPinEntry';
import { NewPinEntry } from '../../components/lock/NewPinEntry';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { savePin } from '../../store/lockCredentialThunks';
import { selectIsLockEnabled } from '../../store/lockSelectors';
import { showToast } from '../../store/toastSlice';
import { ScreenProps } from '../../types/routes';

/** Sets the first PIN, or changes the current one after asking for it. */
export function SetPinScreen({ navigation }: ScreenProps<'SetPin'>): ReactNode {
  const dispatch = useAppDispatch();
  const [isChange] = useState(useAppSelector(selectIsLockEnabled));
  const [needsCurrentPin, setNeedsCurrentPin] = useState(isChange);

  async function submitNewPin(pin: string): Promise<void> {
    await dispatch(savePin(pin));
    dispatch(showToast({ tone: 'success', message: isChange ? 'PIN changed' : 'PIN set' }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={isChange ? 'Change PIN' : 'Set a PIN'} exitKind="close" />
      {needsCurrentPin ? (
        <CurrentPinEntry
          title="Enter your current PIN"
          onVerified={() => setNeedsCurrentPin(false)}
        />
      ) : (
        <NewPinEntry
          title={isChange ? 'Choose a new PIN' : 'Choose a PIN'}
          onConfirmed={submitNewPin}
        />
      )}
    </Screen>
  );
}
