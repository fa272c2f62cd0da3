import { createJsonColumn } from '../database/columns';
import { insertRow, selectNumber, selectRows } from '../database/statements';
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
  await executor.execute('DELETE FROM pending_imports WHERE id = ?', [importId]);
}

export async function incrementRecoveryCount(
  executor: SqlExecutor,
  importId: string,
): Promise<void> {
  await executor.execute(
    'UPDATE pending_imports SET recovery_count = recovery_count + 1 WHERE id = ?',
    [importId],
  );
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
