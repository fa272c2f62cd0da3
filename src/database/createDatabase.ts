import { Database, DatabaseConnection } from '../types/database';
import { createTaskQueue } from '../utils/async';

/**
 * Sends every statement through one queue. Without it, a statement issued during a transaction
 * would join that transaction and be rolled back with it.
 */
export function createDatabase(connection: DatabaseConnection): Database {
  const enqueueTask = createTaskQueue();
  let closing: Promise<void> | undefined;

  return {
    execute: (sql, parameters) => enqueueTask(() => connection.execute(sql, parameters)),

    runTransaction: work =>
      enqueueTask(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),

    close() {
      closing ??= enqueueTask(() => connection.close());
      return closing;
    },
  };
}
