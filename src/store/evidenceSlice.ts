import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { EvidenceFilter, EvidenceSort } from '../types/evidence';

export interface EvidenceView {
  filter: EvidenceFilter;
  sort: EvidenceSort;
}

const DEFAULT_VIEW: EvidenceView = { filter: {}, sort: 'addedNewest' };

/** Keyed by case id. */
const initialState: Partial<Record<string, EvidenceView>> = {};

export const evidenceSlice = createSlice({
  name: 'evidence',
  initialState,
  reducers: {
    setEvidenceView(state, { payload }: PayloadAction<{ caseId: string; view: EvidenceView }>) {
      state[payload.caseId] = payload.view;
    },
  },
  selectors: {
    selectEvidenceView: (state, caseId: string): EvidenceView => state[caseId] ?? DEFAULT_VIEW,
  },
});

export const { setEvidenceView } = evidenceSlice.actions;
export const { selectEvidenceView } = evidenceSlice.selectors;
