import { ReactNode, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { UnsupportedFileNotice } from './UnsupportedFileNotice';

export function VideoPreview({ path }: { path: string }): ReactNode {
  const { fileStore, views } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <UnsupportedFileNotice kind="video" />
  ) : (
    <views.VideoView url={fileStore.getFileUrl(path)} onError={() => setHasFailed(true)} />
  );
}
