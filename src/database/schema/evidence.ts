import { buildSearchIndexStatements } from './searchIndex';

export const EVIDENCE_SCHEMA = [
  `CREATE TABLE evidence (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    label TEXT GENERATED ALWAYS AS ('E-' || number),
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    file_uri TEXT NOT NULL,
    file_name TEXT,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    original_date TEXT,
    original_date_source TEXT,
    source_note TEXT,
    tags TEXT NOT NULL,
    thumbnail_uri TEXT,
    report_image_uri TEXT,
    report_image_width INTEGER,
    report_image_height INTEGER,
    text_preview TEXT,
    has_unsupported_encoding INTEGER NOT NULL,
    chat_status TEXT,
    imported_at INTEGER NOT NULL,
    UNIQUE (case_id, number)
  )`,
  'CREATE INDEX evidence_by_date ON evidence (case_id, original_date, number)',
  'CREATE INDEX evidence_by_hash ON evidence (case_id, sha256)',
  ...buildSearchIndexStatements('evidence', ['title', 'label', 'source_note', 'tags', 'file_name']),

  // The decoded body of a text item. Its passages, concatenated in order, are the text.
  `CREATE TABLE evidence_passages (
    row_id INTEGER PRIMARY KEY,
    evidence_id TEXT NOT NULL REFERENCES evidence (id) ON DELETE CASCADE,
    passage_index INTEGER NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (evidence_id, passage_index)
  )`,
  ...buildSearchIndexStatements('evidence_passages', ['text']),
];
