import { Buffer, pbkdf2, randomBytes } from 'react-native-quick-crypto';
import { CryptoProvider } from '../types/services/security';

const KEY_BYTE_COUNT = 32;

export const cryptoProvider: CryptoProvider = {
  createRandomHex: byteCount => randomBytes(byteCount).toString('hex'),

  deriveKey: ({ secret, saltHex, iterationCount }) =>
    new Promise((resolve, reject) => {
      const salt = Buffer.from(saltHex, 'hex');
      pbkdf2(secret, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      );
    }),
};
