import { z } from 'zod';
import { createJsonColumn } from '../database/columns';
import { selectRows } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { DraftKey, DraftValues } from '../types/draft';

const draftRowSchema = z.object({
  formValues: createJsonColumn(z.record(z.string(), z.unknown())),
});
const formNameRowSchema = z.object({ formName: z.string() });

export async function findDraft(executor: SqlExecutor, key: DraftKey): Promise<DraftValues | null> {
  const [row] = await selectRows(
    executor,
    draftRowSchema,
    'SELECT form_values FROM drafts WHERE owner_id = ? AND form_name = ?',
    [key.ownerId, key.formName],
  );
  return row?.formValues ?? null;
}

export async function listDraftFormNames(
  executor: SqlExecutor,
  ownerId: string,
): Promise<string[]> {
  const rows = await selectRows(
    executor,
    formNameRowSchema,
    'SELECT form_name FROM drafts WHERE owner_id = ?',
    [ownerId],
  );
  return rows.map(row => row.formName);
}

export async function upsertDraft(
  executor: SqlExecutor,
  key: DraftKey,
  values: DraftValues,
): Promise<void> {
  await executor.execute(
    `INSERT INTO drafts (owner_id, form_name, form_values) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET form_values = excluded.form_values`,
    [key.ownerId, key.formName, JSON.stringify(values)],
  );
}

export async function deleteDraft(executor: SqlExecutor, key: DraftKey): Promise<void> {
  await executor.execute('DELETE FROM drafts WHERE owner_id = ? AND form_name = ?', [
    key.ownerId,
    key.formName,
  ]);
}
