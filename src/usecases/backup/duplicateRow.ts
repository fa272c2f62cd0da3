import { v4 as createUuid } from 'uuid';
import { BackupTable } from '../../repositories/backupTableDefinition';
import { CASE_TABLE } from '../../repositories/backupTables';
import { RECORD_ID_PATTERN, StoredRow } from '../../types/backupFormat';
import { truncateText } from '../../utils/truncateText';

const TITLE_SUFFIX = ' (restored)';
const MAX_CASE_TITLE_LENGTH = 80;
const EMBEDDED_ID_PATTERN = new RegExp(RECORD_ID_PATTERN, 'g');

/**
 * Returns the row for a second copy of its case, which shares no id and no file with the first.
 * `newIds` maps the ids of the rows duplicated so far, and receives the id of this row.
 */
export function duplicateRow(
  table: BackupTable,
  row: StoredRow,
  newIds: Map<string, string>,
): StoredRow {
  if (typeof row.id === 'string' && !newIds.has(row.id)) {
    newIds.set(row.id, createUuid());
  }
  const duplicate = { ...row };
  for (const propertyName of table.idProperties) {
    const value = row[propertyName];
    if (typeof value === 'string') {
      duplicate[propertyName] = value.replace(EMBEDDED_ID_PATTERN, id => newIds.get(id) ?? id);
    }
  }
  if (table === CASE_TABLE) {
    const maxLength = MAX_CASE_TITLE_LENGTH - TITLE_SUFFIX.length;
    duplicate.title = truncateText(String(row.title), maxLength) + TITLE_SUFFIX;
  }
  return duplicate;
}
