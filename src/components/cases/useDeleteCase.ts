import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useDeleteCaseMutation, useLazyGetCaseCountsQuery } from '../../store/caseApi';
import { Case, CaseCounts } from '../../types/case';
import { formatCount } from '../../utils/format';
import { useConfirmDeletion } from '../ui/useConfirmDeletion';

function describeContents(counts: CaseCounts): string {
  const parts = [
    formatCount(counts.eventCount, 'event'),
    formatCount(counts.evidenceCount, 'evidence item'),
    formatCount(counts.recordingCount, 'recording'),
    formatCount(counts.logEntryCount, 'log entry', 'log entries'),
  ];
  return `${parts.join(', ')} and ${formatCount(counts.reportCount, 'report')}`;
}

/** Returns a function that deletes a case after a confirmation and resolves whether it did. */
export function useDeleteCase(): (record: Case) => Promise<boolean> {
  const confirmDeletion = useConfirmDeletion();
  const showOutcome = useOutcomeToast();
  const [loadCounts] = useLazyGetCaseCountsQuery();
  const [deleteCase] = useDeleteCaseMutation();

  return async ({ id, title }) => {
    const { data: counts } = await loadCounts(id);
    const contents = counts ? describeContents(counts) : 'everything in it';
    return (
      (await confirmDeletion(`Delete “${title}”?`, `This removes the case with ${contents}.`)) &&
      showOutcome(deleteCase(id).unwrap(), 'Case deleted')
    );
  };
}
