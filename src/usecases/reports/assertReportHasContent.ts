import { countReportContent } from '../../repositories/reportContentRepository';
import { SqlExecutor } from '../../types/database';
import { ReportRequest } from '../../types/report';
import { AppError } from '../../utils/errors';

export async function assertReportHasContent(
  executor: SqlExecutor,
  request: ReportRequest,
): Promise<void> {
  const counts = await countReportContent(executor, request);
  if (request.options.sections.every(section => counts[section] === 0)) {
    throw new AppError('emptyReport', 'options select no rows in any of options.sections');
  }
}
