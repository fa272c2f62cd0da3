import { buildMergeSql, buildSecureDeleteSql } from '../searchIndexErasure';

/**
 * Returns the statements for an FTS5 index named `<table>_search`, which triggers keep in step
 * with `table`. The table needs a `row_id INTEGER PRIMARY KEY` column.
 */
function buildIndexStatements(table: string, columns: string[], prefixLengths: string): string[] {
  const index = `${table}_search`;
  const columnList = columns.join(', ');
  const listValues = (row: 'new' | 'old'): string =>
    ['row_id', ...columns].map(column => `${row}.${column}`).join(', ');
  const insertEntry = `INSERT INTO ${index} (rowid, ${columnList}) VALUES (${listValues('new')});`;
  const deleteEntry = `INSERT INTO ${index} (${index}, rowid, ${columnList})
    VALUES ('delete', ${listValues('old')});`;

  return [
    `CREATE VIRTUAL TABLE ${index} USING fts5 (
      ${columnList},
      content = '${table}',
      content_rowid = 'row_id',
      prefix = '${prefixLengths}',
      tokenize = 'unicode61 remove_diacritics 2'
    )`,
    `CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN ${insertEntry} END`,
    `CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN ${deleteEntry} END`,
    `CREATE TRIGGER ${index}_update AFTER UPDATE OF ${columnList} ON ${table}
      BEGIN ${deleteEntry} ${insertEntry} END`,
  ];
}

/** Indexes records that the user edits. A deleted word is erased from the index at once. */
export function buildSearchIndexStatements(table: string, columns: string[]): string[] {
  return [...buildIndexStatements(table, columns, '1 2 3 4'), buildSecureDeleteSql(table, true)];
}

/**
 * Indexes the `text` column of a table that holds an evidence item's body in many rows. Deleting
 * an item that meets `evidenceCondition` erases its words with one merge.
 */
export function buildBodyIndexStatements(table: string, evidenceCondition: string): string[] {
  return [
    ...buildIndexStatements(table, ['text'], '1 2'),
    `CREATE TRIGGER ${table}_search_merge AFTER DELETE ON evidence WHEN ${evidenceCondition}
      BEGIN ${buildMergeSql(table)}; END`,
  ];
}
