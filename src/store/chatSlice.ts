import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { ErrorCode } from '../constants/errorMessages';
import { toggleMember } from '../utils/arrays';
import { revealSavedEvent } from './timelineSlice';

export type ChatIndexing =
  { status: 'running'; percent: number } | { status: 'failed'; code: ErrorCode };

/** What must survive a lock, which unmounts the chat's screen. */
interface ChatState {
  /** Keyed by evidence id. */
  indexings: Partial<Record<string, ChatIndexing>>;
  /** Message indices, keyed by evidence id. */
  selections: Partial<Record<string, number[]>>;
  /** The index of the topmost message when a screen unmounted, keyed by route key. */
  scrollPositions: Partial<Record<string, number>>;
}

const initialState: ChatState = { indexings: {}, selections: {}, scrollPositions: {} };
const NO_SELECTION: number[] = [];

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    setChatIndexing(
      state,
      { payload }: PayloadAction<{ evidenceId: string; indexing: ChatIndexing | undefined }>,
    ) {
      state.indexings[payload.evidenceId] = payload.indexing;
    },
    toggleMessageSelection(
      state,
      { payload }: PayloadAction<{ evidenceId: string; messageIndex: number }>,
    ) {
      const selection = state.selections[payload.evidenceId] ?? NO_SELECTION;
      state.selections[payload.evidenceId] = toggleMember(selection, payload.messageIndex);
    },
    clearMessageSelection(state, { payload: evidenceId }: PayloadAction<string>) {
      delete state.selections[evidenceId];
    },
    saveScrollPosition(
      state,
      { payload }: PayloadAction<{ routeKey: string; messageIndex: number }>,
    ) {
      state.scrollPositions[payload.routeKey] = payload.messageIndex;
    },
  },
  extraReducers: builder => {
    // A selection ends when its event is saved, so that a cancelled form does not lose it.
    builder.addCase(revealSavedEvent, (state, { payload: event }) => {
      event.messageLinks.forEach(link => delete state.selections[link.evidenceId]);
    });
  },
  selectors: {
    selectChatIndexing: (state, evidenceId: string): ChatIndexing | undefined =>
      state.indexings[evidenceId],
    selectScrollPosition: (state, routeKey: string): number | undefined =>
      state.scrollPositions[routeKey],
    selectMessageSelection: (state, evidenceId: string): number[] =>
      state.selections[evidenceId] ?? NO_SELECTION,
  },
});

export const {
  setChatIndexing,
  toggleMessageSelection,
  clearMessageSelection,
  saveScrollPosition,
} = chatSlice.actions;
export const { selectChatIndexing, selectMessageSelection, selectScrollPosition } =
  chatSlice.selectors;
