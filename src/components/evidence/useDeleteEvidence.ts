import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useDeleteEvidenceMutation } from '../../store/evidenceApi';
import { EvidenceSelection } from '../../types/evidence';
import { formatCount } from '../../utils/format';
import { useConfirmDeletion } from '../ui/useConfirmDeletion';

/** Returns a function that asks first, and resolves true once the items are deleted. */
export function useDeleteEvidence(): (selection: EvidenceSelection) => Promise<boolean> {
  const confirmDeletion = useConfirmDeletion();
  const showOutcome = useOutcomeToast();
  const [deleteEvidence] = useDeleteEvidenceMutation();

  return async selection => {
    const itemCount = selection.evidenceIds.length;
    const itemCountLabel = formatCount(itemCount, 'item');
    const isConfirmed = await (itemCount === 1
      ? confirmDeletion(
          'Delete this item?',
          'Its file and its links from events are removed. Reports that you already made still contain it.',
        )
      : confirmDeletion(
          `Delete ${itemCountLabel}?`,
          'Their files and their links from events are removed. Reports that you already made still contain them.',
        ));
    return (
      isConfirmed && showOutcome(deleteEvidence(selection).unwrap(), `${itemCountLabel} deleted`)
    );
  };
}
