import { ReactNode, useState } from 'react';
import { Image } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useServices } from '../../../context/ServicesContext';
import { MeasuredView } from './MeasuredView';
import { UnsupportedFileNotice } from './UnsupportedFileNotice';

// A long screenshot starts as a narrow strip.
export const MAX_ZOOM_SCALE = 16;

/** Android decodes an image at the size of its view, which would blur when zoomed. */
export const ZOOMABLE_IMAGE_PROPS = {
  resizeMode: 'contain',
  resizeMethod: 'resize',
  resizeMultiplier: 2,
} as const;

export function ImagePreview({ path, label }: { path: string; label: string }): ReactNode {
  const { fileStore } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <UnsupportedFileNotice kind="image" />;
  }
  return (
    <MeasuredView>
      {size => (
        <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
          <Image
            {...ZOOMABLE_IMAGE_PROPS}
            accessible
            accessibilityIgnoresInvertColors
            aria-label={label}
            source={{ uri: fileStore.getFileUrl(path) }}
            onError={() => setHasFailed(true)}
            style={size}
          />
        </ResumableZoom>
      )}
    </MeasuredView>
  );
}
