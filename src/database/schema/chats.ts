import { buildBodyIndexStatements } from './searchIndex';

export const CHAT_SCHEMA = [
  `CREATE TABLE chats (
    evidence_id TEXT PRIMARY KEY REFERENCES evidence (id) ON DELETE CASCADE,
    date_order TEXT,
    own_sender TEXT,
    ambiguous_date TEXT,
    preamble TEXT
  )`,

  `CREATE TABLE chat_messages (
    row_id INTEGER PRIMARY KEY,
    evidence_id TEXT NOT NULL REFERENCES evidence (id) ON DELETE CASCADE,
    message_index INTEGER NOT NULL,
    sent_at TEXT NOT NULL,
    sender TEXT,
    prefix TEXT NOT NULL DEFAULT '',
    text TEXT NOT NULL,
    starts_day INTEGER NOT NULL DEFAULT 0,
    attachment_entry_name TEXT,
    UNIQUE (evidence_id, message_index)
  )`,
  'CREATE INDEX chat_days ON chat_messages (evidence_id, sent_at) WHERE starts_day = 1',
  ...buildBodyIndexStatements('chat_messages', 'old.chat_status IS NOT NULL'),
];
