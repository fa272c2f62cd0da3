import { SqlExecutor } from '../../src/types/database';

/** For each table, the column whose value an action knows in advance. */
const CONTENT_COLUMNS = {
  cases: 'notes',
  events: 'title',
  evidence: 'sha256',
  recordings: 'duration_ms',
  log_entries: 'body',
  reports: 'status',
};
export type TableName = keyof typeof CONTENT_COLUMNS;

const SELECT_LINKS = `
  SELECT event_id, evidence_id AS item_id FROM event_evidence
  UNION ALL SELECT event_id, recording_id FROM event_recordings
  UNION ALL SELECT event_id, log_entry_id FROM event_log_entries`;

export interface StoredRecord {
  id: string;
  caseId: string;
  table: TableName;
  content: string;
  /** For an event, the ids of the items that it links to. */
  linkedIds?: string[];
}

/** Reads with its own SQL, so that a fault in a repository cannot hide itself. */
export async function readStoredRecords(database: SqlExecutor): Promise<StoredRecord[]> {
  const links = await database.execute(SELECT_LINKS);
  const records: StoredRecord[] = [];
  for (const table of Object.keys(CONTENT_COLUMNS) as TableName[]) {
    for (const row of await database.execute(`SELECT * FROM ${table} ORDER BY rowid`)) {
      records.push({
        id: String(row.id),
        caseId: String(row.case_id ?? row.id),
        table,
        content: String(row[CONTENT_COLUMNS[table]]),
        linkedIds: links.filter(link => link.event_id === row.id).map(link => String(link.item_id)),
      });
    }
  }
  return records;
}
