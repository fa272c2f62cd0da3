import { ReactNode } from 'react';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { ImportBatch } from '../../../store/importSlice';
import { closeBatch, retryBatch } from '../../../store/importThunks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

export function CameraFailureDialog({ batch }: { batch: ImportBatch }): ReactNode {
  const dispatch = useAppDispatch();
  const retryImport = (): Promise<void> => dispatch(retryBatch(batch));
  return (
    <Dialog
      title="Your photo is not saved yet"
      message={ERROR_MESSAGES[batch.failures[0].errorCode]}
      // The photo has no other copy, so Android's back button must not discard it.
      onClose={retryImport}
      actions={
        <>
          <Button label="Try again" onPress={retryImport} />
          <Button
            label="Discard photo"
            variant="dangerText"
            onPress={() => dispatch(closeBatch(batch))}
          />
        </>
      }
    />
  );
}
