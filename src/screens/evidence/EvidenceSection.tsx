import { ReactNode } from 'react';
import { useAddEvidence } from '../../components/evidence/import/useAddEvidence';
import { EvidenceBrowser } from '../../components/evidence/list/EvidenceBrowser';
import { EvidenceListSkeleton } from '../../components/evidence/list/EvidenceList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { QueryView } from '../../components/ui/QueryView';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { invalidateStoredData } from '../../store/api';
import { useGetEvidenceOutlineQuery, useListEvidencePageQuery } from '../../store/evidenceApi';
import { selectEvidenceView } from '../../store/evidenceSlice';
import { selectIsImporting } from '../../store/importSlice';
import { isFilterActive } from '../../utils/evidenceItems';
import { getPageRange } from '../../utils/paging';

export function EvidenceSection({ caseId }: { caseId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const addEvidence = useAddEvidence(caseId);
  const isImporting = useAppSelector(state => selectIsImporting(state, caseId));
  const view = useAppSelector(state => selectEvidenceView(state, caseId));
  const query = { caseId, sort: view.sort, ...view.filter };
  // The first page does not wait for the counts, whose cost grows with the case.
  const firstPageQuery = useListEvidencePageQuery({ query, range: getPageRange(0) });
  const outlineQuery = useGetEvidenceOutlineQuery(query);

  if (outlineQuery.isError) {
    return <ErrorState onRetry={() => dispatch(invalidateStoredData())} />;
  }
  return (
    <QueryView query={firstPageQuery} skeleton={<EvidenceListSkeleton />}>
      {firstPage =>
        firstPageQuery.currentData?.length === 0 && !isFilterActive(view.filter) && !isImporting ? (
          <EmptyState
            illustration="evidence"
            title="No evidence yet"
            message="Keep screenshots, photos, documents and messages together, each with its own number and date."
          >
            <Button label="Add evidence" icon="plus" onPress={addEvidence} />
          </EmptyState>
        ) : (
          <EvidenceBrowser
            query={query}
            view={view}
            rowCount={outlineQuery.currentData?.matchCount ?? firstPage.length}
            outline={outlineQuery.data}
            onAdd={addEvidence}
          />
        )
      }
    </QueryView>
  );
}
