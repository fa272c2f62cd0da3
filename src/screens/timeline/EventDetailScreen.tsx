import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkedItemList } from '../../components/links/LinkedItemList';
import { CategoryLabel } from '../../components/timeline/CategoryLabel';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { EditHistory } from '../../components/ui/EditHistory';
import { FutureDateBadge } from '../../components/ui/FutureDateBadge';
import { IconButton } from '../../components/ui/IconButton';
import { QueryScreen } from '../../components/ui/QueryView';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useDeletion } from '../../components/ui/useDeletion';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDeleteEventMutation, useGetEventQuery } from '../../store/timelineApi';
import { spacing } from '../../theme/metrics';
import { TimelineEvent } from '../../types/event';
import { ScreenProps } from '../../types/routes';
import { listLinkedIds } from '../../utils/eventLinks';
import { joinDetails } from '../../utils/format';

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>): ReactNode {
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery(eventId);
  const [deleteEvent] = useDeleteEventMutation();
  const runDeletion = useDeletion();

  async function deleteAndExit(event: TimelineEvent): Promise<void> {
    const isDeleted = await runDeletion({
      title: 'Delete this event?',
      consequence: 'Its linked evidence, recordings and log entries are kept.',
      deleteRecord: () => deleteEvent(event).unwrap(),
      successMessage: 'Event deleted',
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  return (
    <QueryScreen query={eventQuery}>
      {event => (
        <Screen>
          <ScreenHeader title="Event">
            <IconButton
              icon="pencil-outline"
              label="Edit event"
              onPress={() => navigation.navigate('EditEvent', { eventId })}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete event"
              onPress={() => deleteAndExit(event)}
            />
          </ScreenHeader>
          <ScreenBody>
            <EventHeading event={event} />
            {event.description !== null && (
              <Card>
                <AppText selectable>{event.description}</AppText>
              </Card>
            )}
            {listLinkedIds(event).length > 0 && <LinkedItemList links={event} />}
            <EditHistory createdAt={event.createdAt} updatedAt={event.updatedAt} />
          </ScreenBody>
        </Screen>
      )}
    </QueryScreen>
  );
}

function EventHeading({ event }: { event: TimelineEvent }): ReactNode {
  const { formatDate, formatTime } = useDateFormatter();
  const dateText = formatDate(
    event.date,
    event.datePrecision === 'day' ? 'full' : event.datePrecision,
  );
  return (
    <View style={styles.heading}>
      <Row canWrap>
        <CategoryLabel category={event.category} />
        {event.isKey && <Badge icon="star" label="Key event" />}
        <FutureDateBadge date={event.date} />
      </Row>
      <AppText role="heading" variant="title" selectable>
        {event.title}
      </AppText>
      <AppText color="textSecondary">
        {joinDetails(dateText, event.time && formatTime(event.time))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
