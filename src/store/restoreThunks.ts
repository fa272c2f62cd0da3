import { BackupContents, RestoreRequest, EncryptedBackup } from '../types/backup';
import { decryptBackup } from '../usecases/backup/decryptBackup';
import { openPickedBackup } from '../usecases/backup/openPickedBackup';
import { StepOptions } from '../usecases/backup/progress';
import { replaceUnreadableData } from '../usecases/backup/replaceUnreadableData';
import { restoreBackup } from '../usecases/backup/restoreBackup';
import { getErrorCode } from '../utils/errors';
import { logError } from '../utils/logger';
import { invalidateStoredData } from './api';
import { FlowThunk, runFlowJob } from './backupFlowThunks';
import { updateFlow } from './backupSlice';
import { AppThunk } from './createStore';

export interface ReviewedRestore extends RestoreRequest {
  contents: BackupContents;
}

export function pickBackupFile(): FlowThunk {
  return async (dispatch, _getState, services) => {
    try {
      const [file] = await services.pickers.pickDocuments({ allowMultiple: false });
      if (file !== undefined) {
        await dispatch(
          runFlowJob('restore', async options => ({
            name: 'passphrase',
            fileName: file.fileName,
            encryptedBackup: await openPickedBackup(services, file, options),
          })),
        );
      }
    } catch (error) {
      logError('pickBackupFile', error);
      dispatch(updateFlow({ flowName: 'restore', errorCode: getErrorCode(error) }));
    }
  };
}

export function startDecryption(encryptedBackup: EncryptedBackup, passphrase: string): FlowThunk {
  return (dispatch, _getState, services) =>
    dispatch(
      runFlowJob('restore', async options => ({
        name: 'review',
        ...(await decryptBackup(services, { encryptedBackup, passphrase }, options)),
      })),
    );
}

function selectRestoredContents({ contents, caseIds }: ReviewedRestore): BackupContents {
  return {
    ...contents,
    cases: contents.cases.filter(({ id }) => caseIds.includes(id)),
    problems: contents.problems.filter(
      ({ caseId }) => caseId === undefined || caseIds.includes(caseId),
    ),
  };
}

function runRestoreJob(
  request: ReviewedRestore,
  restoreCases: (options: StepOptions) => Promise<void>,
): FlowThunk {
  return runFlowJob(
    'restore',
    async options => {
      await restoreCases(options);
      return { name: 'done', contents: selectRestoredContents(request) };
    },
    { name: 'start' },
  );
}

export function startRestore(request: ReviewedRestore): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await dispatch(
      runRestoreJob(request, options => restoreBackup(dependencies, request, options)),
    );
    dispatch(invalidateStoredData());
  };
}

/** The counterpart of `startRestore` for the startup error screen. */
export function startRecoveryRestore(request: ReviewedRestore): FlowThunk {
  return (dispatch, _getState, dependencies) =>
    dispatch(
      runRestoreJob(request, options => replaceUnreadableData(dependencies, request, options)),
    );
}
