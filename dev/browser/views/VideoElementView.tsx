import { CSSProperties, ReactElement } from 'react';
import { VideoViewProps } from '../../../src/types/services/views';

export function VideoElementView({ url, onError }: VideoViewProps): ReactElement {
  return <video src={url} controls playsInline onError={() => onError()} style={videoStyle} />;
}

const videoStyle: CSSProperties = { flex: '1 1 0', minHeight: 0, width: '100%' };
