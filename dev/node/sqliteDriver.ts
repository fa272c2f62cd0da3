import { join } from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import { SqlRow } from '../../src/types/database';
import { DatabaseDriver } from '../../src/types/services/storage';

/** Reads and writes the SQLCipher 4 file format, as the phone does. */
export const sqliteDriver: DatabaseDriver = {
  async openConnection({ directory, fileName, encryptionKey }) {
    const sqlite = new Sqlite(join(directory, fileName));
    sqlite.pragma("cipher = 'sqlcipher'");
    sqlite.pragma('legacy = 4');
    sqlite.pragma(`key = "x'${encryptionKey}'"`);

    return {
      async execute(sql, parameters = []) {
        const statement = sqlite.prepare<unknown[], SqlRow>(sql);
        if (statement.reader) {
          return statement.all(parameters);
        }
        statement.run(parameters);
        return [];
      },
      async close() {
        sqlite.close();
      },
    };
  },
};
