import { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../ui/Button';
import { useBiometricLabels } from './useBiometricLabels';

/** Renders nothing unless biometrics are turned on and usable. */
export function BiometricButton({ onPress }: { onPress(): void }): ReactNode {
  const { biometricEnabled } = useSettings();
  const { name, icon } = useBiometricLabels();
  const sensorStatus = useAppSelector(state => state.lock.biometricSensor.status);
  if (!biometricEnabled || sensorStatus !== 'available') {
    return null;
  }
  return <Button label={`Use ${name}`} icon={icon} variant="text" onPress={onPress} />;
}
