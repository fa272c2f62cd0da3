import { ReactNode } from 'react';
import { useSettings } from '../../hooks/useSettings';
import { SwitchRow } from '../ui/SwitchRow';
import { useBiometricLabels } from './useBiometricLabels';

export function BiometricSwitch({ onChange }: { onChange(isOn: boolean): void }): ReactNode {
  const { biometricEnabled } = useSettings();
  const { name, icon } = useBiometricLabels();
  return (
    <SwitchRow
      icon={icon}
      title={`Unlock with ${name}`}
      subtitle="Every face or finger enrolled on this phone will open Daybinder."
      isOn={biometricEnabled}
      onChange={onChange}
    />
  );
}
