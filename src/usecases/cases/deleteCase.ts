import { deleteCaseRow } from '../../repositories/caseRepository';
import { AppDependencies } from '../../types/dependencies';
import { getCaseDirectoryUri } from '../../utils/paths';
import { deleteRecordWithFiles } from '../files/deleteRecordWithFiles';

export function deleteCase(dependencies: AppDependencies, caseId: string): Promise<void> {
  return deleteRecordWithFiles(dependencies, {
    caseId,
    directoryUris: [getCaseDirectoryUri(caseId)],
    deleteRows: transaction => deleteCaseRow(transaction, caseId),
  });
}
