import { createPhoto, PictureName } from './photo';

const DURATION_MS = 2000;
const FRAME_INTERVAL_MS = 50;
const WIDTH = 640;
const HEIGHT = 480;
const ZOOM = 1.2;

/** Records a pan across a picture. MediaRecorder encodes in real time, so the clip is short. */
export async function createVideo(pictureName: PictureName): Promise<Blob> {
  const bitmap = await createImageBitmap(await createPhoto(pictureName));
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d', { alpha: false });
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
  const video = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });

  // The encoder starts only after it has received frames.
  let startedAtMs = Infinity;
  recorder.onstart = () => {
    startedAtMs = performance.now();
  };
  recorder.start();
  let progress = 0;
  while (progress < 1) {
    context?.drawImage(bitmap, (1 - ZOOM) * WIDTH * progress, 0, WIDTH * ZOOM, HEIGHT * ZOOM);
    await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
    progress = Math.max(0, performance.now() - startedAtMs) / DURATION_MS;
  }
  recorder.stop();
  return video;
}
