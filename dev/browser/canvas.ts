export function createCanvasContext(
  width: number,
  height: number,
  backgroundColor: string,
): OffscreenCanvasRenderingContext2D {
  // Every canvas is encoded once, which is faster when its pixels are not on the GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`cannot create a canvas of ${width}x${height} pixels`);
  }
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  return context;
}
