import { GeneratedImage, ImageResizer } from '../../src/types/services/media';
import { createCanvasContext } from './canvas';
import { getFileUrl } from './fileUrls';
import { waitForMediaEvent } from './mediaEvents';
import { readFile } from './opfs';
import { writeCacheFile } from './opfsFileStore';

const VIDEO_FRAME_OPTIONS = { maxWidth: 1200, quality: 90 };

async function writeJpeg(
  source: ImageBitmapSource,
  { maxWidth, quality }: { maxWidth: number; quality: number },
): Promise<GeneratedImage> {
  const bitmap = await createImageBitmap(source);
  const width = Math.min(bitmap.width, maxWidth);
  const height = Math.max(1, Math.round((bitmap.height * width) / bitmap.width));
  const context = createCanvasContext(width, height, '#FFFFFF');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return { path: await writeCacheFile(jpeg, 'jpg'), width, height };
}

export const canvasImageResizer: ImageResizer = {
  resizeImage: async ({ sourcePath, ...options }) => writeJpeg(await readFile(sourcePath), options),
  async extractVideoFrame(sourcePath) {
    const video = document.createElement('video');
    video.src = getFileUrl(sourcePath);
    await waitForMediaEvent(video, 'loadedmetadata');
    // A detached video element has a drawable frame only after a seek.
    video.currentTime = 0.001;
    await waitForMediaEvent(video, 'seeked');
    return writeJpeg(video, VIDEO_FRAME_OPTIONS);
  },
};
