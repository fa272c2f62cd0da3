import { z } from 'zod';
import { toColumnName } from '../database/columns';
import { selectNumber, selectRow, selectRows } from '../database/statements';
import { BackedUpCase } from '../types/backup';
import { StoredRow, storedRowSchema } from '../types/backupFormat';
import { SqlExecutor, SqlValue } from '../types/database';
import { Timestamp, timestampSchema } from '../types/dates';
import { BackupTable } from './backupTableDefinition';

const BATCH_ROW_COUNT = 200;
const TYPICAL_IMAGE_COPIES_BYTES = 350_000;

/** Passes every backed-up row of `table` to `visitBatch`, a bounded number at a time. */
export async function scanTable(
  executor: SqlExecutor,
  table: BackupTable,
  visitBatch: (rows: StoredRow[]) => Promise<void>,
): Promise<void> {
  const columns = table.propertyNames.map(toColumnName).join(', ');
  const order = table.orderColumns.join(', ');
  const cursorValues = table.orderColumns.map((_, index) => `? ->> ${index}`).join(', ');
  let cursor: SqlValue = null;
  do {
    const rows: StoredRow[] = await selectRows(
      executor,
      storedRowSchema,
      `SELECT ${columns}, json_array(${order}) AS cursor FROM ${table.name}
       WHERE ${table.condition} ${cursor === null ? '' : `AND (${order}) > (${cursorValues})`}
       ORDER BY ${order} LIMIT ${BATCH_ROW_COUNT}`,
      cursor === null ? [] : table.orderColumns.map(() => cursor),
    );
    cursor = rows.length === BATCH_ROW_COUNT ? rows[rows.length - 1].cursor : null;
    rows.forEach(row => delete row.cursor);
    await visitBatch(rows);
  } while (cursor !== null);
}

/** `rows` must have passed `table.validateRow`. Properties that the table lacks are ignored. */
export async function insertStoredRows(
  executor: SqlExecutor,
  { name, propertyNames }: BackupTable,
  rows: StoredRow[],
): Promise<void> {
  const placeholders = `(${propertyNames.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
    await executor.execute(
      `INSERT INTO ${name} (${propertyNames.map(toColumnName).join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap(row => propertyNames.map(propertyName => row[propertyName])),
    );
  }
}

/** An estimate, because the sizes of the image copies are not stored. */
export async function estimateBackupBytes(executor: SqlExecutor): Promise<number> {
  const fileBytes = await selectNumber(
    executor,
    `SELECT (SELECT total(size_bytes + iif(thumbnail_uri IS NULL, 0, min(size_bytes, ?))) FROM evidence)
       + (SELECT total(size_bytes) FROM recordings)
       + (SELECT total(size_bytes) FROM reports)`,
    [TYPICAL_IMAGE_COPIES_BYTES],
  );
  const pageCount = await selectNumber(executor, 'PRAGMA page_count');
  return fileBytes + pageCount * (await selectNumber(executor, 'PRAGMA page_size'));
}

/** A case that changed after the snapshot keeps a mark, dated no earlier than the snapshot. */
export async function markCaseBackedUp(
  executor: SqlExecutor,
  { id, updatedAt }: BackedUpCase,
  snapshotAt: Timestamp,
): Promise<void> {
  await executor.execute(
    `UPDATE cases
     SET first_change_since_backup_at = iif(updated_at = ?, NULL, max(first_change_since_backup_at, ?))
     WHERE id = ?`,
    [updatedAt, snapshotAt, id],
  );
}

/** Returns null when a backup holds every change. */
export async function findFirstChangeSinceBackup(executor: SqlExecutor): Promise<Timestamp | null> {
  const { changedAt } = await selectRow(
    executor,
    z.object({ changedAt: timestampSchema.nullable() }),
    'SELECT min(first_change_since_backup_at) AS changed_at FROM cases',
  );
  return changedAt;
}
