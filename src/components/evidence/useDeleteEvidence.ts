import { useDeleteEvidenceMutation } from '../../store/evidenceApi';
import { EvidenceSelection } from '../../types/evidence';
import { formatCount } from '../../utils/format';
import { useDeletion } from '../ui/useDeletion';

/** Returns a function that asks first, and resolves true once the items are deleted. */
export function useDeleteEvidence(): (selection: EvidenceSelection) => Promise<boolean> {
  const runDeletion = useDeletion();
  const [deleteEvidence] = useDeleteEvidenceMutation();

  return selection => {
    const isSingle = selection.evidenceIds.length === 1;
    const itemCountLabel = formatCount(selection.evidenceIds.length, 'item');
    return runDeletion({
      title: isSingle ? 'Delete this item?' : `Delete ${itemCountLabel}?`,
      consequence: isSingle
        ? 'Its file and its links from events are removed. Reports that you already made still contain it.'
        : 'Their files and their links from events are removed. Reports that you already made still contain them.',
      deleteRecord: () => deleteEvidence(selection).unwrap(),
      successMessage: `${itemCountLabel} deleted`,
    });
  };
}
