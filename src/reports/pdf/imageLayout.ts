import { Box } from '../pageLayout';

/** In points. The text of a phone screenshot is hard to read at a smaller width. */
const MIN_READABLE_WIDTH = 200;
const COLUMNS_PER_PAGE = 2;
const COLUMN_GAP = 16;
export const COLUMN_CAPTION_HEIGHT = 12;
/** Repeated at the top of the next column, so that a line of text at a cut is whole in one. */
const COLUMN_OVERLAP = 16;

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageSlice {
  pageIndex: number;
  /** The position of the whole image. */
  imageBox: Box;
  /** The part of `imageBox` that this slice shows. */
  visibleBox: Box;
}

function layOutColumns(image: ImageSize, box: Box): ImageSlice[] {
  const columnWidth = (box.width - COLUMN_GAP * (COLUMNS_PER_PAGE - 1)) / COLUMNS_PER_PAGE;
  const columnHeight = box.height - COLUMN_CAPTION_HEIGHT;
  const top = box.y + columnHeight;
  const width = Math.min(columnWidth, image.width);
  const height = (image.height * width) / image.width;
  const stride = columnHeight - COLUMN_OVERLAP;
  const sliceCount = Math.ceil((height - COLUMN_OVERLAP) / stride);

  return Array.from({ length: sliceCount }, (_value, index) => {
    const x = box.x + (index % COLUMNS_PER_PAGE) * (columnWidth + COLUMN_GAP);
    const remainingHeight = height - index * stride;
    const visibleHeight = Math.min(columnHeight, remainingHeight);
    return {
      pageIndex: Math.floor(index / COLUMNS_PER_PAGE),
      imageBox: { x, y: top - remainingHeight, width, height },
      visibleBox: { x, y: top - visibleHeight, width, height: visibleHeight },
    };
  });
}

/** Fits `image` into `box` at up to one point per pixel, or continues a long one over columns. */
export function layOutImage(image: ImageSize, box: Box): ImageSlice[] {
  const scale = Math.min(1, box.width / image.width, box.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  if (scale < 1 && width < MIN_READABLE_WIDTH) {
    return layOutColumns(image, box);
  }
  const x = box.x + (box.width - width) / 2;
  const imageBox = { x, y: box.y + box.height - height, width, height };
  return [{ pageIndex: 0, imageBox, visibleBox: imageBox }];
}

export function countImagePages(image: ImageSize, box: Box): number {
  return Math.ceil(layOutImage(image, box).length / COLUMNS_PER_PAGE);
}
