import { z } from 'zod';
import {
  buildExcerptSql,
  buildHighlightSql,
  buildMatchExpression,
  segmentsColumn,
} from '../database/fullTextSearch';
import { selectRows } from '../database/statements';
import { caseItemSchema, CaseItemType } from '../types/caseItem';
import { SqlExecutor, SqlValue } from '../types/database';
import { timelineEventSchema } from '../types/event';
import { EventHit, ItemHit, SearchQuery } from '../types/search';
import { CASE_ITEM_SOURCES } from './caseItemRepository';

/*
 * Hits come newest first, in the index's own order, so SQLite stops after `limit` rows instead of
 * ranking every match. CROSS JOIN keeps the index as the outer loop.
 */

const hitTextShape = { titleSegments: segmentsColumn, excerptSegments: segmentsColumn };
const eventHitSchema = timelineEventSchema
  .pick({ id: true, date: true, datePrecision: true, category: true })
  .extend(hitTextShape);

const itemHitShape = { ...hitTextShape, contentIndex: z.number().nullable() };
const [evidenceSchema, recordingSchema, logSchema] = caseItemSchema.options;
const ITEM_HIT_SCHEMAS: Record<CaseItemType, z.ZodType<ItemHit>> = {
  evidence: evidenceSchema.extend(itemHitShape),
  recording: recordingSchema.extend(itemHitShape),
  log: logSchema.extend(itemHitShape),
};

function toParameters({ text, caseId, limit }: SearchQuery): SqlValue[] {
  return [buildMatchExpression(text), caseId, limit];
}

export function searchEvents(executor: SqlExecutor, query: SearchQuery): Promise<EventHit[]> {
  return selectRows(
    executor,
    eventHitSchema,
    `SELECT id, date, date_precision, category,
       ${buildHighlightSql('events_search', 0)} AS title_segments,
       ${buildExcerptSql('events_search', 1)} AS excerpt_segments
     FROM events_search(?) CROSS JOIN events ON row_id = events_search.rowid
     WHERE case_id = ? ORDER BY events_search.rowid DESC LIMIT ?`,
    toParameters(query),
  );
}

export function searchItems(
  executor: SqlExecutor,
  type: CaseItemType,
  query: SearchQuery,
): Promise<ItemHit[]> {
  const { table, columns } = CASE_ITEM_SOURCES[type];
  const index = `${table}_search`;
  // "E-1" is also a prefix of E-10 to E-1999. The exact number is the oldest of them.
  const direction = /^[er][- ]\d+$/i.test(query.text.trim()) ? 'ASC' : 'DESC';
  return selectRows(
    executor,
    ITEM_HIT_SCHEMAS[type],
    `SELECT ${columns}, NULL AS content_index,
       ${type === 'log' ? 'NULL' : buildHighlightSql(index, 0)} AS title_segments,
       ${buildExcerptSql(index, -1)} AS excerpt_segments
     FROM ${index}(?) CROSS JOIN ${table} ON row_id = ${index}.rowid
     WHERE case_id = ? ORDER BY ${index}.rowid ${direction} LIMIT ?`,
    toParameters(query),
  );
}

function buildContentSearchSql(table: string, indexColumn: string, condition: string): string {
  const index = `${table}_search`;
  return `SELECT ${CASE_ITEM_SOURCES.evidence.columns}, ${indexColumn} AS content_index,
      NULL AS title_segments, ${buildExcerptSql(index, 0)} AS excerpt_segments
    FROM ${index}(?) CROSS JOIN ${table} ON ${table}.row_id = ${index}.rowid
      CROSS JOIN evidence ON evidence.id = evidence_id
    WHERE case_id = ? AND ${condition} ORDER BY ${index}.rowid DESC LIMIT ?`;
}

export function searchChatMessages(executor: SqlExecutor, query: SearchQuery): Promise<ItemHit[]> {
  const sql = buildContentSearchSql('chat_messages', 'message_index', "chat_status = 'parsed'");
  return selectRows(executor, ITEM_HIT_SCHEMAS.evidence, sql, toParameters(query));
}

/** Returns one passage for each text item, so that a long item cannot crowd out the others. */
export async function searchEvidenceText(
  executor: SqlExecutor,
  query: SearchQuery,
  excludedIds: string[],
): Promise<ItemHit[]> {
  const sql = buildContentSearchSql(
    'evidence_passages',
    'passage_index',
    'evidence_id NOT IN (SELECT value FROM json_each(?))',
  );
  const hitsByItemId = new Map<string, ItemHit>();
  while (hitsByItemId.size < query.limit) {
    const remainingCount = query.limit - hitsByItemId.size;
    const hits = await selectRows(executor, ITEM_HIT_SCHEMAS.evidence, sql, [
      buildMatchExpression(query.text),
      query.caseId,
      JSON.stringify([...excludedIds, ...hitsByItemId.keys()]),
      remainingCount,
    ]);
    hits.forEach(hit => hitsByItemId.set(hit.id, hit));
    if (hits.length < remainingCount) {
      break;
    }
  }
  return [...hitsByItemId.values()];
}
