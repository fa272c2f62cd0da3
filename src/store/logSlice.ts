import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { LogEntry } from '../types/logEntry';
import { LogRequest } from '../usecases/log/getLogOutline';

/** The entry that was saved last, keyed by case id. */
const initialState: Record<string, LogRequest['savedEntry']> = {};

export const logSlice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    /** Scrolls the log to the entry. */
    revealSavedLogEntry(state, { payload: entry }: PayloadAction<LogEntry>) {
      state[entry.caseId] = { id: entry.id, updatedAt: entry.updatedAt };
    },
  },
});

export const { revealSavedLogEntry } = logSlice.actions;
