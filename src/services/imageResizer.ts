import NativeResizer from '@bam.tech/react-native-image-resizer';
import { Image, Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { ImageResizer } from '../types/services/media';
import { toFileUrl, toPath } from './fileUrls';

// A bitmap of 1200 x 30,000 pixels takes 144 MB.
const MAX_OUTPUT_HEIGHT = 30_000;
// The library applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
// With an output path, iOS writes below Documents instead of the cache.
const OUTPUT_PATH = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage({ sourcePath, maxWidth, quality }) {
    // Android reads the EXIF orientation from a URL but not from a path.
    const url = toFileUrl(sourcePath);
    // The library fits both dimensions, so the height must follow from the upright aspect ratio.
    const uprightSize = await Image.getSize(url);
    const width = Math.min(maxWidth, uprightSize.width);
    const height = (uprightSize.height * width) / uprightSize.width;
    // Outside this range the library crashes instead of rejecting. An undecodable file gives NaN.
    if (!(height >= 1 && height <= MAX_OUTPUT_HEIGHT)) {
      throw new Error(`output height ${height} is outside 1 to ${MAX_OUTPUT_HEIGHT}`);
    }

    const image = await NativeResizer.createResizedImage(
      url,
      width,
      Math.ceil(height),
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_PATH,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path: image.path, width: image.width, height: image.height };
  },

  async extractVideoFrame(sourcePath) {
    // iOS treats a file URL as a path, and Android treats a path as a remote address.
    const url = Platform.OS === 'ios' ? sourcePath : toFileUrl(sourcePath);
    const { path, width, height } = await createThumbnail({ url, format: 'jpeg' });
    return { path: toPath(path), width, height };
  },
};
