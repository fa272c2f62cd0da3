import { ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { BiometricButton } from '../../components/lock/BiometricButton';
import { CurrentPinEntry } from '../../components/lock/CurrentPinEntry';
import { Screen } from '../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { unlockWithBiometrics } from '../../store/lockCredentialThunks';
import { startSession } from '../../store/lockSlice';

const BIOMETRICS_CHANGED_HINT =
  'The faces or fingers saved on this phone changed, so only your PIN works now.';

export function UnlockScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { biometricEnabled } = useSettings();
  const [wasBiometricEnabled] = useState(biometricEnabled);
  // The system refuses a prompt from an app that is not in the foreground.
  const shouldPrompt = useAppSelector(({ lock }) => lock.isBiometricPromptDue && lock.isAppActive);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (shouldPrompt) {
      dispatch(unlockWithBiometrics());
    }
  }, [dispatch, shouldPrompt]);

  return (
    <Screen>
      <CurrentPinEntry
        title="Enter your PIN"
        hint={wasBiometricEnabled && !biometricEnabled ? BIOMETRICS_CHANGED_HINT : undefined}
        submitLabel="Unlock"
        onVerified={() => dispatch(startSession())}
      >
        <BiometricButton onPress={() => dispatch(unlockWithBiometrics())} />
      </CurrentPinEntry>
    </Screen>
  );
}
