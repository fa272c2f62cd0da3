import { listEvidenceByIds, updateEvidence } from '../../repositories/evidenceRepository';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceSelection } from '../../types/evidence';
import { commitCaseChange } from '../cases/commitCaseChange';
import { resolveTags } from './resolveTags';

export interface Annotation extends EvidenceSelection {
  sourceNote: string | null;
  tags: string[];
}

function appendNote(existingNote: string | null, addedNote: string | null): string | null {
  return [...new Set([existingNote, addedNote])].filter(note => note !== null).join('\n') || null;
}

/** Adds a source note and tags to several items. Each keeps the ones that it has. */
export function annotateEvidence(
  dependencies: AppDependencies,
  { caseId, evidenceIds, sourceNote, tags }: Annotation,
): Promise<void> {
  return commitCaseChange(dependencies, caseId, async transaction => {
    const addedTags = await resolveTags(transaction, caseId, tags);
    for (const item of await listEvidenceByIds(transaction, evidenceIds)) {
      await updateEvidence(transaction, item.id, {
        sourceNote: appendNote(item.sourceNote, sourceNote),
        tags: [...new Set([...item.tags, ...addedTags])],
      });
    }
  });
}
