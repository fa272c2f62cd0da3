import { z } from 'zod';
import { BackupTable } from '../../repositories/backupTableDefinition';
import { BACKUP_TABLES, CASE_TABLE } from '../../repositories/backupTables';
import { ExtractedBackup, ItemProblem } from '../../types/backup';
import { RecordPage, StoredRow, storedRowSchema } from '../../types/backupFormat';
import { FileStore } from '../../types/services/storage';
import { AppError } from '../../utils/errors';
import { formatCount } from '../../utils/format';
import { createFileIndex } from './createFileIndex';
import { processEach, StepOptions } from './progress';
import { readJsonFile } from './textFiles';

const pageSchema = z.array(storedRowSchema);

export interface RestorableRow {
  caseId: string;
  row: StoredRow;
}

function getTable(page: RecordPage): BackupTable {
  const table = BACKUP_TABLES.find(({ name }) => name === page.table);
  if (table === undefined) {
    throw new AppError('damagedBackup', 'page.table is not in BACKUP_TABLES');
  }
  return table;
}

async function readPage(
  fileStore: FileStore,
  { directory, damagedEntryNames }: ExtractedBackup,
  page: RecordPage,
): Promise<StoredRow[]> {
  const entryName = page.entryNames.find(name => !damagedEntryNames.includes(name));
  if (entryName === undefined) {
    return [];
  }
  return (await readJsonFile(fileStore, `${directory}/${entryName}`, pageSchema)) ?? [];
}

function buildRowKey(tableName: string, row: StoredRow, keyProperties: string[]): string {
  return `${tableName}/${keyProperties.map(name => row[name]).join('/')}`;
}

/** Returns undefined unless every referenced row is restorable and all are in the same case. */
function findCaseId(
  caseIdsByRowKey: Map<string, string>,
  table: BackupTable,
  row: StoredRow,
): string | undefined {
  if (table === CASE_TABLE) {
    return String(row.id);
  }
  const caseIds = Object.entries(table.foreignKeys).map(([tableName, keyProperties]) =>
    caseIdsByRowKey.get(buildRowKey(tableName, row, keyProperties)),
  );
  return caseIds.every(caseId => caseId === caseIds[0]) ? caseIds[0] : undefined;
}

/**
 * Passes `visitPage` the rows that are valid, have their original files and reference only other
 * such rows. Resolves what was left out or has changed.
 */
export async function scanRestorableRows(
  fileStore: FileStore,
  backup: ExtractedBackup,
  options: StepOptions,
  visitPage: (table: BackupTable, rows: RestorableRow[]) => Promise<void> | void,
): Promise<ItemProblem[]> {
  const fileIndex = createFileIndex(backup);
  const caseIdsByRowKey = new Map<string, string>();
  const problems: ItemProblem[] = [];

  function acceptRow(table: BackupTable, row: StoredRow): RestorableRow | null {
    const caseId = findCaseId(caseIdsByRowKey, table, row);
    if (caseId === undefined) {
      return null;
    }
    const files = table.getFiles(row);
    const problemKind = files && fileIndex.findProblem(files);
    if (files && problemKind) {
      problems.push({ kind: problemKind, label: files.label, caseId });
      if (problemKind !== 'changed') {
        return null;
      }
    }
    if (table.primaryKey.length > 0) {
      caseIdsByRowKey.set(buildRowKey(table.name, row, table.primaryKey), caseId);
    }
    return { caseId, row };
  }

  await processEach(backup.manifest.pages, options, async page => {
    const table = getTable(page);
    const validRows = (await readPage(fileStore, backup, page)).filter(table.isValidRow);
    const lostRowCount = page.rowCount - validRows.length;
    if (lostRowCount > 0) {
      problems.push({ kind: 'damaged', label: formatCount(lostRowCount, ...table.nouns) });
    }
    const rows = validRows.map(row => acceptRow(table, row)).filter(row => row !== null);
    await visitPage(table, rows);
  });
  return problems;
}
