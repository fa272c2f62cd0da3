import { useDeleteCaseMutation, useLazyGetCaseCountsQuery } from '../../store/caseApi';
import { Case, CaseCounts } from '../../types/case';
import { formatCount } from '../../utils/format';
import { useDeletion } from '../ui/useDeletion';

function describeDeletion(counts: CaseCounts): string {
  const parts = [
    counts.eventCount > 0 && formatCount(counts.eventCount, 'event'),
    counts.evidenceCount > 0 && formatCount(counts.evidenceCount, 'evidence item'),
    counts.recordingCount > 0 && formatCount(counts.recordingCount, 'recording'),
    counts.logEntryCount > 0 && formatCount(counts.logEntryCount, 'log entry', 'log entries'),
    counts.reportCount > 0 && formatCount(counts.reportCount, 'report'),
  ].filter(Boolean);
  return parts.length === 0
    ? 'This removes the case and its details.'
    : `This removes the case and everything in it: ${parts.join(', ')}.`;
}

/** Returns a function that deletes a case after a confirmation and resolves whether it did. */
export function useDeleteCase(): (record: Case) => Promise<boolean> {
  const runDeletion = useDeletion();
  const [loadCounts] = useLazyGetCaseCountsQuery();
  const [deleteCase] = useDeleteCaseMutation();

  return async ({ id, title }) => {
    const { data: counts } = await loadCounts(id);
    const consequence = counts ? describeDeletion(counts) : 'This removes everything in the case.';
    return runDeletion({
      title: `Delete “${title}”?`,
      consequence,
      deleteRecord: () => deleteCase(id).unwrap(),
      successMessage: 'Case deleted',
    });
  };
}
