import { buildBodyIndexStatements, buildSearchIndexStatements } from './searchIndex';

const INSERT_TAG_ROWS = `INSERT INTO evidence_tags (case_id, tag, number, original_date)
  SELECT DISTINCT new.case_id, value, new.number, new.original_date FROM json_each(new.tags);`;
const DELETE_TAG_ROWS = `DELETE FROM evidence_tags WHERE case_id = old.case_id
  AND tag IN (SELECT value FROM json_each(old.tags)) AND number = old.number;`;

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
  'CREATE INDEX evidence_by_kind ON evidence (case_id, kind, number)',
  'CREATE INDEX evidence_by_kind_and_date ON evidence (case_id, kind, original_date, number)',
  'CREATE INDEX evidence_by_hash ON evidence (case_id, sha256, number)',
  ...buildSearchIndexStatements('evidence', ['title', 'label', 'source_note', 'tags', 'file_name']),

  // An index over the JSON array in evidence.tags. Only its triggers write to it.
  `CREATE TABLE evidence_tags (
    case_id TEXT NOT NULL,
    tag TEXT NOT NULL,
    number INTEGER NOT NULL,
    original_date TEXT,
    PRIMARY KEY (case_id, tag, number)
  ) WITHOUT ROWID`,
  'CREATE INDEX evidence_tags_by_date ON evidence_tags (case_id, tag, original_date, number)',
  `CREATE TRIGGER evidence_tags_insert AFTER INSERT ON evidence BEGIN ${INSERT_TAG_ROWS} END`,
  `CREATE TRIGGER evidence_tags_delete AFTER DELETE ON evidence BEGIN ${DELETE_TAG_ROWS} END`,
  `CREATE TRIGGER evidence_tags_update AFTER UPDATE OF tags, original_date ON evidence
    BEGIN ${DELETE_TAG_ROWS} ${INSERT_TAG_ROWS} END`,

  // The decoded body of a text item. Its passages, concatenated in order, are the text.
  `CREATE TABLE evidence_passages (
    row_id INTEGER PRIMARY KEY,
    evidence_id TEXT NOT NULL REFERENCES evidence (id) ON DELETE CASCADE,
    passage_index INTEGER NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (evidence_id, passage_index)
  )`,
  ...buildBodyIndexStatements('evidence_passages', 'old.text_preview IS NOT NULL'),

  // case_id has no foreign key: the row must outlive a deleted case until its files are removed.
  `CREATE TABLE pending_imports (
    id TEXT PRIMARY KEY,
    case_id TEXT NOT NULL,
    source TEXT NOT NULL,
    camera_uri TEXT,
    file_name TEXT,
    details TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    recovery_count INTEGER NOT NULL
  )`,
];
