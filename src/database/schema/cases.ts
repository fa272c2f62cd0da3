export const CASE_SCHEMA = [
  `CREATE TABLE cases (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    other_party_label TEXT,
    jurisdiction_note TEXT,
    marriage_date TEXT,
    separation_date TEXT,
    lawyer_questions TEXT,
    notes TEXT,
    last_evidence_number INTEGER NOT NULL DEFAULT 0,
    last_recording_number INTEGER NOT NULL DEFAULT 0,
    first_change_since_backup_at INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
];
