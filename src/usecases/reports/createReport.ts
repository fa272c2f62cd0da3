import { v4 as createUuid } from 'uuid';
import { insertReport } from '../../repositories/reportRepository';
import { AppDependencies } from '../../types/dependencies';
import { ReportRequest } from '../../types/report';
import { commitCaseChange } from '../cases/commitCaseChange';
import { assertReportHasContent } from './assertReportHasContent';

/** Inserts a `generating` report and returns its id, for `generateReport`. */
export function createReport(
  dependencies: AppDependencies,
  { caseId, options }: ReportRequest,
): Promise<string> {
  return commitCaseChange(dependencies, caseId, async transaction => {
    await assertReportHasContent(transaction, { caseId, options });
    const id = createUuid();
    await insertReport(transaction, {
      id,
      caseId,
      options,
      status: 'generating',
      volumes: [],
      pageCount: 0,
      sizeBytes: 0,
      listedEvidence: [],
      listedRecordings: [],
      failedExhibits: [],
      createdAt: dependencies.clock.now(),
    });
    return id;
  });
}
