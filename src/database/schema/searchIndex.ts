/**
 * Returns the statements for an FTS5 index named `<table>_search`, which triggers keep in step
 * with `table`. The table needs a `row_id INTEGER PRIMARY KEY` column.
 */
export function buildSearchIndexStatements(table: string, columns: string[]): string[] {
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
      tokenize = 'unicode61 remove_diacritics 2'
    )`,
    `INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 1)`,
    `CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN ${insertEntry} END`,
    `CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN ${deleteEntry} END`,
    `CREATE TRIGGER ${index}_update AFTER UPDATE OF ${columnList} ON ${table}
      BEGIN ${deleteEntry} ${insertEntry} END`,
  ];
}
