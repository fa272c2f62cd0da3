import { useAppSelector } from '../../hooks/useAppStore';
import { BiometricKind } from '../../types/services/security';
import { IconName } from '../ui/Icon';

interface BiometricLabels {
  /** Completes "Unlock with …". */
  name: string;
  icon: IconName;
}

const LABELS: Record<BiometricKind, BiometricLabels> = {
  faceId: { name: 'Face ID', icon: 'face-recognition' },
  touchId: { name: 'Touch ID', icon: 'fingerprint' },
  generic: { name: 'fingerprint or face', icon: 'fingerprint' },
};

export function useBiometricLabels(): BiometricLabels {
  const sensor = useAppSelector(state => state.lock.biometricSensor);
  return LABELS[sensor.status === 'available' ? sensor.kind : 'generic'];
}
