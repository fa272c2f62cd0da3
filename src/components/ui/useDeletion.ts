import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useConfirm } from './useConfirm';

const DELETION_WARNING =
  'This cannot be undone. You may want to ask a lawyer before deleting case material.';

interface Deletion {
  title: string;
  /** A sentence that names what the deletion removes. */
  consequence: string;
  deleteRecord(): Promise<unknown>;
  successMessage: string;
}

/** Returns a function that deletes case material after a confirmation and resolves its success. */
export function useDeletion(): (deletion: Deletion) => Promise<boolean> {
  const confirmAction = useConfirm();
  const showOutcome = useOutcomeToast();

  return async ({ title, consequence, deleteRecord, successMessage }) => {
    const isConfirmed = await confirmAction({
      title,
      message: `${consequence}\n\n${DELETION_WARNING}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && showOutcome(deleteRecord(), successMessage);
  };
}
