import { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { Button } from '../ui/Button';
import { RecorderNotice } from './RecorderNotice';

export function MicrophoneDeniedNotice(): ReactNode {
  const { permissions } = useServices();
  const showOutcome = useOutcomeToast();
  return (
    <RecorderNotice
      icon="microphone-off"
      title="Microphone access is off"
      message="Daybinder needs the microphone to record. It listens only after you tap Record, and the sound stays on this phone."
    >
      <Button
        label="Open Settings"
        icon="cog-outline"
        onPress={() => showOutcome(permissions.openSystemSettings())}
      />
    </RecorderNotice>
  );
}
