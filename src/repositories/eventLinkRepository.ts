import { SqlExecutor } from '../types/database';
import { EventLinks } from '../types/event';

const LINK_TABLES = [
  { field: 'evidenceIds', table: 'event_evidence', column: 'evidence_id', target: 'evidence' },
  {
    field: 'recordingIds',
    table: 'event_recordings',
    column: 'recording_id',
    target: 'recordings',
  },
  { field: 'logIds', table: 'event_log_entries', column: 'log_entry_id', target: 'log_entries' },
] as const;

/** Result columns that hold the links of the current `events` row as JSON arrays. */
export const EVENT_LINK_COLUMNS = [
  ...LINK_TABLES.map(
    ({ field, table, column }) =>
      `(SELECT json_group_array(${column}) FROM ${table} WHERE event_id = events.id) AS ${field}`,
  ),
  `(SELECT json_group_array(json_object('evidenceId', evidence_id, 'messageIndex', message_index))
    FROM event_messages WHERE event_id = events.id) AS messageLinks`,
].join(', ');

/** Skips links to items that no longer exist, because a draft can outlive the items it names. */
export async function replaceEventLinks(
  executor: SqlExecutor,
  eventId: string,
  links: EventLinks,
): Promise<void> {
  for (const { field, table, column, target } of LINK_TABLES) {
    await executor.execute(`DELETE FROM ${table} WHERE event_id = ?`, [eventId]);
    await executor.execute(
      `INSERT INTO ${table} (event_id, ${column})
       SELECT ?, id FROM ${target} WHERE id IN (SELECT value FROM json_each(?))`,
      [eventId, JSON.stringify(links[field])],
    );
  }
  // The previous message links were removed by cascade from event_evidence.
  await executor.execute(
    `INSERT INTO event_messages (event_id, evidence_id, message_index)
     SELECT DISTINCT event_id, evidence_id, value ->> 'messageIndex'
     FROM json_each(?) JOIN event_evidence ON evidence_id = value ->> 'evidenceId'
     WHERE event_id = ?`,
    [JSON.stringify(links.messageLinks), eventId],
  );
}
