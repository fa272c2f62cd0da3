import { buildSearchIndexStatements } from './searchIndex';

export const LOG_ENTRY_SCHEMA = [
  `CREATE TABLE log_entries (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    body TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX log_entries_by_date ON log_entries (case_id, date, created_at)',
  ...buildSearchIndexStatements('log_entries', ['body']),
];
