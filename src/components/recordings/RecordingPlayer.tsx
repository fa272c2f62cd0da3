import { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { Recording } from '../../types/recording';
import { resolveDataPath } from '../../utils/paths';
import { AudioPlayer } from '../audio/AudioPlayer';

export function RecordingPlayer({ recording }: { recording: Recording }): ReactNode {
  const { fileStore } = useServices();
  return (
    <AudioPlayer
      path={resolveDataPath(fileStore, recording.fileUri)}
      durationMs={recording.durationMs}
    />
  );
}
