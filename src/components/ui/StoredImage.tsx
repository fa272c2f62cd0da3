import { ReactNode } from 'react';
import { Image, ImageProps } from 'react-native';
import { useFileUrl } from '../../hooks/useFileUrl';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the data directory. */
  fileUri: string;
}

export function StoredImage({ fileUri, ...imageProps }: StoredImageProps): ReactNode {
  return (
    <Image accessibilityIgnoresInvertColors source={{ uri: useFileUrl(fileUri) }} {...imageProps} />
  );
}
