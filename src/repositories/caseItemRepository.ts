import { selectRows } from '../database/statements';
import { buildTextMatch, parseSearchTerms } from '../database/textMatch';
import { CASE_ITEM_TYPES, CaseItem, caseItemSchema, CaseItemType } from '../types/caseItem';
import { SqlExecutor, SqlValue } from '../types/database';
import { LocalDate } from '../types/dates';

/** For each type, the SQL expression behind each column of `caseItemSchema`. */
const COLUMN_EXPRESSIONS: Record<CaseItemType, Partial<Record<string, string>>> = {
  evidence: {
    type: "'evidence'",
    id: 'id',
    date: 'original_date',
    number: 'number',
    title: 'evidence.title',
    kind: 'kind',
    thumbnail_uri: 'thumbnail_uri',
    chat_status: 'chat_status',
  },
  recording: {
    type: "'recording'",
    id: 'id',
    date: 'recorded_date',
    number: 'number',
    title: 'recordings.title',
    duration_ms: 'duration_ms',
  },
  log: { type: "'log'", id: 'id', date: 'date', preview: 'substr(log_entries.body, 1, 120)' },
};
const ALL_COLUMN_NAMES = [...new Set(Object.values(COLUMN_EXPRESSIONS).flatMap(Object.keys))];

function buildColumnList(
  type: CaseItemType,
  columnNames = Object.keys(COLUMN_EXPRESSIONS[type]),
): string {
  return columnNames
    .map(name => `${COLUMN_EXPRESSIONS[type][name] ?? 'NULL'} AS ${name}`)
    .join(', ');
}

/** `columns` selects a row of `table` for `caseItemSchema`. */
export const CASE_ITEM_SOURCES = {
  evidence: {
    table: 'evidence',
    dateColumn: 'original_date',
    columns: buildColumnList('evidence'),
  },
  recording: {
    table: 'recordings',
    dateColumn: 'recorded_date',
    columns: buildColumnList('recording'),
  },
  log: { table: 'log_entries', dateColumn: 'date', columns: buildColumnList('log') },
} as const;

/** Returns evidence, then log entries, then recordings. Unknown ids are skipped. */
export function listCaseItems(executor: SqlExecutor, ids: string[]): Promise<CaseItem[]> {
  const selects = CASE_ITEM_TYPES.map(
    type => `SELECT ${buildColumnList(type, ALL_COLUMN_NAMES)}
      FROM ${CASE_ITEM_SOURCES[type].table} WHERE id IN item_ids`,
  );
  return selectRows(
    executor,
    caseItemSchema,
    `WITH item_ids AS (SELECT value FROM json_each(?))
     ${selects.join(' UNION ALL ')} ORDER BY type, number, date`,
    [JSON.stringify(ids)],
  );
}

/** Returns the case's chats whose messages are stored, the last import first. */
export function listParsedChats(executor: SqlExecutor, caseId: string): Promise<CaseItem[]> {
  return selectRows(
    executor,
    caseItemSchema,
    `SELECT ${CASE_ITEM_SOURCES.evidence.columns} FROM chats CROSS JOIN evidence ON id = evidence_id
     WHERE case_id = ? AND chat_status = 'parsed' ORDER BY number DESC`,
    [caseId],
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
    const match = buildTextMatch(table, parseSearchTerms(text));
    selectItems += ` AND row_id IN (SELECT ${match.rowId} FROM ${match.source})`;
    parameters.push(...match.parameters);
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
