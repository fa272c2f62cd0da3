import { Report, ReportRequest, ReportSummary } from '../types/report';
import { createReport } from '../usecases/reports/createReport';
import { generateReport } from '../usecases/reports/generateReport';
import { restartReport } from '../usecases/reports/restartReport';
import { getErrorCode, getUserMessage } from '../utils/errors';
import { logError } from '../utils/logger';
import { invalidateStoredData } from './api';
import { AppThunk } from './createStore';
import { NEW_REPORT_JOB, updateReportJob } from './reportSlice';
import { showToast } from './toastSlice';

function getJobName(reportId: string): string {
  return `report/${reportId}`;
}

function showFailure(reportId: string, error: unknown): AppThunk<void> {
  return dispatch => {
    const errorCode = getErrorCode(error);
    if (errorCode === 'aborted') {
      dispatch(showToast({ tone: 'success', message: 'Report stopped' }));
    } else if (errorCode !== 'notFound') {
      logError('generateReport', error);
      const message =
        errorCode === 'unexpected' ? 'The report could not be made' : getUserMessage(error);
      dispatch(updateReportJob({ reportId, errorCode }));
      dispatch(showToast({ tone: 'error', message }));
    }
  };
}

/** Never rejects. */
function runGeneration(reportId: string): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const generate = (signal: AbortSignal): Promise<Report> =>
      generateReport(dependencies, reportId, {
        signal,
        onProgress: progress => dispatch(updateReportJob({ reportId, ...progress })),
      });

    dispatch(invalidateStoredData());
    try {
      await dependencies.jobRunner.runJob(getJobName(reportId), generate);
      dispatch(showToast({ tone: 'success', message: 'Report ready' }));
    } catch (error) {
      dispatch(showFailure(reportId, error));
    }
    dispatch(invalidateStoredData());
  };
}

/** Resolves with the report's id as soon as its generation has started. */
export function startReport(request: ReportRequest): AppThunk<Promise<string>> {
  return async (dispatch, _getState, dependencies) => {
    const reportId = await createReport(dependencies, request);
    dispatch(runGeneration(reportId));
    return reportId;
  };
}

export function retryReport(report: ReportSummary): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const reportId = report.id;
    const isRunning = getState().report[reportId]?.errorCode === null;
    if (isRunning) {
      return;
    }
    dispatch(updateReportJob({ reportId, ...NEW_REPORT_JOB }));
    await restartReport(dependencies, report).then(
      () => dispatch(runGeneration(reportId)),
      error => dispatch(showFailure(reportId, error)),
    );
  };
}

export function stopReport(reportId: string): AppThunk {
  return (dispatch, _getState, { jobRunner }) => {
    dispatch(updateReportJob({ reportId, isStopping: true }));
    return jobRunner.abortJobs(getJobName(reportId));
  };
}
