import { pbkdf2, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { CryptoProvider } from '../../src/types/services/security';

export const nodeCrypto: CryptoProvider = {
  createRandomHex: byteCount => randomBytes(byteCount).toString('hex'),
  async deriveKey({ secret, saltHex, iterationCount }) {
    const salt = Buffer.from(saltHex, 'hex');
    const key = await promisify(pbkdf2)(secret, salt, iterationCount, 32, 'sha256');
    return key.toString('hex');
  },
};
