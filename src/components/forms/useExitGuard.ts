import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../ui/useConfirm';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before a screen with changes is left. Returns a function that turns the question off. */
export function useExitGuard(isDirty: boolean, onDiscard: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isExitAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else if (await confirmAction(DISCARD_CONFIRMATION)) {
      await onDiscard();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isExitAllowed.current = true;
  };
}
