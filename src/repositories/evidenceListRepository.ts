import { z } from 'zod';
import { selectNumber, selectRows } from '../database/statements';
import { SqlExecutor, SqlValue } from '../types/database';
import {
  EvidenceItem,
  evidenceItemSchema,
  EvidenceKind,
  EvidenceQuery,
  EvidenceSort,
} from '../types/evidence';
import { PageRange } from '../types/paging';
import { ALL_ROWS } from '../utils/paging';
import { evidenceRowSchema } from './evidenceRepository';

const idRowSchema = z.object({ id: z.string() });
const kindRowSchema = evidenceItemSchema.pick({ kind: true });

/** Each order has an index, with and without a kind or a tag, so that a page needs no sort. */
const ORDER_CLAUSES: Record<EvidenceSort, string> = {
  addedOldest: 'source.number',
  addedNewest: 'source.number DESC',
  originalOldest: 'source.original_date NULLS LAST, source.number',
  originalNewest: 'source.original_date DESC, source.number DESC',
};

function buildClauses(query: EvidenceQuery): {
  from: string;
  order: string;
  parameters: SqlValue[];
} {
  let tables = 'evidence AS source';
  const conditions = ['source.case_id = ?'];
  const parameters: SqlValue[] = [query.caseId];
  if (query.tag !== undefined) {
    tables = 'evidence_tags AS source CROSS JOIN evidence USING (case_id, number)';
    conditions.push('tag = ?');
    parameters.push(query.tag);
  }
  if (query.kind !== undefined) {
    conditions.push('kind = ?');
    parameters.push(query.kind);
  }
  if (query.hasNoDate) {
    conditions.push('source.original_date IS NULL');
  }
  if (query.isNotOnTimeline) {
    conditions.push('NOT EXISTS (SELECT 1 FROM event_evidence WHERE evidence_id = id)');
  }
  return {
    from: `FROM ${tables} WHERE ${conditions.join(' AND ')}`,
    order: `ORDER BY ${ORDER_CLAUSES[query.sort ?? 'addedOldest']}`,
    parameters,
  };
}

export function listEvidence(
  executor: SqlExecutor,
  query: EvidenceQuery,
  { offset, limit }: PageRange = ALL_ROWS,
): Promise<EvidenceItem[]> {
  const { from, order, parameters } = buildClauses(query);
  return selectRows(executor, evidenceRowSchema, `SELECT * ${from} ${order} LIMIT ? OFFSET ?`, [
    ...parameters,
    limit,
    offset,
  ]);
}

export async function listEvidenceIds(
  executor: SqlExecutor,
  query: EvidenceQuery,
): Promise<string[]> {
  const { from, order, parameters } = buildClauses(query);
  const rows = await selectRows(executor, idRowSchema, `SELECT id ${from} ${order}`, parameters);
  return rows.map(row => row.id);
}

export function countEvidence(executor: SqlExecutor, query: EvidenceQuery): Promise<number> {
  const { from, parameters } = buildClauses(query);
  return selectNumber(executor, `SELECT count(*) ${from}`, parameters);
}

/** Returns the kinds of which the case has at least one item. */
export async function listEvidenceKinds(
  executor: SqlExecutor,
  caseId: string,
): Promise<EvidenceKind[]> {
  const rows = await selectRows(
    executor,
    kindRowSchema,
    'SELECT DISTINCT kind FROM evidence WHERE case_id = ?',
    [caseId],
  );
  return rows.map(row => row.kind);
}
