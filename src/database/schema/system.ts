export const SYSTEM_SCHEMA = [
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  )`,
  `CREATE TABLE pending_deletions (
    file_uri TEXT PRIMARY KEY
  )`,
];
