import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { UnsavedDraftBanner } from '../../components/forms/UnsavedDraftBanner';
import { NEW_EVENT_FORM_NAME } from '../../components/timeline/eventFormSchema';
import { TimelineFilterBar } from '../../components/timeline/TimelineFilterBar';
import { TimelineList } from '../../components/timeline/TimelineList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { QueryView } from '../../components/ui/QueryView';
import { useTimeline } from '../../hooks/useTimeline';
import { NO_TIMELINE_FILTER } from '../../store/timelineSlice';

export function TimelineSection({ caseId }: { caseId: string }): ReactNode {
  const navigation = useNavigation();
  const { outlineQuery, filter, setFilter, setSortOrder } = useTimeline(caseId);
  const addEvent = (): void => navigation.navigate('NewEvent', { caseId });
  const openEvent = useLatestCallback((eventId: string) =>
    navigation.navigate('EventDetail', { eventId }),
  );

  return (
    <>
      <UnsavedDraftBanner
        caseId={caseId}
        formNamePrefix={NEW_EVENT_FORM_NAME}
        message="You have an unsaved event."
        onContinue={draftName => navigation.navigate('NewEvent', { caseId, draftName })}
      />
      <QueryView query={outlineQuery}>
        {outline =>
          outline.unfilteredCount === 0 ? (
            <EmptyState
              illustration="timeline"
              title="No events yet"
              message="Note what happened and when. If you don’t remember the day, a month or a year is enough."
            >
              <Button label="Add event" icon="plus" onPress={addEvent} />
            </EmptyState>
          ) : (
            <>
              <TimelineFilterBar
                filter={filter}
                eventCount={outline.unfilteredCount}
                onChange={setFilter}
              />
              {outline.months.length === 0 ? (
                <NoMatchesState onClearFilters={() => setFilter(NO_TIMELINE_FILTER)} />
              ) : (
                <TimelineList
                  outline={outline}
                  onChangeSortOrder={setSortOrder}
                  onPressEvent={openEvent}
                />
              )}
              <FloatingButton label="Add event" onPress={addEvent} />
            </>
          )
        }
      </QueryView>
    </>
  );
}
