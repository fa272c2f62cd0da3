import { useConfirm } from '../ui/useConfirm';

/** Returns a function that shows the reminder that precedes every export. */
export function useLegalReminder(): () => Promise<boolean> {
  const confirmAction = useConfirm();
  return () =>
    confirmAction({
      title: 'Before you share',
      message:
        'Check the laws that apply to you before you export or share this. Once it leaves Daybinder, your lock no longer protects it.',
      confirmLabel: 'Continue',
    });
}
