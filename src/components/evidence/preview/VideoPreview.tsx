import { useIsFocused } from '@react-navigation/native';
import { ReactNode, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { UnsupportedFileNotice } from './UnsupportedFileNotice';

export function VideoPreview({ path }: { path: string }): ReactNode {
  const { fileStore, views } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  // A covered screen stays mounted, and its video would keep playing.
  const isFocused = useIsFocused();

  if (hasFailed) {
    return <UnsupportedFileNotice kind="video" />;
  }
  return (
    isFocused && (
      <views.VideoView url={fileStore.getFileUrl(path)} onError={() => setHasFailed(true)} />
    )
  );
}
