import { useNavigation } from '@react-navigation/native';
import { ReactNode, useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { ImportBatch, selectWaitingBatch } from '../../store/importSlice';
import { answerDuplicates, closeBatch } from '../../store/importThunks';
import { showToast } from '../../store/toastSlice';
import { canRetryImport } from '../../usecases/evidence/importBatch';
import { BatchSummaryDialog } from './import/BatchSummaryDialog';
import { CameraFailureDialog } from './import/CameraFailureDialog';
import { DuplicateDialog } from './import/DuplicateDialog';
import { IncomingFilesSheet } from './import/IncomingFilesSheet';
import { PermissionDialog } from './import/PermissionDialog';
import { useCurrentRouteName } from './import/useCurrentRouteName';

/** Shows the questions and results of imports. They come from the store, and so survive a lock. */
export function ImportHost(): ReactNode {
  const dispatch = useAppDispatch();
  const routeName = useCurrentRouteName();
  const permissionError = useAppSelector(state => state.import.permissionError);
  const incomingFiles = useAppSelector(state => state.import.incomingFiles);
  const batch = useAppSelector(selectWaitingBatch);

  // A dialog must not cover the controls of a recording.
  if (routeName === undefined || routeName === 'Recorder') {
    return null;
  }
  if (permissionError !== null) {
    return <PermissionDialog errorCode={permissionError} />;
  }
  // The sheet offers "New case", and returns when that form closes.
  if (incomingFiles.length > 0 && routeName !== 'CaseForm') {
    return <IncomingFilesSheet files={incomingFiles} />;
  }
  if (batch === undefined) {
    return null;
  }
  if (batch.duplicates.length > 0 && !isBatchOrphaned(batch)) {
    return (
      <DuplicateDialog
        key={batch.id}
        existingId={batch.duplicates[0].existingId}
        duplicateCount={batch.duplicates.length}
        onAnswer={answer => dispatch(answerDuplicates(batch, answer))}
      />
    );
  }
  if (batch.isCameraPhoto && batch.failures.some(canRetryImport)) {
    return <CameraFailureDialog batch={batch} />;
  }
  return needsSummary(batch) ? (
    <BatchSummaryDialog key={batch.id} batch={batch} />
  ) : (
    <BatchCompletion key={batch.id} batch={batch} canOpenForm={routeName === 'CaseHome'} />
  );
}

/** True when the case was deleted during the import. */
function isBatchOrphaned({ failures }: ImportBatch): boolean {
  return failures.some(failure => failure.errorCode === 'notFound');
}

function needsSummary(batch: ImportBatch): boolean {
  const { fileCount, failures, warnings } = batch;
  return !isBatchOrphaned(batch) && (fileCount > 1 || failures.length > 0 || warnings.length > 0);
}

/** Closes `batch`. The form of a single file opens unless the user has moved on to other work. */
function BatchCompletion({
  batch,
  canOpenForm,
}: {
  batch: ImportBatch;
  canOpenForm: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  const completeBatch = useEffectEvent(() => {
    dispatch(closeBatch(batch));
    if (batch.fileCount > 1 || batch.addedIds.length === 0) {
      return;
    }
    if (canOpenForm) {
      navigation.navigate('EvidenceForm', { evidenceId: batch.addedIds[0], isNew: true });
    } else {
      dispatch(showToast({ tone: 'success', message: 'Evidence added' }));
    }
  });
  useEffect(() => completeBatch(), []);
  return null;
}
