import { booleanColumn, createJsonColumn } from '../database/columns';
import {
  deleteRow,
  insertRow,
  selectNumber,
  selectRow,
  selectRows,
  updateRow,
} from '../database/statements';
import { SqlExecutor, SqlValue } from '../types/database';
import { LocalDate, LocalTime, Timestamp } from '../types/dates';
import {
  EventFields,
  eventLinksSchema,
  EventQuery,
  TimelineEvent,
  timelineEventSchema,
} from '../types/event';
import { MonthCount, monthCountSchema, PageRange, SortOrder } from '../types/paging';
import { ALL_ROWS } from '../utils/paging';
import { EVENT_LINK_COLUMNS, replaceEventLinks } from './eventLinkRepository';

const SELECT_EVENTS = `SELECT *, ${EVENT_LINK_COLUMNS} FROM events`;

const eventRowSchema = timelineEventSchema.extend({
  isKey: booleanColumn,
  evidenceIds: createJsonColumn(eventLinksSchema.shape.evidenceIds),
  recordingIds: createJsonColumn(eventLinksSchema.shape.recordingIds),
  logIds: createJsonColumn(eventLinksSchema.shape.logIds),
  messageLinks: createJsonColumn(eventLinksSchema.shape.messageLinks),
});

function buildFilter({ caseId, categories = [], isKeyOnly }: EventQuery): {
  condition: string;
  parameters: SqlValue[];
} {
  const conditions = ['case_id = ?'];
  if (categories.length > 0) {
    conditions.push(`category IN (${categories.map(() => '?').join(', ')})`);
  }
  if (isKeyOnly) {
    conditions.push('is_key = 1');
  }
  return { condition: conditions.join(' AND '), parameters: [caseId, ...categories] };
}

/** On one date, a year precedes a month and a month a day; NULL (no time) precedes any time. */
function buildOrder(sortOrder?: SortOrder): string {
  return sortOrder === 'newestFirst'
    ? 'date DESC, date_precision, time DESC, created_at DESC, row_id DESC'
    : 'date, date_precision DESC, time, created_at, row_id';
}

export async function insertEvent(executor: SqlExecutor, event: TimelineEvent): Promise<void> {
  const { evidenceIds, recordingIds, logIds, messageLinks, ...columns } = event;
  await insertRow(executor, 'events', columns);
  await replaceEventLinks(executor, event.id, { evidenceIds, recordingIds, logIds, messageLinks });
}

export async function updateEvent(
  executor: SqlExecutor,
  eventId: string,
  changes: EventFields & { updatedAt: Timestamp },
): Promise<void> {
  const { evidenceIds, recordingIds, logIds, messageLinks, ...columns } = changes;
  await updateRow(executor, 'events', eventId, columns);
  await replaceEventLinks(executor, eventId, { evidenceIds, recordingIds, logIds, messageLinks });
}

export async function deleteEventRow(executor: SqlExecutor, eventId: string): Promise<void> {
  await deleteRow(executor, 'events', eventId);
}

export function getEvent(executor: SqlExecutor, eventId: string): Promise<TimelineEvent> {
  return selectRow(executor, eventRowSchema, `${SELECT_EVENTS} WHERE id = ?`, [eventId]);
}

export function listEvents(
  executor: SqlExecutor,
  query: EventQuery,
  { limit, offset }: PageRange = ALL_ROWS,
): Promise<TimelineEvent[]> {
  const { condition, parameters } = buildFilter(query);
  return selectRows(
    executor,
    eventRowSchema,
    `${SELECT_EVENTS} WHERE ${condition} ORDER BY ${buildOrder(query.sortOrder)} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

/** `itemId` identifies an evidence item, a recording or a log entry. */
export function listCitingEvents(executor: SqlExecutor, itemId: string): Promise<TimelineEvent[]> {
  return selectRows(
    executor,
    eventRowSchema,
    `${SELECT_EVENTS} WHERE id IN (
       SELECT event_id FROM event_evidence WHERE evidence_id = ?
       UNION ALL SELECT event_id FROM event_recordings WHERE recording_id = ?
       UNION ALL SELECT event_id FROM event_log_entries WHERE log_entry_id = ?
     ) ORDER BY ${buildOrder()}`,
    [itemId, itemId, itemId],
  );
}

export function countEvents(executor: SqlExecutor, caseId: string): Promise<number> {
  return selectNumber(executor, 'SELECT count(*) FROM events WHERE case_id = ?', [caseId]);
}

/** Returns the months that have matching events, in the query's sort order. */
export async function countEventsByMonth(
  executor: SqlExecutor,
  query: EventQuery,
): Promise<MonthCount[]> {
  const { condition, parameters } = buildFilter(query);
  const months = await selectRows(
    executor,
    monthCountSchema,
    `SELECT substr(date, 1, iif(date_precision = 'year', 4, 7)) AS month, count(*) AS row_count
     FROM events WHERE ${condition} GROUP BY month ORDER BY month`,
    parameters,
  );
  return query.sortOrder === 'newestFirst' ? months.reverse() : months;
}

/** Returns the event's index in the query's result, or null when the query excludes it. */
export async function findEventIndex(
  executor: SqlExecutor,
  query: EventQuery,
  eventId: string,
): Promise<number | null> {
  const { condition, parameters } = buildFilter(query);
  const [row] = await executor.execute(
    `SELECT row_index FROM (
       SELECT row_id, row_number() OVER (ORDER BY ${buildOrder(query.sortOrder)}) - 1 AS row_index
       FROM events WHERE ${condition}
     ) WHERE row_id = (SELECT row_id FROM events WHERE id = ?)`,
    [...parameters, eventId],
  );
  return row ? Number(row.row_index) : null;
}

export async function findNextEvent(
  executor: SqlExecutor,
  caseId: string,
  after: { date: LocalDate; time: LocalTime },
): Promise<TimelineEvent | null> {
  const [event] = await selectRows(
    executor,
    eventRowSchema,
    `${SELECT_EVENTS} WHERE case_id = ? AND date >= ? AND (date > ? OR time > ?)
     ORDER BY ${buildOrder()} LIMIT 1`,
    [caseId, after.date, after.date, after.time],
  );
  return event ?? null;
}
