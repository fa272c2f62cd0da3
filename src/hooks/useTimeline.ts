import useLatestCallback from 'use-latest-callback';
import { QueryResult } from '../store/api';
import { useUpdateSettingsMutation } from '../store/settingsApi';
import { useGetTimelineOutlineQuery, useListTimelinePageQuery } from '../store/timelineApi';
import { selectTimelineView, setTimelineFilter, TimelineFilter } from '../store/timelineSlice';
import { SortOrder } from '../types/paging';
import { TimelineOutline } from '../usecases/timeline/getTimelineOutline';
import { getPageRange } from '../utils/paging';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useSettings } from './useSettings';

interface Timeline {
  outlineQuery: QueryResult<TimelineOutline>;
  filter: TimelineFilter;
  setFilter(filter: TimelineFilter): void;
  setSortOrder(sortOrder: SortOrder): void;
}

export function useTimeline(caseId: string): Timeline {
  const dispatch = useAppDispatch();
  const [updateSettings] = useUpdateSettingsMutation();
  const sortOrder = useSettings().timelineSortOrder;
  const { filter, savedEvent } = useAppSelector(state => selectTimelineView(state, caseId));
  const query = { caseId, sortOrder, ...filter };

  // Loads the first page together with the outline, so that rows mount with their content.
  useListTimelinePageQuery({ query, range: getPageRange(0) });
  const outlineQuery = useGetTimelineOutlineQuery({ query, savedEvent });

  const setFilter = useLatestCallback((nextFilter: TimelineFilter) => {
    dispatch(setTimelineFilter({ caseId, filter: nextFilter }));
  });
  const setSortOrder = useLatestCallback((timelineSortOrder: SortOrder) => {
    // Clears savedEvent, so that the reversed list starts at its top.
    setFilter(filter);
    updateSettings({ timelineSortOrder });
  });

  return { outlineQuery, filter, setFilter, setSortOrder };
}
