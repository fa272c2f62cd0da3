import { insertPendingDeletion } from '../../repositories/pendingDeletionRepository';
import { SqlExecutor } from '../../types/database';
import { AppDependencies } from '../../types/dependencies';
import { commitCaseChange } from '../cases/commitCaseChange';
import { finishPendingDeletions } from './finishPendingDeletions';

interface Deletion {
  caseId: string;
  directoryUris: string[];
  deleteRows(transaction: SqlExecutor): Promise<void>;
}

/** Deletes rows first and files second, so that a kill never leaves a row without its file. */
export async function deleteRecordWithFiles(
  dependencies: AppDependencies,
  { caseId, directoryUris, deleteRows }: Deletion,
): Promise<void> {
  await commitCaseChange(dependencies, caseId, async transaction => {
    await deleteRows(transaction);
    for (const directoryUri of directoryUris) {
      await insertPendingDeletion(transaction, directoryUri);
    }
  });
  await finishPendingDeletions(dependencies, directoryUris);
}
