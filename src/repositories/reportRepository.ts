import { createJsonColumn } from '../database/columns';
import { deleteRow, insertRow, selectRow, selectRows, updateRow } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { Report, reportSchema, ReportSummary } from '../types/report';

export const reportRowSchema = reportSchema.extend({
  options: createJsonColumn(reportSchema.shape.options),
  volumes: createJsonColumn(reportSchema.shape.volumes),
  listedEvidence: createJsonColumn(reportSchema.shape.listedEvidence),
  listedRecordings: createJsonColumn(reportSchema.shape.listedRecordings),
  failedExhibits: createJsonColumn(reportSchema.shape.failedExhibits),
});
const summaryRowSchema = reportRowSchema.omit({ listedEvidence: true, listedRecordings: true });

export function insertReport(executor: SqlExecutor, report: Report): Promise<void> {
  return insertRow(executor, 'reports', report);
}

export function updateReport(
  executor: SqlExecutor,
  reportId: string,
  changes: Partial<Omit<Report, 'id' | 'caseId' | 'options'>>,
): Promise<void> {
  return updateRow(executor, 'reports', reportId, changes);
}

export async function deleteReportRow(executor: SqlExecutor, reportId: string): Promise<void> {
  await deleteRow(executor, 'reports', reportId);
}

export function getReport(executor: SqlExecutor, reportId: string): Promise<Report> {
  return selectRow(executor, reportRowSchema, 'SELECT * FROM reports WHERE id = ?', [reportId]);
}

/** Returns the newest report first. */
export function listReports(executor: SqlExecutor, caseId: string): Promise<ReportSummary[]> {
  return selectRows(
    executor,
    summaryRowSchema,
    `SELECT id, case_id, options, status, volumes, page_count, size_bytes, failed_exhibits, created_at
     FROM reports WHERE case_id = ? ORDER BY created_at DESC, rowid DESC`,
    [caseId],
  );
}

/** Runs at launch, when no generation can be in progress. */
export async function failGeneratingReports(executor: SqlExecutor): Promise<void> {
  await executor.execute("UPDATE reports SET status = 'failed' WHERE status = 'generating'");
}
