import { Image } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { createResizedImage } from '../../test/mocks/nativeResizer';
import { setPlatform } from '../../test/mocks/platform';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => require('../../test/mocks/nativeResizer'));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));

function resizeImageOfSize([width, height]: number[]) {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width, height });
  return imageResizer.resizeImage({ sourcePath: '/data/a b.png', maxWidth: 1200, quality: 80 });
}

test.each([
  { source: [4032, 3024], expected: [1200, 900] },
  { source: [3024, 4032], expected: [1200, 1600] },
  { source: [1290, 2796], expected: [1200, 2601] },
  { source: [1080, 8000], expected: [1080, 8000] },
  { source: [300, 200], expected: [300, 200] },
])('resizes $source to $expected', async ({ source, expected }) => {
  const { width, height } = await resizeImageOfSize(source);

  expect([width, height]).toEqual(expected);
});

test('passes a file URL, from which Android reads the orientation', async () => {
  await resizeImageOfSize([400, 300]);

  expect(createResizedImage.mock.lastCall?.[0]).toBe('file:///data/a%20b.png');
});

test.each([{ source: [0, 0] }, { source: [9000, 1] }, { source: [1080, 70_000] }])(
  'rejects $source, which would crash the library',
  async ({ source }) => {
    await expect(resizeImageOfSize(source)).rejects.toThrow('output height');
  },
);

test.each([
  ['ios', '/data/a b.mp4', '/cache/frame'],
  ['android', 'file:///data/a%20b.mp4', 'file:///cache/frame'],
] as const)('on %s extracts a video frame from %s', async (platformName, url, nativePath) => {
  setPlatform(platformName);
  const size = { width: 512, height: 288 };
  jest.mocked(createThumbnail).mockResolvedValue({ ...size, path: nativePath, size: 1, mime: '' });

  const frame = await imageResizer.extractVideoFrame('/data/a b.mp4');

  expect(createThumbnail).toHaveBeenLastCalledWith({ url, format: 'jpeg' });
  expect(frame).toEqual({ ...size, path: '/cache/frame' });
});
