import { StoredRecord, TableName } from './storedRecords';

/** What the user has been told is stored. */
export interface Model {
  confirmedRecords: Map<string, StoredRecord>;
  /** Edits that ended in an error. Each may or may not have been stored. */
  unconfirmedEdits: StoredRecord[];
  deletedIds: Set<string>;
  /** What the saved backup file holds. */
  backedUpRecords: StoredRecord[];
}

export function createModel(): Model {
  return {
    confirmedRecords: new Map(),
    unconfirmedEdits: [],
    deletedIds: new Set(),
    backedUpRecords: [],
  };
}

export function confirmRecord(model: Model, record: StoredRecord) {
  model.confirmedRecords.set(record.id, record);
}

export function listConfirmedIds(model: Model, table: TableName, caseId?: string) {
  return [...model.confirmedRecords.values()]
    .filter(record => record.table === table && (caseId === undefined || record.caseId === caseId))
    .map(record => record.id);
}

export async function trackEdit(model: Model, record: StoredRecord, edit: Promise<unknown>) {
  model.unconfirmedEdits.push(record);
  await edit;
  model.unconfirmedEdits = model.unconfirmedEdits.filter(({ id }) => id !== record.id);
  confirmRecord(model, record);
}

/** If `deletion` rejects, the record with `id` and its children may or may not remain. */
export async function trackDeletion(model: Model, id: string, deletion: Promise<unknown>) {
  const records = [...model.confirmedRecords.values()].filter(
    record => record.id === id || record.caseId === id,
  );
  records.forEach(record => model.confirmedRecords.delete(record.id));
  await deletion;
  records.forEach(record => model.deletedIds.add(record.id));
}
