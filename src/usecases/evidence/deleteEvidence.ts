import { deleteEvidenceRows } from '../../repositories/evidenceRepository';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceSelection } from '../../types/evidence';
import { getRecordDirectoryUri } from '../../utils/paths';
import { deleteRecordWithFiles } from '../files/deleteRecordWithFiles';

export function deleteEvidence(
  dependencies: AppDependencies,
  { caseId, evidenceIds }: EvidenceSelection,
): Promise<void> {
  return deleteRecordWithFiles(dependencies, {
    caseId,
    directoryUris: evidenceIds.map(id => getRecordDirectoryUri('evidence', { id, caseId })),
    deleteRows: transaction => deleteEvidenceRows(transaction, evidenceIds),
  });
}
