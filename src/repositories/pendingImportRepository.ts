import { createJsonColumn } from '../database/columns';
import { deleteRow, insertRow, selectNumber, selectRows, updateRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { evidenceItemSchema } from '../types/evidence';
import { PendingImport, pendingImportSchema } from '../types/evidenceImport';

const pendingImportRowSchema = pendingImportSchema.extend({
  details: createJsonColumn(evidenceItemSchema.partial()),
});

export function insertPendingImport(executor: SqlExecutor, pending: PendingImport): Promise<void> {
  return insertRow(executor, 'pending_imports', pending);
}

export async function removePendingImport(executor: SqlExecutor, importId: string): Promise<void> {
  await deleteRow(executor, 'pending_imports', importId);
}

export function setRecoveryCount(
  executor: SqlExecutor,
  importId: string,
  recoveryCount: number,
): Promise<void> {
  return updateRow(executor, 'pending_imports', importId, { recoveryCount });
}

export function listPendingImports(executor: SqlExecutor): Promise<PendingImport[]> {
  return selectRows(
    executor,
    pendingImportRowSchema,
    'SELECT * FROM pending_imports ORDER BY rowid',
  );
}

export async function isCaseDeleted(executor: SqlExecutor, caseId: string): Promise<boolean> {
  return (await selectNumber(executor, 'SELECT count(*) FROM cases WHERE id = ?', [caseId])) === 0;
}
