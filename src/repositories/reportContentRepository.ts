import { endOfDay, startOfDay } from 'date-fns';
import { z } from 'zod';
import { selectNumber, selectRow, selectRows } from '../database/statements';
import { CaseItem, caseItemSchema } from '../types/caseItem';
import { SqlExecutor, SqlValue } from '../types/database';
import { TimelineEvent } from '../types/event';
import { EvidenceItem } from '../types/evidence';
import { LogEntry, logEntrySchema } from '../types/logEntry';
import { Recording } from '../types/recording';
import { ReportCounts, reportCountsSchema, ReportRequest } from '../types/report';
import { parseLocalDate } from '../utils/dates';
import { CASE_ITEM_SOURCES } from './caseItemRepository';
import { listEvents } from './eventRepository';
import { evidenceRowSchema } from './evidenceRepository';
import { recordingRowSchema } from './recordingRepository';

/*
 * The selection rules, shared by the builder's counts and the report. An event stores the first day
 * of its month or year, so its period overlaps the range when it starts by the range's end and is
 * not before the month or year in which the range starts.
 */
const WITH_SELECTION = `WITH
  request (request_case_id, start_date, end_date, start_time, end_time, categories, has_timeline,
    evidence_scope, chosen_ids) AS (VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)),
  selected_events AS (
    SELECT id FROM request JOIN events ON case_id = request_case_id
    WHERE date <= end_date
      AND date >= substr(start_date, 1, CASE date_precision WHEN 'year' THEN 4 WHEN 'month' THEN 7 ELSE 10 END)
      AND (json_array_length(categories) = 0 OR category IN (SELECT value FROM json_each(categories)))),
  citing_events AS (SELECT id FROM selected_events, request WHERE has_timeline),
  cited_evidence AS (SELECT evidence_id FROM event_evidence WHERE event_id IN citing_events),
  selected_evidence AS (
    SELECT evidence.* FROM request JOIN evidence ON case_id = request_case_id
    WHERE (id IN cited_evidence OR iif(original_date IS NULL,
        imported_at BETWEEN start_time AND end_time, original_date BETWEEN start_date AND end_date))
      AND (evidence_scope != 'cited' OR id IN cited_evidence)
      AND (evidence_scope != 'chosen' OR id IN (SELECT value FROM request, json_each(chosen_ids)))),
  selected_recordings AS (
    SELECT recordings.* FROM request JOIN recordings ON case_id = request_case_id
    WHERE recorded_date BETWEEN start_date AND end_date
      OR id IN (SELECT recording_id FROM event_recordings WHERE event_id IN citing_events)),
  selected_log_entries AS (
    SELECT log_entries.* FROM request JOIN log_entries ON case_id = request_case_id
    WHERE date BETWEEN start_date AND end_date)`;

const idRowSchema = z.object({ id: z.string() }).transform(row => row.id);

function buildParameters({ caseId, options }: ReportRequest): SqlValue[] {
  const { rangeStart, rangeEnd } = options;
  return [
    caseId,
    rangeStart ?? '0000-01-01',
    rangeEnd ?? '9999-12-31',
    rangeStart ? startOfDay(parseLocalDate(rangeStart)).getTime() : Number.MIN_SAFE_INTEGER,
    rangeEnd ? endOfDay(parseLocalDate(rangeEnd)).getTime() : Number.MAX_SAFE_INTEGER,
    JSON.stringify(options.categories),
    Number(options.sections.includes('timeline')),
    options.evidenceScope,
    JSON.stringify(options.chosenEvidenceIds),
  ];
}

function querySelection<Row>(
  executor: SqlExecutor,
  request: ReportRequest,
  schema: z.ZodType<Row>,
  sql: string,
): Promise<Row[]> {
  return selectRows(executor, schema, `${WITH_SELECTION} ${sql}`, buildParameters(request));
}

export function countReportContent(
  executor: SqlExecutor,
  request: ReportRequest,
): Promise<ReportCounts> {
  return selectRow(
    executor,
    reportCountsSchema,
    `${WITH_SELECTION} SELECT
       (SELECT count(*) FROM selected_events) AS timeline,
       (SELECT count(*) FROM selected_recordings) AS recordings,
       (SELECT count(*) FROM selected_log_entries) AS log,
       count(*) AS evidence,
       count(*) FILTER (WHERE kind = 'image') AS images,
       count(*) FILTER (WHERE (kind IN ('pdf', 'text') AND chat_status IS NULL)
         OR id IN (SELECT evidence_id FROM event_messages WHERE event_id IN citing_events)) AS documents
     FROM selected_evidence`,
    buildParameters(request),
  );
}

/** Returns the events in timeline order. */
export async function listReportEvents(
  executor: SqlExecutor,
  request: ReportRequest,
): Promise<TimelineEvent[]> {
  const ids = new Set(
    await querySelection(executor, request, idRowSchema, 'SELECT id FROM selected_events'),
  );
  const events = await listEvents(executor, { caseId: request.caseId });
  return events.filter(event => ids.has(event.id));
}

export function listReportEvidence(
  executor: SqlExecutor,
  request: ReportRequest,
): Promise<EvidenceItem[]> {
  const sql = 'SELECT * FROM selected_evidence ORDER BY number';
  return querySelection(executor, request, evidenceRowSchema, sql);
}

/** Returns the evidence in the request's range, from which the user can choose a set. */
export function listEvidenceCandidates(
  executor: SqlExecutor,
  { caseId, options }: ReportRequest,
): Promise<CaseItem[]> {
  return querySelection(
    executor,
    { caseId, options: { ...options, evidenceScope: 'all' } },
    caseItemSchema,
    `SELECT ${CASE_ITEM_SOURCES.evidence.columns} FROM selected_evidence AS evidence ORDER BY number`,
  );
}

export function listReportRecordings(
  executor: SqlExecutor,
  request: ReportRequest,
): Promise<Recording[]> {
  const sql = 'SELECT * FROM selected_recordings ORDER BY number';
  return querySelection(executor, request, recordingRowSchema, sql);
}

export function listReportLogEntries(
  executor: SqlExecutor,
  request: ReportRequest,
): Promise<LogEntry[]> {
  const sql = 'SELECT * FROM selected_log_entries ORDER BY date, created_at, row_id';
  return querySelection(executor, request, logEntrySchema, sql);
}

/** Counts code points. Rejects with `notFound` when the item was deleted. */
export function countTextCharacters(executor: SqlExecutor, evidenceId: string): Promise<number> {
  return selectNumber(
    executor,
    `SELECT (SELECT total(length(text)) FROM evidence_passages WHERE evidence_id = id)
     FROM evidence WHERE id = ?`,
    [evidenceId],
  );
}
