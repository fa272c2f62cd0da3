import { deleteDraft, findDraft, upsertDraft } from '../repositories/draftRepository';
import { DraftKey, DraftValues } from '../types/draft';
import { AppThunk } from './createStore';

// Drafts bypass the query cache, because a mutation for each keystroke would refetch every list.

export function loadDraft(key: DraftKey): AppThunk<Promise<DraftValues | null>> {
  return (_dispatch, _getState, { database }) => findDraft(database, key);
}

/** Null `values` delete the draft. */
export function storeDraft(key: DraftKey, values: DraftValues | null): AppThunk {
  return (_dispatch, _getState, { database }) =>
    values === null ? deleteDraft(database, key) : upsertDraft(database, key, values);
}
