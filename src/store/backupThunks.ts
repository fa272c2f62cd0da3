import { createBackup } from '../usecases/backup/createBackup';
import {
  createOriginalsArchive,
  OriginalsRequest,
} from '../usecases/originals/createOriginalsArchive';
import { runFlowJob } from './backupFlowThunks';
import { AppThunk } from './createStore';

// These are thunks, not mutations, because a mutation's argument would pass through an action.

export function startBackup(passphrase: string): AppThunk {
  return (dispatch, _getState, dependencies) =>
    dispatch(
      runFlowJob('backup', async options => ({
        name: 'ready',
        ...(await createBackup(dependencies, passphrase, options)),
      })),
    );
}

export function startOriginalsArchive(request: OriginalsRequest): AppThunk {
  return (dispatch, _getState, dependencies) =>
    dispatch(
      runFlowJob('originals', async options => ({
        name: 'ready',
        reportId: request.reportId,
        ...(await createOriginalsArchive(dependencies, request, options)),
      })),
    );
}
