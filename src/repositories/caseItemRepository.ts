import { buildMatchExpression } from '../database/fullTextSearch';
import { selectRows } from '../database/statements';
import { CASE_ITEM_TYPES, CaseItem, caseItemSchema, CaseItemType } from '../types/caseItem';
import { SqlExecutor, SqlValue } from '../types/database';
import { LocalDate } from '../types/dates';

/** `columns` selects a row of `table` in the shape of `caseItemSchema`. */
export const CASE_ITEM_SOURCES = {
  evidence: {
    table: 'evidence',
    dateColumn: 'original_date',
    columns: `'evidence' AS type, evidence.id, original_date AS date, number, evidence.title,
      evidence.kind, thumbnail_uri, chat_status`,
  },
  recording: {
    table: 'recordings',
    dateColumn: 'recorded_date',
    columns: `'recording' AS type, id, recorded_date AS date, number, recordings.title, duration_ms`,
  },
  log: {
    table: 'log_entries',
    dateColumn: 'date',
    columns: `'log' AS type, id, date, substr(log_entries.body, 1, 120) AS preview`,
  },
} as const;

/** Returns evidence, then recordings, then log entries. Unknown ids are skipped. */
export async function listCaseItems(executor: SqlExecutor, ids: string[]): Promise<CaseItem[]> {
  const itemsByType = await Promise.all(
    CASE_ITEM_TYPES.map(type => {
      const { table, columns } = CASE_ITEM_SOURCES[type];
      return selectRows(
        executor,
        caseItemSchema,
        `SELECT ${columns} FROM ${table} WHERE id IN (SELECT value FROM json_each(?)) ORDER BY row_id`,
        [JSON.stringify(ids)],
      );
    }),
  );
  return itemsByType.flat();
}

export interface NearbyItemQuery {
  caseId: string;
  date: LocalDate;
  /** Blank means every item. */
  text: string;
  limit: number;
}

/** Returns up to `limit` items on each side of `date`, and as many without a date, unsorted. */
export function listItemsAroundDate(
  executor: SqlExecutor,
  type: CaseItemType,
  { caseId, date, text, limit }: NearbyItemQuery,
): Promise<CaseItem[]> {
  const { table, dateColumn, columns } = CASE_ITEM_SOURCES[type];
  let selectItems = `SELECT ${columns} FROM ${table} WHERE case_id = ?`;
  const parameters: SqlValue[] = [caseId];
  if (text.trim() !== '') {
    selectItems += ` AND row_id IN (SELECT rowid FROM ${table}_search(?))`;
    parameters.push(buildMatchExpression(text));
  }
  return selectRows(
    executor,
    caseItemSchema,
    `SELECT * FROM (${selectItems} AND ${dateColumn} >= ? ORDER BY ${dateColumn} LIMIT ?)
     UNION ALL
     SELECT * FROM (${selectItems} AND ${dateColumn} < ? ORDER BY ${dateColumn} DESC LIMIT ?)
     UNION ALL
     SELECT * FROM (${selectItems} AND ${dateColumn} IS NULL LIMIT ?)`,
    [...parameters, date, limit, ...parameters, date, limit, ...parameters, limit],
  );
}
