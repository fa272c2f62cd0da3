import { countEvidence, listEvidenceKinds } from '../../repositories/evidenceListRepository';
import { listTags } from '../../repositories/evidenceRepository';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceKind, EvidenceQuery } from '../../types/evidence';

export interface EvidenceOutline {
  matchCount: number;
  totalCount: number;
  /** The kinds and tags that occur in the case, whatever the filter. */
  kinds: EvidenceKind[];
  tags: string[];
}

export async function getEvidenceOutline(
  { database }: AppDependencies,
  query: EvidenceQuery,
): Promise<EvidenceOutline> {
  const { caseId } = query;
  return {
    matchCount: await countEvidence(database, query),
    totalCount: await countEvidence(database, { caseId }),
    kinds: await listEvidenceKinds(database, caseId),
    tags: await listTags(database, caseId),
  };
}
