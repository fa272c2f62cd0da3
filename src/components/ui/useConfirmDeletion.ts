import { useConfirm } from './useConfirm';

const DELETION_WARNING =
  'This cannot be undone. You may want to ask a lawyer before deleting case material.';

/** `consequence` is a sentence that names what the deletion removes. */
export function useConfirmDeletion(): (title: string, consequence: string) => Promise<boolean> {
  const confirmAction = useConfirm();
  return (title, consequence) =>
    confirmAction({
      title,
      message: `${consequence}\n\n${DELETION_WARNING}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
}
