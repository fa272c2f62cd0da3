import { CASE_TABLE } from '../../repositories/backupTables';
import { BackedUpCase, BackupContents, ExtractedBackup } from '../../types/backup';
import { caseSchema } from '../../types/case';
import { FileStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';
import { StepOptions } from './progress';
import { scanRestorableRows } from './scanRestorableRows';

/** Validates every row and summarizes what a restore would add. */
export async function inspectBackup(
  fileStore: FileStore,
  backup: ExtractedBackup,
  options: StepOptions,
): Promise<BackupContents> {
  const cases = new Map<string, BackedUpCase>();

  const problems = await scanRestorableRows(fileStore, backup, options, (table, rows) => {
    for (const { caseId, row } of rows) {
      if (table === CASE_TABLE) {
        const { id, title, updatedAt } = caseSchema.parse(row);
        cases.set(id, { id, title, updatedAt, rowCounts: {} });
      }
      const rowCounts = cases.get(caseId)?.rowCounts ?? {};
      rowCounts[table.name] = (rowCounts[table.name] ?? 0) + 1;
    }
  });

  if (cases.size === 0) {
    throw new AppError('damagedBackup', 'the backup has no valid row in table cases');
  }
  return { createdAt: backup.manifest.createdAt, cases: [...cases.values()], problems };
}
