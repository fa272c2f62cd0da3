import { PDFPage } from '@cantoo/pdf-lib';
import { CAPTION_COLOR, drawFrame, drawXObject, PageTarget } from './drawing';
import { COLUMN_CAPTION_HEIGHT, layOutImage } from './imageLayout';
import { stripJpegMetadata } from './stripJpegMetadata';

const CAPTION_FONT_SIZE = 8;

export async function appendImage(target: PageTarget, jpegBytes: Uint8Array): Promise<void> {
  const image = await target.document.embedJpg(stripJpegMetadata(jpegBytes));
  const slices = layOutImage(image, target.exhibitBox);
  const pages: PDFPage[] = [];

  slices.forEach(({ pageIndex, imageBox, visibleBox }, index) => {
    pages[pageIndex] ??= target.addPage();
    const page = pages[pageIndex];
    const { x, y, width, height } = imageBox;
    drawXObject(page, image.ref, [width, 0, 0, height, x, y], visibleBox);
    drawFrame(page, visibleBox);
    if (slices.length > 1) {
      page.drawText(`Part ${index + 1} of ${slices.length}`, {
        x: visibleBox.x,
        y: visibleBox.y + visibleBox.height + COLUMN_CAPTION_HEIGHT / 2,
        font: target.captionFont,
        size: CAPTION_FONT_SIZE,
        color: CAPTION_COLOR,
      });
    }
  });
}
