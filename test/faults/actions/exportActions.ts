import { copyFileSync } from 'node:fs';
import { listReports } from '../../../src/repositories/reportRepository';
import { REPORT_SECTIONS, ReportOptions } from '../../../src/types/report';
import { confirmBackupSaved } from '../../../src/usecases/backup/confirmBackupSaved';
import { createBackup } from '../../../src/usecases/backup/createBackup';
import { shareArchive } from '../../../src/usecases/backup/exportedArchive';
import { createOriginalsArchive } from '../../../src/usecases/originals/createOriginalsArchive';
import { createReport } from '../../../src/usecases/reports/createReport';
import { generateReport } from '../../../src/usecases/reports/generateReport';
import { restartReport } from '../../../src/usecases/reports/restartReport';
import { restoreBackupFile, TEST_PASSPHRASE } from '../../fixtures/backupFiles';
import { confirmRecord, listConfirmedIds, trackEdit } from '../model';
import { StoredRecord } from '../storedRecords';
import { Action, ActionContext } from './action';

const REPORT_OPTIONS: ReportOptions = {
  rangeStart: null,
  rangeEnd: null,
  sections: [...REPORT_SECTIONS],
  categories: [],
  embedImages: true,
  attachDocuments: true,
  evidenceScope: 'all',
  chosenEvidenceIds: [],
};

function hasEvidence({ model, caseId }: ActionContext) {
  return listConfirmedIds(model, 'evidence', caseId).length > 0;
}

async function findReport({ app, caseId }: ActionContext, status: 'ready' | 'failed') {
  return (await listReports(app.database, caseId)).find(report => report.status === status);
}

async function addReport(context: ActionContext) {
  const { app, model, caseId } = context;
  if (hasEvidence(context)) {
    const id = await createReport(app, { caseId, options: REPORT_OPTIONS });
    await generateReport(app, id);
    confirmRecord(model, { id, caseId, table: 'reports', content: 'ready' });
  }
}

async function retryReport(context: ActionContext) {
  const { app, model, caseId } = context;
  const report = await findReport(context, 'failed');
  if (report && hasEvidence(context)) {
    const retry = restartReport(app, report).then(() => generateReport(app, report.id));
    await trackEdit(model, { id: report.id, caseId, table: 'reports', content: 'ready' }, retry);
  }
}

async function shareOriginals(context: ActionContext) {
  const report = await findReport(context, 'ready');
  if (report) {
    const { archive } = await createOriginalsArchive(context.app, { reportId: report.id });
    await shareArchive(context.app, archive);
  }
}

async function saveBackup({ app, model, backupPath, readRecords }: ActionContext) {
  const records = await readRecords();
  const { archive, contents } = await createBackup(app, TEST_PASSPHRASE);
  expect(contents.problems).toEqual([]);
  copyFileSync(archive.path, backupPath);
  model.backedUpRecords = records;
  await confirmBackupSaved(app, contents);
}

/** Omits ids, because a restored copy of an existing case gets new ones. */
function summarizeRecords(records: StoredRecord[]) {
  return records
    .map(record => [record.table, record.content, record.linkedIds?.length].join())
    .sort();
}

async function restoreBackup({ app, model, backupPath, readRecords }: ActionContext) {
  const previousIds = (await readRecords()).map(record => record.id);
  // A restore brings deleted records back, even one that is killed after its commit.
  model.backedUpRecords.forEach(({ id }) => model.deletedIds.delete(id));
  await restoreBackupFile(app, backupPath);
  const restoredRecords = (await readRecords()).filter(({ id }) => !previousIds.includes(id));
  expect(summarizeRecords(restoredRecords)).toEqual(summarizeRecords(model.backedUpRecords));
  restoredRecords.forEach(record => confirmRecord(model, record));
}

export const EXPORT_ACTIONS = {
  addReport: { operationCount: 100, performAction: addReport },
  retryReport: { operationCount: 100, performAction: retryReport },
  shareOriginals: { operationCount: 40, performAction: shareOriginals },
  saveBackup: { operationCount: 150, performAction: saveBackup },
  restoreBackup: { operationCount: 150, performAction: restoreBackup },
} satisfies Record<string, Action>;
