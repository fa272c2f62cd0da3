import { fileURLToPath } from 'node:url';
import { isInsideDirectory, toFileUrl, toPath } from './fileUrls';

const PATHS = ['/data/a b.pdf', '/data/100%.pdf', '/data/#1?.pdf', '/data/Müller 家 🙂.pdf'];

test.each(PATHS)('toFileUrl encodes %s as a standard file URL', path => {
  expect(fileURLToPath(toFileUrl(path))).toBe(path);
});

test.each(PATHS)('toPath decodes the URL of %s', path => {
  expect(toPath(toFileUrl(path))).toBe(path);
});

test('toPath does not decode a plain path', () => {
  expect(toPath('/data/50%25.pdf')).toBe('/data/50%25.pdf');
});

test('toPath drops the /private prefix of iOS', () => {
  expect(toPath('file:///private/var/mobile/a.pdf')).toBe('/var/mobile/a.pdf');
});

test.each(['/cache', '/cache-other/a.pdf', '/cache/../data/a.pdf'])(
  '%s is not inside /cache',
  path => {
    expect(isInsideDirectory(path, '/cache')).toBe(false);
  },
);
