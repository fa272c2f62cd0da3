import { buildMatchExpression } from '../database/fullTextSearch';
import { selectRows } from '../database/statements';
import { CaseItem, caseItemSchema, CaseItemType } from '../types/caseItem';
import { SqlExecutor, SqlValue } from '../types/database';
import { LocalDate } from '../types/dates';

/** `columns` selects a row of `table` for `caseItemSchema`. All three line up for a UNION. */
export const CASE_ITEM_SOURCES = {
  evidence: {
    table: 'evidence',
    dateColumn: 'original_date',
    columns: `'evidence' AS type, evidence.id, original_date AS date, number, evidence.title,
      kind, thumbnail_uri, chat_status, NULL AS duration_ms, NULL AS preview`,
  },
  recording: {
    table: 'recordings',
    dateColumn: 'recorded_date',
    columns: `'recording' AS type, id, recorded_date AS date, number, recordings.title,
      NULL AS kind, NULL AS thumbnail_uri, NULL AS chat_status, duration_ms, NULL AS preview`,
  },
  log: {
    table: 'log_entries',
    dateColumn: 'date',
    columns: `'log' AS type, id, date, NULL AS number, NULL AS title,
      NULL AS kind, NULL AS thumbnail_uri, NULL AS chat_status, NULL AS duration_ms,
      substr(log_entries.body, 1, 120) AS preview`,
  },
} as const;

/** Returns evidence, then log entries, then recordings. Unknown ids are skipped. */
export function listCaseItems(executor: SqlExecutor, ids: string[]): Promise<CaseItem[]> {
  const selects = Object.values(CASE_ITEM_SOURCES).map(
    ({ table, columns }) => `SELECT ${columns} FROM ${table} WHERE id IN item_ids`,
  );
  return selectRows(
    executor,
    caseItemSchema,
    `WITH item_ids AS (SELECT value FROM json_each(?))
     ${selects.join(' UNION ALL ')} ORDER BY type, number, date`,
    [JSON.stringify(ids)],
  );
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
