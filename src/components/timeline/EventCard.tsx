import { memo, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { TimelineEntry } from '../../usecases/timeline/listTimelinePage';
import { LinkPreviews } from '../links/LinkPreviews';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FutureDateBadge } from '../ui/FutureDateBadge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { CategoryLabel } from './CategoryLabel';
import { DateRail } from './DateRail';

const DESCRIPTION_PREVIEW_LENGTH = 300;

interface EventCardProps extends TimelineEntry {
  onPress(eventId: string): void;
}

export const EventCard = memo(({ event, linkedItems, onPress }: EventCardProps): ReactNode => {
  const { formatTime } = useDateFormatter();
  return (
    <View testID="event-row" style={styles.row}>
      <DateRail date={event.date} datePrecision={event.datePrecision} />
      <Card onPress={() => onPress(event.id)} style={styles.card}>
        <Row isSpread canWrap gap="xs">
          <CategoryLabel category={event.category} />
          <Row gap="xs">
            {event.time !== null && (
              <AppText variant="caption" color="textTertiary">
                {formatTime(event.time)}
              </AppText>
            )}
            {event.isKey && (
              <View role="img" aria-label="Key event">
                <Icon name="star" size={16} color="warning" />
              </View>
            )}
          </Row>
        </Row>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {event.title}
        </AppText>
        {event.description !== null && (
          <AppText variant="small" color="textSecondary" numberOfLines={3}>
            {event.description.slice(0, DESCRIPTION_PREVIEW_LENGTH)}
          </AppText>
        )}
        {linkedItems.length > 0 && <LinkPreviews items={linkedItems} />}
        <FutureDateBadge date={event.date} />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
});
