import { updateReport } from '../../repositories/reportRepository';
import { AppDependencies } from '../../types/dependencies';
import { ReportSummary } from '../../types/report';
import { commitCaseChange } from '../cases/commitCaseChange';
import { assertReportHasContent } from './assertReportHasContent';

/** Returns a `failed` report to `generating` with its stored options, for `generateReport`. */
export function restartReport(dependencies: AppDependencies, report: ReportSummary): Promise<void> {
  return commitCaseChange(dependencies, report.caseId, async transaction => {
    await assertReportHasContent(transaction, report);
    const createdAt = dependencies.clock.now();
    await updateReport(transaction, report.id, { status: 'generating', createdAt });
  });
}
