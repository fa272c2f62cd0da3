import { buildSearchIndexStatements } from './searchIndex';

function buildLinkTableStatements(table: string, column: string, targetTable: string): string[] {
  return [
    `CREATE TABLE ${table} (
      event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      ${column} TEXT NOT NULL REFERENCES ${targetTable} (id) ON DELETE CASCADE,
      PRIMARY KEY (event_id, ${column})
    ) WITHOUT ROWID`,
    `CREATE INDEX ${table}_by_target ON ${table} (${column})`,
  ];
}

export const EVENT_SCHEMA = [
  `CREATE TABLE events (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    date_precision TEXT NOT NULL,
    time TEXT,
    category TEXT NOT NULL,
    is_key INTEGER NOT NULL,
    description TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  `CREATE INDEX events_by_date
    ON events (case_id, date, date_precision DESC, time, created_at, row_id, category, is_key)`,
  ...buildSearchIndexStatements('events', ['title', 'description']),

  ...buildLinkTableStatements('event_evidence', 'evidence_id', 'evidence'),
  ...buildLinkTableStatements('event_recordings', 'recording_id', 'recordings'),
  ...buildLinkTableStatements('event_log_entries', 'log_entry_id', 'log_entries'),
  `CREATE TABLE event_messages (
    event_id TEXT NOT NULL,
    evidence_id TEXT NOT NULL,
    message_index INTEGER NOT NULL,
    PRIMARY KEY (event_id, evidence_id, message_index),
    FOREIGN KEY (event_id, evidence_id)
      REFERENCES event_evidence (event_id, evidence_id) ON DELETE CASCADE
  ) WITHOUT ROWID`,
  'CREATE INDEX event_messages_by_target ON event_messages (evidence_id, message_index)',
];
