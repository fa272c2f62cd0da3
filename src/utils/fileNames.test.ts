import { toSafeFileName } from './fileNames';

test.each(['../../secret.pdf', 'a/b\\c:d*e?.pdf', 'line\nbreak.pdf'])(
  'removes separators and reserved characters from %j',
  fileName => {
    expect(toSafeFileName(fileName)).toMatch(/^[^/\\:*?\n]+\.pdf$/);
  },
);

test('keeps other scripts and emoji', () => {
  expect(toSafeFileName('房子 🏠 50% #1.jpg')).toBe('房子 🏠 50% #1.jpg');
});

test('keeps the extension of a name that exceeds 255 bytes', () => {
  expect(toSafeFileName(`${'🏠'.repeat(200)}.jpg`)).toBe(`${'🏠'.repeat(50)}.jpg`);
});
