import { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { StepOptions } from '../usecases/backup/progress';
import { RecoveryDependencies } from '../usecases/backup/replaceUnreadableData';
import { deleteStagingDirectory } from '../usecases/backup/staging';
import { getErrorCode } from '../utils/errors';
import { logError } from '../utils/logger';
import { BackupState, FlowName, FlowSteps, resetFlow, updateFlow } from './backupSlice';

/** Needs no database, so it also runs in the store of the startup error screen. */
export type FlowThunk = ThunkAction<
  Promise<void>,
  { backup: BackupState },
  RecoveryDependencies,
  UnknownAction
>;

/** Runs `work` as the flow's job and shows the step that it resolves, or its error. */
export function runFlowJob<Name extends FlowName>(
  flowName: Name,
  work: (options: StepOptions) => Promise<FlowSteps[Name]>,
  stepAfterFailure?: FlowSteps[Name],
): FlowThunk {
  return async (dispatch, getState, { jobRunner }) => {
    const flow = getState().backup[flowName];
    if (flow.percent !== null) {
      return;
    }
    function reportProgress(fraction: number): void {
      dispatch(updateFlow({ flowName, percent: Math.round(fraction * 100) }));
    }

    dispatch(updateFlow({ flowName, percent: 0, errorCode: null }));
    // The job includes the dispatch of its outcome, so `abortJobs` resolves after that dispatch.
    await jobRunner.runJob(flowName, async signal => {
      try {
        const step = await work({ signal, onProgress: reportProgress });
        dispatch(updateFlow({ flowName, step, percent: null }));
      } catch (error) {
        logError(flowName, error);
        const errorCode = signal.aborted ? null : getErrorCode(error);
        const step = stepAfterFailure ?? flow.step;
        dispatch(updateFlow({ flowName, step, percent: null, errorCode }));
      }
    });
  };
}

export function stopFlowJob(flowName: FlowName): FlowThunk {
  return (_dispatch, _getState, { jobRunner }) => jobRunner.abortJobs(flowName);
}

/** Stops the flow's job, deletes its unshared files and returns it to its first step. */
export function closeFlow(flowName: FlowName): FlowThunk {
  return async (dispatch, getState, { fileStore }) => {
    await dispatch(stopFlowJob(flowName));
    await deleteStagingDirectory(fileStore, flowName);
    const { step } = getState().backup[flowName];
    if (step.name === 'ready') {
      await fileStore.deletePath(step.archive.path).catch(error => logError('closeFlow', error));
    }
    dispatch(resetFlow(flowName));
  };
}
