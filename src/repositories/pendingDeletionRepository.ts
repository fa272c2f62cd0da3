import { z } from 'zod';
import { selectRows } from '../database/statements';
import { SqlExecutor } from '../types/database';

const pendingDeletionSchema = z.object({ fileUri: z.string() });

/** Marks a file or directory that the next launch deletes, unless the mark is removed first. */
export async function insertPendingDeletion(executor: SqlExecutor, fileUri: string): Promise<void> {
  await executor.execute('INSERT OR IGNORE INTO pending_deletions (file_uri) VALUES (?)', [
    fileUri,
  ]);
}

export async function removePendingDeletion(executor: SqlExecutor, fileUri: string): Promise<void> {
  await executor.execute('DELETE FROM pending_deletions WHERE file_uri = ?', [fileUri]);
}

export async function listPendingDeletions(executor: SqlExecutor): Promise<string[]> {
  const rows = await selectRows(executor, pendingDeletionSchema, 'SELECT * FROM pending_deletions');
  return rows.map(row => row.fileUri);
}
