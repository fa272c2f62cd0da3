import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { ImageResizer } from '../../src/types/services/media';

// The operation cache would keep decoded images in memory and source files open.
sharp.cache(false);

export function createSharpImageResizer(outputDirectory: string): ImageResizer {
  return {
    async resizeImage({ sourcePath, maxWidth, quality }) {
      const path = join(outputDirectory, `${randomUUID()}.jpg`);
      const { width, height } = await sharp(sourcePath)
        .autoOrient()
        .resize({ width: maxWidth, withoutEnlargement: true })
        .flatten({ background: '#FFFFFF' })
        .jpeg({ quality })
        .toFile(path);
      return { path, width, height };
    },
    async extractVideoFrame() {
      throw new Error('sharp has no video decoder');
    },
  };
}
