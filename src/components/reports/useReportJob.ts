import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { NEW_REPORT_JOB } from '../../store/reportSlice';
import { retryReport, stopReport } from '../../store/reportThunks';
import { ReportStage, ReportSummary } from '../../types/report';

const STAGE_LABELS: Record<ReportStage, string> = {
  exhibits: 'Gathering exhibits',
  headers: 'Labeling exhibits',
  layout: 'Laying out pages',
  numbering: 'Adding page numbers',
  assembly: 'Putting the PDF together',
};

export interface ReportJobView {
  status: ReportSummary['status'];
  progress: { label: string; fraction: number };
  /** Null when the cause is unknown, as after the app was closed during generation. */
  failureReason: string | null;
  stopJob(): void;
  retryJob(): void;
}

export function useReportJob(report: ReportSummary): ReportJobView {
  const dispatch = useAppDispatch();
  const { stage, percent, isStopping, errorCode } = useAppSelector(
    state => state.report[report.id] ?? NEW_REPORT_JOB,
  );

  return {
    // With full storage, the row may still say `generating` after a failure.
    status: errorCode !== null && report.status === 'generating' ? 'failed' : report.status,
    progress: { label: isStopping ? 'Stopping…' : STAGE_LABELS[stage], fraction: percent / 100 },
    failureReason: errorCode && errorCode !== 'unexpected' ? ERROR_MESSAGES[errorCode] : null,
    stopJob: () => dispatch(stopReport(report.id)),
    retryJob: () => dispatch(retryReport(report)),
  };
}
