import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { selectIsLockEnabled } from '../../store/lockSelectors';
import { useSetBiometricEnabledMutation } from '../../store/settingsApi';
import { BiometricSwitch } from '../lock/BiometricSwitch';
import { useIdentityCheck } from '../lock/useIdentityCheck';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ChoiceRow } from './ChoiceRow';

const AUTO_LOCK_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: 60, label: 'After 1 minute' },
  { value: 300, label: 'After 5 minutes' },
] as const;

export function LockSettings(): ReactNode {
  const navigation = useNavigation();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const hasSensor = useAppSelector(state => state.lock.biometricSensor.status !== 'unavailable');
  const [setBiometricEnabled] = useSetBiometricEnabledMutation();
  const checkIdentity = useIdentityCheck();
  const showOutcome = useOutcomeToast();

  async function toggleBiometrics(isOn: boolean): Promise<void> {
    // Without the PIN, a moment with the unlocked app would let someone admit their own finger.
    if (!isOn || (await checkIdentity())) {
      await showOutcome(setBiometricEnabled(isOn).unwrap());
    }
  }

  return (
    <Section title="Lock">
      {!isLockEnabled && (
        <Banner
          tone="warning"
          icon="lock-open-variant-outline"
          message="No lock is set. Anyone who picks up this phone can read or delete your cases."
        />
      )}
      <RowGroup>
        <ListRow
          icon="dialpad"
          title={isLockEnabled ? 'Change PIN' : 'Set a PIN'}
          hasChevron
          onPress={() => navigation.navigate('SetPin')}
        />
        {isLockEnabled && hasSensor && <BiometricSwitch onChange={toggleBiometrics} />}
        {isLockEnabled && (
          <ChoiceRow
            settingName="autoLockSeconds"
            icon="timer-lock-outline"
            title="Auto-lock"
            message="How soon Daybinder locks after you leave it. Picking or sharing a file always gets up to 1 minute."
            options={AUTO_LOCK_OPTIONS}
          />
        )}
      </RowGroup>
    </Section>
  );
}
