import { deleteReportRow } from '../../repositories/reportRepository';
import { AppDependencies } from '../../types/dependencies';
import { Report } from '../../types/report';
import { getRecordDirectoryUri } from '../../utils/paths';
import { deleteRecordWithFiles } from '../files/deleteRecordWithFiles';

export function deleteReport(
  dependencies: AppDependencies,
  report: Pick<Report, 'id' | 'caseId'>,
): Promise<void> {
  return deleteRecordWithFiles(dependencies, {
    caseId: report.caseId,
    directoryUris: [getRecordDirectoryUri('reports', report)],
    deleteRows: transaction => deleteReportRow(transaction, report.id),
  });
}
