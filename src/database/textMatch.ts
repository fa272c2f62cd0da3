import { SearchTerms } from '../types/search';
import { MATCH_DELIMITER } from './markedText';

/** The columns of each table's FTS5 index, in the index's order. */
const SEARCHED_COLUMNS = {
  events: ['title', 'description'],
  evidence: ['title', 'label', 'source_note', 'tags', 'file_name'],
  recordings: ['title', 'label', 'notes'],
  log_entries: ['body'],
  evidence_passages: ['text'],
  chat_messages: ['text'],
};
type SearchedTable = keyof typeof SEARCHED_COLUMNS;

// Thai, Lao, Burmese, Khmer, Chinese and Japanese have no spaces at which the index could split
// words, and the index omits symbols and emoji.
const UNINDEXED_TEXT_PATTERN = /[\u0e00-\u109f\u1780-\u17ff\u2600-\u9fff\ud800-\udbff]/;
const SEPARATORS_ONLY_PATTERN = /^[\p{Punctuation}\p{Symbol}]*$/u;
const EXCERPT_TOKEN_COUNT = 12;
const EXCERPT_LEADING_LENGTH = 15;
const EXCERPT_LENGTH = 165;
// FTS5 rejects an empty query, but accepts an empty phrase and matches nothing.
const EMPTY_PHRASE = '""';
const DELIMITER_SQL = `'${MATCH_DELIMITER}'`;

/** SQL fragments that select the matching rows of one table. */
export interface TextMatch {
  /** A FROM clause. `parameters` fill its placeholders. */
  source: string;
  parameters: string[];
  /** Order and restrict by this instead of the table's `row_id`, which the index cannot use. */
  rowId: string;
  /** For a table with a title. Parse it, like `excerpt`, with `segmentsColumn`. */
  title: string;
  excerpt: string;
}

/** Each word is quoted, so operators and punctuation are text. Blank `input` matches nothing. */
export function parseSearchTerms(input: string): SearchTerms {
  const text = input.replaceAll('\0', ' ').trim();
  const words = text.split(/\s+/);
  const prefixes = words
    .filter(word => !UNINDEXED_TEXT_PATTERN.test(word) && !SEPARATORS_ONLY_PATTERN.test(word))
    .map(word => `"${word.replaceAll('"', '""')}"*`);
  const substrings = words
    .filter(word => UNINDEXED_TEXT_PATTERN.test(word))
    .flatMap(word => word.split(/\p{Punctuation}/u))
    .filter(substring => substring !== '');
  return { text, matchExpression: prefixes.join(' '), substrings };
}

function listColumns(table: SearchedTable): string[] {
  return SEARCHED_COLUMNS[table].map(column => `${table}.${column}`);
}

/** `substrings` have no punctuation, and so none of LIKE's wildcards. */
function buildSubstringConditions(table: SearchedTable, substrings: string[]): string[] {
  return substrings.map(
    () => `concat_ws(' ', ${listColumns(table).join(', ')}) LIKE '%' || ? || '%'`,
  );
}

function buildIndexMatch(
  table: SearchedTable,
  matchExpression: string,
  substrings: string[],
): TextMatch {
  const index = `${table}_search`;
  const conditions = [
    `${table}.row_id = ${index}.rowid`,
    ...buildSubstringConditions(table, substrings),
  ];
  // An event's excerpt is its description. -1 selects the column with the best match.
  const excerptColumnIndex = table === 'events' ? 1 : -1;
  return {
    source: `${index}(?) CROSS JOIN ${table} ON ${conditions.join(' AND ')}`,
    parameters: [matchExpression, ...substrings],
    rowId: `${index}.rowid`,
    title: `highlight(${index}, 0, ${DELIMITER_SQL}, ${DELIMITER_SQL})`,
    excerpt: `snippet(${index}, ${excerptColumnIndex}, ${DELIMITER_SQL}, ${DELIMITER_SQL}, '…',
      ${EXCERPT_TOKEN_COUNT})`,
  };
}

function buildTermPosition(column: string): string {
  return `nullif(instr(lower(${column}), marked_term), 0)`;
}

/** Marks `marked_term` in `textSql`, which is all or part of `column`, as `column` spells it. */
function buildMarkedText(column: string, textSql = column): string {
  const spelling = `coalesce(substr(${column}, ${buildTermPosition(column)}, length(marked_term)), '')`;
  return `replace(${textSql}, ${spelling}, ${DELIMITER_SQL} || ${spelling} || ${DELIMITER_SQL})`;
}

function buildScanExcerpt(column: string): string {
  const start = `max(1, ${buildTermPosition(column)} - ${EXCERPT_LEADING_LENGTH})`;
  return buildMarkedText(
    column,
    `iif(${start} > 1, '…', '') || substr(${column}, ${start}, ${EXCERPT_LENGTH})`,
  );
}

/** Marks only the first of `substrings`, which `source` selects as `marked_term`. */
function buildScanMatch(table: SearchedTable, substrings: string[]): TextMatch {
  const conditions = buildSubstringConditions(table, substrings);
  const excerptCases = listColumns(table)
    .filter(column => column !== `${table}.title`)
    .map(column => `WHEN ${buildTermPosition(column)} THEN ${buildScanExcerpt(column)}`);
  return {
    source: `(SELECT lower(?) AS marked_term) CROSS JOIN ${table} ON ${conditions.join(' AND ')}`,
    parameters: [substrings[0], ...substrings],
    rowId: `${table}.row_id`,
    title: buildMarkedText(`${table}.title`),
    excerpt: `CASE ${excerptCases.join(' ')} END`,
  };
}

export function buildTextMatch(
  table: SearchedTable,
  { matchExpression, substrings }: SearchTerms,
): TextMatch {
  return matchExpression === '' && substrings.length > 0
    ? buildScanMatch(table, substrings)
    : buildIndexMatch(table, matchExpression || EMPTY_PHRASE, substrings);
}
