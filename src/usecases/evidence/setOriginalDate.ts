import { listEvidenceByIds, updateEvidence } from '../../repositories/evidenceRepository';
import { LocalDate } from '../../types/dates';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceSelection } from '../../types/evidence';
import { commitCaseChange } from '../cases/commitCaseChange';
import { buildDateFields } from './suggestOriginalDate';

export function setOriginalDate(
  dependencies: AppDependencies,
  { caseId, evidenceIds, date }: EvidenceSelection & { date: LocalDate },
): Promise<void> {
  return commitCaseChange(dependencies, caseId, async transaction => {
    for (const item of await listEvidenceByIds(transaction, evidenceIds)) {
      await updateEvidence(transaction, item.id, buildDateFields(date, 'user'));
    }
  });
}
