export const REPORT_SCHEMA = [
  `CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    case_id TEXT NOT NULL REFERENCES cases (id) ON DELETE CASCADE,
    options TEXT NOT NULL,
    volumes TEXT NOT NULL,
    page_count INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    listed_evidence TEXT NOT NULL,
    listed_recordings TEXT NOT NULL,
    failed_exhibits TEXT NOT NULL,
    status TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX reports_by_date ON reports (case_id, created_at)',
];
