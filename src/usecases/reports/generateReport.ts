import { getReport, updateReport } from '../../repositories/reportRepository';
import { AppDependencies } from '../../types/dependencies';
import { JobOptions } from '../../types/jobs';
import { Report, ReportProgress } from '../../types/report';
import { throwIfAborted } from '../../utils/async';
import { getErrorCode } from '../../utils/errors';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { createTemporaryDirectory } from '../files/createTemporaryDirectory';
import { commitReport } from './commitReport';
import { composeReport } from './composeReport';
import { deleteReport } from './deleteReport';
import { createGeneration } from './generation';
import { selectReportContent } from './selectReportContent';

async function writeReport(
  dependencies: AppDependencies,
  report: Report,
  options: JobOptions<ReportProgress>,
): Promise<void> {
  const { fileStore } = dependencies;
  await assertFreeSpace(fileStore, 0);
  const workingDirectory = await createTemporaryDirectory(fileStore);
  try {
    const job = { reportId: report.id, workingDirectory };
    const generation = await createGeneration(dependencies, job, options);
    const content = await selectReportContent(dependencies, report);
    const composition = await composeReport(generation, content);
    throwIfAborted(options.signal);
    await commitReport(dependencies, report, composition);
  } catch (error) {
    if (getErrorCode(error) === 'unexpected') {
      await assertFreeSpace(fileStore, 0);
    }
    throw error;
  } finally {
    await fileStore.deletePath(workingDirectory);
  }
}

/**
 * Writes the PDF of a `generating` report and returns the `ready` one. An abort deletes the report
 * and any other failure marks it `failed`. Neither leaves a file.
 */
export async function generateReport(
  dependencies: AppDependencies,
  reportId: string,
  options: JobOptions<ReportProgress> = {},
): Promise<Report> {
  const { database } = dependencies;
  const report = await getReport(database, reportId);
  try {
    await writeReport(dependencies, report, options);
  } catch (error) {
    if (getErrorCode(error) === 'aborted') {
      await deleteReport(dependencies, report);
    } else {
      await updateReport(database, reportId, { status: 'failed' });
    }
    throw error;
  }
  return getReport(database, reportId);
}
