import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { ErrorCode } from '../constants/errorMessages';
import { ReportProgress } from '../types/report';

export interface ReportJob extends ReportProgress {
  isStopping: boolean;
  /** Null unless the job failed. */
  errorCode: ErrorCode | null;
}

export const NEW_REPORT_JOB: ReportJob = {
  stage: 'exhibits',
  percent: 0,
  isStopping: false,
  errorCode: null,
};

/** The jobs started since launch, by report id. */
const initialState: Partial<Record<string, ReportJob>> = {};

export const reportSlice = createSlice({
  name: 'report',
  initialState,
  reducers: {
    updateReportJob(state, action: PayloadAction<{ reportId: string } & Partial<ReportJob>>) {
      const { reportId, ...changes } = action.payload;
      state[reportId] = { ...(state[reportId] ?? NEW_REPORT_JOB), ...changes };
    },
  },
});

export const { updateReportJob } = reportSlice.actions;
