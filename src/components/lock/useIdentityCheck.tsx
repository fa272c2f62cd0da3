import { ReactNode, useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { checkBiometrics } from '../../store/lockCredentialThunks';
import { Overlay } from '../ui/Overlay';
import { usePrompt } from '../ui/OverlayProvider';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BiometricButton } from './BiometricButton';
import { CurrentPinEntry } from './CurrentPinEntry';

const TITLE = 'Confirm it’s you';

interface IdentityCheckProps {
  onVerified(): void;
  onCancel(): void;
}

function IdentityCheck({ onVerified, onCancel }: IdentityCheckProps): ReactNode {
  const dispatch = useAppDispatch();

  async function promptBiometrics(): Promise<void> {
    if (await dispatch(checkBiometrics(TITLE))) {
      onVerified();
    }
  }

  const promptOnMount = useEffectEvent(promptBiometrics);
  useEffect(() => {
    promptOnMount();
  }, []);

  return (
    <Overlay onClose={onCancel}>
      <Screen>
        <ScreenHeader title={TITLE} exitKind="close" onExit={onCancel} />
        <CurrentPinEntry title="Enter your PIN" onVerified={onVerified}>
          <BiometricButton onPress={promptBiometrics} />
        </CurrentPinEntry>
      </Screen>
    </Overlay>
  );
}

/** Returns a function that asks for biometrics or the PIN. Without a lock, it resolves true. */
export function useIdentityCheck(): () => Promise<boolean> {
  const { lockStatus } = useSettings();
  const showPrompt = usePrompt();
  return async () => {
    if (lockStatus !== 'enabled') {
      return true;
    }
    const result = await showPrompt<true>(close => (
      <IdentityCheck onVerified={() => close(true)} onCancel={() => close()} />
    ));
    return result === true;
  };
}
