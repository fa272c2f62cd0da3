import { updateEvidence } from '../../repositories/evidenceRepository';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceDetails, EvidenceItem } from '../../types/evidence';
import { commitCaseChange } from '../cases/commitCaseChange';
import { resolveTags } from './resolveTags';
import { buildDateFields } from './suggestOriginalDate';

export function saveEvidenceDetails(
  dependencies: AppDependencies,
  { item, details }: { item: EvidenceItem; details: EvidenceDetails },
): Promise<void> {
  const dateSource = details.originalDate === item.originalDate ? item.originalDateSource : 'user';
  return commitCaseChange(dependencies, item.caseId, async transaction =>
    updateEvidence(transaction, item.id, {
      ...buildDateFields(details.originalDate, dateSource),
      title: details.title,
      sourceNote: details.sourceNote,
      tags: await resolveTags(transaction, item.caseId, details.tags),
    }),
  );
}
