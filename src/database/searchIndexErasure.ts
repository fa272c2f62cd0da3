import { SqlExecutor } from '../types/database';

/*
 * FTS5 has two ways to erase deleted words. Its secure-delete option rewrites index pages for each
 * row, which suits single records and takes minutes for thousands. A merge rewrites the index once.
 * Either way, PRAGMA secure_delete zeroes the pages that become free.
 */

export function buildSecureDeleteSql(table: string, isEnabled: boolean): string {
  return `INSERT INTO ${table}_search (${table}_search, rank)
    VALUES ('secure-delete', ${Number(isEnabled)})`;
}

export function buildMergeSql(table: string): string {
  return `INSERT INTO ${table}_search (${table}_search) VALUES ('optimize')`;
}

/** Runs a bulk deletion from `tables`, and erases its words with one merge for each index. */
export async function runBulkDeletion(
  transaction: SqlExecutor,
  tables: string[],
  deleteRows: () => Promise<unknown>,
): Promise<void> {
  for (const table of tables) {
    await transaction.execute(buildSecureDeleteSql(table, false));
  }
  await deleteRows();
  for (const table of tables) {
    await transaction.execute(buildMergeSql(table));
    await transaction.execute(buildSecureDeleteSql(table, true));
  }
}
