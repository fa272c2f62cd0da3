import { buildSearchIndexStatements } from './searchIndex';

export const RECORDING_SCHEMA = [
  `CREATE TABLE recordings (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    label TEXT GENERATED ALWAYS AS ('R-' || number),
    title TEXT NOT NULL,
    file_uri TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    duration_ms INTEGER NOT NULL,
    recorded_at INTEGER NOT NULL,
    recorded_date TEXT NOT NULL,
    is_interrupted INTEGER NOT NULL,
    notes TEXT,
    UNIQUE (case_id, number)
  )`,
  'CREATE INDEX recordings_by_date ON recordings (case_id, recorded_date, number)',
  ...buildSearchIndexStatements('recordings', ['title', 'label', 'notes']),
  `CREATE TABLE pending_recordings (
    id TEXT PRIMARY KEY,
    case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    file_uri TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    duration_ms INTEGER NOT NULL,
    recorded_at INTEGER NOT NULL,
    recorded_date TEXT NOT NULL,
    is_interrupted INTEGER NOT NULL
  )`,
];
