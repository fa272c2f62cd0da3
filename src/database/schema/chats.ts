import { buildSearchIndexStatements } from './searchIndex';

export const CHAT_SCHEMA = [
  `CREATE TABLE chat_messages (
    row_id INTEGER PRIMARY KEY,
    evidence_id TEXT NOT NULL REFERENCES evidence (id) ON DELETE CASCADE,
    message_index INTEGER NOT NULL,
    sent_at TEXT NOT NULL,
    sender TEXT,
    text TEXT NOT NULL,
    UNIQUE (evidence_id, message_index)
  )`,
  ...buildSearchIndexStatements('chat_messages', ['text']),
];
