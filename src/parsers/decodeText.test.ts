import { decodeText } from './decodeText';

const TEXT = 'Café at 9 🙂';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(bytes)).toEqual({ text: TEXT, hasUnsupportedEncoding: false });
});

test('converts every line ending to a line feed', () => {
  expect(decodeText(Buffer.from('a\r\nb\rc\n')).text).toBe('a\nb\nc\n');
});

test.each([
  ['Latin-1', Buffer.from('Café', 'latin1')],
  ['UTF-16 without a byte order mark', Buffer.from('Cafe', 'utf16le')],
])('flags %s as unsupported', (_encoding, bytes) => {
  expect(decodeText(bytes).hasUnsupportedEncoding).toBe(true);
});
