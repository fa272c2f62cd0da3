import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { CryptoProvider } from '../../src/types/services/security';

export const webCrypto: CryptoProvider = {
  createRandomHex: byteCount => toHex(crypto.getRandomValues(new Uint8Array(byteCount))),
  async deriveKey({ secret, saltHex, iterationCount }) {
    const secretBytes = new TextEncoder().encode(secret);
    const key = await crypto.subtle.importKey('raw', secretBytes, 'PBKDF2', false, ['deriveBits']);
    const algorithm = {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: fromHex(saltHex),
      iterations: iterationCount,
    };
    return toHex(new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)));
  },
};
