/* Mocks @bam.tech/react-native-image-resizer in `contain` mode. */
import { Image } from 'react-native';

export const createResizedImage = jest.fn(async (url: string, width: number, height: number) => {
  const source = await Image.getSize(url);
  const scale = Math.min(width / source.width, height / source.height);
  return {
    path: '/cache/resized.JPEG',
    width: Math.round(source.width * scale),
    height: Math.round(source.height * scale),
  };
});

export default { createResizedImage };
