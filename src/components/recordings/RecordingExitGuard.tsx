import { usePreventRemove } from '@react-navigation/native';
import { ReactNode, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { stopRecording } from '../../store/recorderThunks';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Mounted during a recording: asks before the screen is left. Its dialog ends with the recording. */
export function RecordingExitGuard({ isSaving }: { isSaving: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  usePreventRemove(true, () => setIsDialogOpen(true));

  if (!isDialogOpen || isSaving) {
    return null;
  }
  return (
    <Dialog
      title="Stop recording?"
      message="What you have recorded so far will be saved."
      onClose={closeDialog}
      actions={
        <>
          <Button label="Stop and save" onPress={() => dispatch(stopRecording())} />
          <Button label="Keep recording" variant="secondary" onPress={closeDialog} />
        </>
      }
    />
  );
}
