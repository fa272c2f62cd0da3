import { ReportSummary } from '../../types/report';
import { formatBytes, formatCount, joinDetails } from '../../utils/format';

/** For example `236 pages · 27 MB · 2 volumes`. */
export function describeReportSize({ pageCount, sizeBytes, volumes }: ReportSummary): string {
  return joinDetails(
    formatCount(pageCount, 'page'),
    formatBytes(sizeBytes),
    volumes.length > 1 && formatCount(volumes.length, 'volume'),
  );
}
