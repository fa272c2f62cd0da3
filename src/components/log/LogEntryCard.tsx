import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MOOD_DISPLAY } from '../../constants/moods';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { LogEntrySummary } from '../../types/logEntry';
import { parseLocalDate } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FutureDateBadge } from '../ui/FutureDateBadge';
import { Row } from '../ui/Row';

interface LogEntryCardProps {
  entry: LogEntrySummary;
  onPress(): void;
}

export function LogEntryCard({ entry, onPress }: LogEntryCardProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const { date, mood, preview } = entry;
  return (
    <Card testID="log-row" onPress={onPress} style={styles.card}>
      <Row isSpread canWrap gap="xs">
        <AppText variant="bodyStrong">
          {formatDate(date, 'weekday')} {parseLocalDate(date).getDate()}
        </AppText>
        {mood !== null && <Badge {...MOOD_DISPLAY[mood]} />}
      </Row>
      <AppText variant="prose" color="textSecondary" numberOfLines={4}>
        {preview.replace(/\s+/g, ' ')}
      </AppText>
      <FutureDateBadge date={date} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
