import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { EventCategory, TimelineEvent } from '../types/event';
import { TimelineRequest } from '../usecases/timeline/getTimelineOutline';

export interface TimelineFilter {
  categories: EventCategory[];
  isKeyOnly: boolean;
}

interface TimelineView {
  filter: TimelineFilter;
  savedEvent: TimelineRequest['savedEvent'];
}

export const NO_TIMELINE_FILTER: TimelineFilter = { categories: [], isKeyOnly: false };
const DEFAULT_VIEW: TimelineView = { filter: NO_TIMELINE_FILTER, savedEvent: null };

/** Keyed by case id. */
const initialState: Partial<Record<string, TimelineView>> = {};

function matchesFilter(event: TimelineEvent, { categories, isKeyOnly }: TimelineFilter): boolean {
  return (
    (categories.length === 0 || categories.includes(event.category)) && (event.isKey || !isKeyOnly)
  );
}

export const timelineSlice = createSlice({
  name: 'timeline',
  initialState,
  reducers: {
    setTimelineFilter(
      state,
      { payload }: PayloadAction<{ caseId: string; filter: TimelineFilter }>,
    ) {
      state[payload.caseId] = { filter: payload.filter, savedEvent: null };
    },
    /** Scrolls to the event, and clears a filter that would hide it. */
    revealSavedEvent(state, { payload: event }: PayloadAction<TimelineEvent>) {
      const { filter } = state[event.caseId] ?? DEFAULT_VIEW;
      state[event.caseId] = {
        filter: matchesFilter(event, filter) ? filter : NO_TIMELINE_FILTER,
        savedEvent: { id: event.id, updatedAt: event.updatedAt },
      };
    },
  },
  selectors: {
    selectTimelineView: (state, caseId: string): TimelineView => state[caseId] ?? DEFAULT_VIEW,
  },
});

export const { setTimelineFilter, revealSavedEvent } = timelineSlice.actions;
export const { selectTimelineView } = timelineSlice.selectors;
