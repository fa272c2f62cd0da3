import fc from 'fast-check';
import { countImagePages, layOutImage } from './imageLayout';

const BOX = { x: 54, y: 66, width: 504, height: 606 };
const TOLERANCE = 0.001;
const imageSizes = fc.record({
  width: fc.integer({ min: 1, max: 1200 }),
  height: fc.oneof(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 1, max: 60_000 })),
});

function assertForAllSizes(assertion: (image: { width: number; height: number }) => void) {
  fc.assert(fc.property(imageSizes, assertion), { seed: 1, numRuns: 200 });
}

test('shows every row of an image', () => {
  assertForAllSizes(image => {
    const slices = layOutImage(image, BOX);
    let shownHeight = 0;
    for (const { imageBox, visibleBox } of slices) {
      const offsetFromTop = imageBox.y + imageBox.height - visibleBox.y - visibleBox.height;
      expect(offsetFromTop).toBeLessThan(shownHeight + TOLERANCE);
      shownHeight = offsetFromTop + visibleBox.height;
    }
    expect(shownHeight).toBeCloseTo(slices[0].imageBox.height);
  });
});

test('keeps every slice between the header and the footer', () => {
  assertForAllSizes(image => {
    for (const { visibleBox } of layOutImage(image, BOX)) {
      expect(visibleBox.y).toBeGreaterThan(BOX.y - TOLERANCE);
      expect(visibleBox.y + visibleBox.height).toBeLessThan(BOX.y + BOX.height + TOLERANCE);
    }
  });
});

test('counts the pages that the slices use', () => {
  assertForAllSizes(image => {
    const pageIndices = new Set(layOutImage(image, BOX).map(slice => slice.pageIndex));
    expect(countImagePages(image, BOX)).toBe(pageIndices.size);
  });
});

test('keeps an ordinary phone screenshot in one piece', () => {
  expect(layOutImage({ width: 1080, height: 2400 }, BOX)).toHaveLength(1);
});
