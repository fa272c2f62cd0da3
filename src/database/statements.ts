import { z } from 'zod';
import { SqlExecutor, SqlRow, SqlValue } from '../types/database';
import { AppError } from '../utils/errors';
import { toColumnName, toColumnValue, toPropertyName } from './columns';

/** Runs a query and validates each row, with its column names converted to camelCase. */
export async function selectRows<Row>(
  executor: SqlExecutor,
  schema: z.ZodType<Row>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const rows = await executor.execute(sql, parameters);
  const columnNames = Object.keys(rows[0] ?? {});
  const propertyNames = columnNames.map(toPropertyName);
  return rows.map(row => {
    const record: SqlRow = {};
    columnNames.forEach((columnName, index) => {
      record[propertyNames[index]] = row[columnName];
    });
    return schema.parse(record);
  });
}

/** Like `selectRows` for exactly one row. Rejects with `notFound` when there is none. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  schema: z.ZodType<Row>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const rows = await selectRows(executor, schema, sql, parameters);
  if (rows.length === 0) {
    throw new AppError('notFound', `query returned no row: ${sql}`);
  }
  return rows[0];
}

/** Returns the first column of the first row, for counts and pragmas. */
export async function selectNumber(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await executor.execute(sql, parameters);
  if (row === undefined) {
    throw new AppError('notFound', `query returned no row: ${sql}`);
  }
  return Number(Object.values(row)[0]);
}

/** `table` and the keys of `record` become SQL identifiers, so they must not be user input. */
export async function insertRow(
  executor: SqlExecutor,
  table: string,
  record: object,
): Promise<void> {
  const columnNames = Object.keys(record).map(toColumnName);
  await executor.execute(
    `INSERT INTO ${table} (${columnNames.join(', ')}) VALUES (${columnNames.map(() => '?').join(', ')})`,
    Object.values(record).map(toColumnValue),
  );
}

/** Has the identifier rule of `insertRow`. Rejects with `notFound` when no row has this `id`. */
export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: string,
  changes: object,
): Promise<void> {
  const assignments = Object.keys(changes).map(name => `${toColumnName(name)} = ?`);
  const updatedRows = await executor.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ? RETURNING id`,
    [...Object.values(changes).map(toColumnValue), id],
  );
  if (updatedRows.length === 0) {
    throw new AppError('notFound', `table ${table} has no row with id ${id}`);
  }
}

/** Has the identifier rule of `insertRow`. A missing row is not an error. */
export async function deleteRow(executor: SqlExecutor, table: string, id: string): Promise<void> {
  await executor.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
