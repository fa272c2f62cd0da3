import { formatBytes, formatDuration } from './format';

test.each([
  [0, '0 B'],
  [999_600, '1 MB'],
  [3_200_000, '3.2 MB'],
  [48_400_000, '48 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

test.each([
  [9_950, '0:10'],
  [59_800, '1:00'],
  [14_400_000, '240:00'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
