import { createCanvasContext } from '../../browser/canvas';

const WIDTH = 1600;
const HEIGHT = 1200;

export type PictureName = 'ceiling' | 'garage' | 'house' | 'kitchen';

export async function createPhoto(pictureName: PictureName): Promise<Blob> {
  const image = new Image();
  image.src = new URL(`../pictures/${pictureName}.svg`, import.meta.url).href;
  await image.decode();
  const context = createCanvasContext(WIDTH, HEIGHT, '#FFFFFF');
  context.drawImage(image, 0, 0, WIDTH, HEIGHT);
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
