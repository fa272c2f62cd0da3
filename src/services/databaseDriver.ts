import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { DatabaseDriver } from '../types/services/storage';

const RAW_KEY_PATTERN = /^[\da-f]{64}$/;

export const databaseDriver: DatabaseDriver = {
  async openConnection({ directory, fileName, encryptionKey }) {
    // Without SQLCipher, or with an empty key, op-sqlite silently writes an unencrypted file.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without the sqlcipher flag of package.json');
    }
    if (!RAW_KEY_PATTERN.test(encryptionKey)) {
      throw new Error('encryptionKey is not 64 hexadecimal digits');
    }

    // SQLCipher takes x'...' as the raw key and skips its own key derivation.
    const database = open({
      name: fileName,
      location: directory,
      encryptionKey: `x'${encryptionKey}'`,
    });
    return {
      execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
      close: () => database.closeAsync(),
    };
  },
};
