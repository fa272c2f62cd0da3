import { z } from 'zod';
import { segmentsColumn } from '../database/markedText';
import { selectRows } from '../database/statements';
import { buildTextMatch } from '../database/textMatch';
import { caseItemSchema, CaseItemType } from '../types/caseItem';
import { SqlExecutor } from '../types/database';
import { timelineEventSchema } from '../types/event';
import { EventHit, ItemHit, SearchQuery } from '../types/search';
import { CASE_ITEM_SOURCES } from './caseItemRepository';

/*
 * Hits come newest first, in the index's own order, so SQLite stops after `limit` rows instead of
 * ranking every match. The number `limit` is part of the SQL, because SQLite compiles a statement
 * a second time when its LIMIT is a parameter.
 */

const hitTextShape = { titleSegments: segmentsColumn, excerptSegments: segmentsColumn };
const eventHitSchema = z.compile(
  timelineEventSchema
    .pick({ id: true, date: true, datePrecision: true, category: true })
    .extend(hitTextShape),
);

const itemHitShape = { ...hitTextShape, contentIndex: z.number().nullable() };
const [evidenceSchema, recordingSchema, logSchema] = caseItemSchema.options;
const ITEM_HIT_SCHEMAS: Record<CaseItemType, z.ZodType<ItemHit>> = {
  evidence: z.compile(evidenceSchema.extend(itemHitShape)),
  recording: z.compile(recordingSchema.extend(itemHitShape)),
  log: z.compile(logSchema.extend(itemHitShape)),
};

export function searchEvents(
  executor: SqlExecutor,
  { caseId, terms, limit }: SearchQuery,
): Promise<EventHit[]> {
  const match = buildTextMatch('events', terms);
  return selectRows(
    executor,
    eventHitSchema,
    `SELECT id, date, date_precision, category,
       ${match.title} AS title_segments, ${match.excerpt} AS excerpt_segments
     FROM ${match.source} WHERE case_id = ? ORDER BY ${match.rowId} DESC LIMIT ${limit}`,
    [...match.parameters, caseId],
  );
}

/** An evidence item's excerpt can come from its tags, which are stored as a JSON array. */
function removeArraySyntax(excerptSql: string): string {
  return `replace(replace(replace(${excerptSql}, '","', ', '), '["', ''), '"]', '')`;
}

export function searchItems(
  executor: SqlExecutor,
  type: CaseItemType,
  { caseId, terms, limit }: SearchQuery,
): Promise<ItemHit[]> {
  const { table, columns } = CASE_ITEM_SOURCES[type];
  const match = buildTextMatch(table, terms);
  // "E-1" is also a prefix of E-10 to E-1999. The exact number is the oldest of them.
  const direction = /^[er][- ]\d+$/i.test(terms.text) ? 'ASC' : 'DESC';
  return selectRows(
    executor,
    ITEM_HIT_SCHEMAS[type],
    `SELECT ${columns}, NULL AS content_index,
       ${type === 'log' ? 'NULL' : match.title} AS title_segments,
       ${type === 'evidence' ? removeArraySyntax(match.excerpt) : match.excerpt} AS excerpt_segments
     FROM ${match.source} WHERE case_id = ? ORDER BY ${match.rowId} ${direction} LIMIT ${limit}`,
    [...match.parameters, caseId],
  );
}

/** Returns one passage for each text item, so that a long item cannot crowd out the others. */
export async function searchEvidenceText(
  executor: SqlExecutor,
  { caseId, terms, limit }: SearchQuery,
  excludedIds: string[],
): Promise<ItemHit[]> {
  const hitsByItemId = new Map<string, ItemHit>();
  while (hitsByItemId.size < limit) {
    const match = buildTextMatch('evidence_passages', terms);
    const remainingCount = limit - hitsByItemId.size;
    const hits = await selectRows(
      executor,
      ITEM_HIT_SCHEMAS.evidence,
      `SELECT ${CASE_ITEM_SOURCES.evidence.columns}, passage_index AS content_index,
         NULL AS title_segments, ${match.excerpt} AS excerpt_segments
       FROM ${match.source} CROSS JOIN evidence ON evidence.id = evidence_id
       WHERE case_id = ? AND evidence_id NOT IN (SELECT value FROM json_each(?))
       ORDER BY ${match.rowId} DESC LIMIT ${remainingCount}`,
      [...match.parameters, caseId, JSON.stringify([...excludedIds, ...hitsByItemId.keys()])],
    );
    hits.forEach(hit => hitsByItemId.set(hit.id, hit));
    if (hits.length < remainingCount) {
      break;
    }
  }
  return [...hitsByItemId.values()];
}
