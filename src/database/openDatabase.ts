import { Database } from '../types/database';
import { DatabaseDriver } from '../types/services/storage';
import { createDatabase } from './createDatabase';
import { applyMigrations, MIGRATIONS } from './migrations';

export const DATABASE_FILE_NAME = 'daybinder.sqlite';

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // At most 32 MB. Every page that misses the cache is decrypted and authenticated again.
  'PRAGMA cache_size = -32000',
];

/** Opens and migrates the database. A failure leaves its files as they are. */
export async function openDatabase(
  driver: DatabaseDriver,
  options: { directory: string; encryptionKey: string },
): Promise<Database> {
  const database = createDatabase(
    await driver.openConnection({ ...options, fileName: DATABASE_FILE_NAME }),
  );
  try {
    // A wrong key is detected only by the first read.
    await database.execute('SELECT count(*) FROM sqlite_master');
    for (const pragma of PRAGMAS) {
      await database.execute(pragma);
    }
    await applyMigrations(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
