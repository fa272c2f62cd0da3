import { ReactNode } from 'react';
import { PrivacyCover } from '../../components/lock/PrivacyCover';
import { useAutoLock } from '../../components/lock/useAutoLock';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { selectIsLocked } from '../../store/lockSelectors';
import { BiometricOfferScreen } from './BiometricOfferScreen';
import { LockSetupScreen } from './LockSetupScreen';
import { NoticeScreen } from './NoticeScreen';
import { UnlockScreen } from './UnlockScreen';
import { WipeProgressScreen } from './WipeProgressScreen';

/** Mounts `children` only after the first run and while the app is unlocked. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  useAutoLock();
  return (
    <PrivacyCover>
      <GateContent>{children}</GateContent>
    </PrivacyCover>
  );
}

function GateContent({ children }: { children: ReactNode }): ReactNode {
  const { disclaimerAcceptedAt, lockStatus } = useSettings();
  const isLocked = useAppSelector(selectIsLocked);
  const isWiping = useAppSelector(state => state.lock.isWiping);
  const isBiometricOfferOpen = useAppSelector(state => state.lock.isBiometricOfferOpen);

  if (isWiping) {
    return <WipeProgressScreen />;
  }
  if (isLocked) {
    return <UnlockScreen />;
  }
  if (disclaimerAcceptedAt === null) {
    return <NoticeScreen />;
  }
  if (lockStatus === 'notSetUp') {
    return <LockSetupScreen />;
  }
  return lockStatus === 'enabled' && isBiometricOfferOpen ? <BiometricOfferScreen /> : children;
}
