import { Button } from './Button';
import { Dialog } from './Dialog';
import { usePrompt } from './OverlayProvider';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question in a dialog and resolves true when it is confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showPrompt = usePrompt();
  return async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) => {
    const answer = await showPrompt<true>(close => (
      <Dialog
        title={title}
        message={message}
        onClose={close}
        actions={
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={close} />
          </>
        }
      />
    ));
    return answer === true;
  };
}
