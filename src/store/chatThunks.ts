import { ImportResult } from '../types/evidenceImport';
import { indexChatExport, IndexRequest } from '../usecases/chat/indexChatExport';
import { importLocalFile } from '../usecases/evidence/importLocalFile';
import { getErrorCode } from '../utils/errors';
import { logError } from '../utils/logger';
import { api, invalidateStoredData } from './api';
import { ChatIndexing, selectChatIndexing, setChatIndexing } from './chatSlice';
import { AppThunk } from './createStore';

function getIndexingJobName(evidenceId: string): string {
  return `chatIndexing:${evidenceId}`;
}

/** Does nothing while the same chat is being indexed. */
export function startChatIndexing(request: IndexRequest): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { evidenceId } = request;
    if (selectChatIndexing(getState(), evidenceId)?.status === 'running') {
      return;
    }
    const setIndexing = (indexing: ChatIndexing | undefined): void => {
      dispatch(setChatIndexing({ evidenceId, indexing }));
    };

    setIndexing({ status: 'running', percent: 0 });
    try {
      await dependencies.jobRunner.runJob(getIndexingJobName(evidenceId), signal =>
        indexChatExport(dependencies, request, {
          signal,
          onProgress: ({ completed }) => setIndexing({ status: 'running', percent: completed }),
        }),
      );
      dispatch(invalidateStoredData());
      // The progress stays until the screen has the new status, or the old state would flash.
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
      setIndexing(undefined);
    } catch (error) {
      logError('indexChatExport', error);
      setIndexing({ status: 'failed', code: getErrorCode(error) });
    }
  };
}

export function stopChatIndexing(evidenceId: string): AppThunk {
  return (_dispatch, _getState, { jobRunner }) =>
    jobRunner.abortJobs(getIndexingJobName(evidenceId));
}

export function importChatAttachment(
  request: Parameters<typeof importLocalFile>[1],
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, dependencies) => {
    const result = await dependencies.jobRunner.runJob('chatAttachmentImport', () =>
      importLocalFile(dependencies, request),
    );
    dispatch(invalidateStoredData());
    return result;
  };
}
