import { ReactNode } from 'react';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { useServices } from '../../../context/ServicesContext';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { PermissionErrorCode, setPermissionError } from '../../../store/importSlice';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

const TITLES = { cameraDenied: 'Camera access is off', libraryDenied: 'Photo access is off' };

export function PermissionDialog({ errorCode }: { errorCode: PermissionErrorCode }): ReactNode {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const showOutcome = useOutcomeToast();

  function closeDialog(): void {
    dispatch(setPermissionError(null));
  }

  function openSettings(): void {
    closeDialog();
    showOutcome(permissions.openSystemSettings());
  }

  return (
    <Dialog
      title={TITLES[errorCode]}
      message={ERROR_MESSAGES[errorCode]}
      onClose={closeDialog}
      actions={
        <>
          <Button label="Open Settings" onPress={openSettings} />
          <Button label="Not now" variant="secondary" onPress={closeDialog} />
        </>
      }
    />
  );
}
