import { cryptoProvider } from './cryptoProvider';

// The library implements Node's API.
jest.mock('react-native-quick-crypto', () => ({
  Buffer: require('node:buffer').Buffer,
  pbkdf2: require('node:crypto').pbkdf2,
  randomBytes: require('node:crypto').randomBytes,
}));

test('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  const saltHex = Buffer.from('salt').toString('hex');

  expect(await cryptoProvider.deriveKey({ secret: 'passwd', saltHex, iterationCount: 1 })).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

test('returns two hexadecimal digits for each random byte', () => {
  expect(cryptoProvider.createRandomHex(32)).toMatch(/^[\da-f]{64}$/);
});
