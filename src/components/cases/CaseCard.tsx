import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/metrics';
import { CaseSummary } from '../../types/case';
import { toLocalDate, toLocalTime } from '../../utils/dates';
import { formatInteger } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { MonthChart } from './MonthChart';

export function CaseCard({
  summary,
  onPress,
}: {
  summary: CaseSummary;
  onPress(): void;
}): ReactNode {
  const { formatDate, formatTime } = useDateFormatter();
  const today = useToday();
  const updatedDate = toLocalDate(summary.updatedAt);
  const updatedText =
    updatedDate === today
      ? `today, ${formatTime(toLocalTime(summary.updatedAt))}`
      : formatDate(updatedDate);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View>
        <Row>
          <AppText variant="heading" style={styles.flexible}>
            {summary.title}
          </AppText>
          <Icon name="chevron-right" color="textTertiary" />
        </Row>
        <AppText variant="small" color="textTertiary">
          Updated {updatedText}
        </AppText>
      </View>
      <MonthChart months={summary.eventsByMonth} />
      <Row canWrap>
        <Statistic count={summary.eventCount} label="Events" />
        <Statistic count={summary.evidenceCount} label="Evidence" />
        <Statistic count={summary.recordingCount} label="Recordings" />
        <Statistic count={summary.logEntryCount} label="Log entries" />
      </Row>
      {summary.nextEvent && <NextEvent {...summary.nextEvent} />}
    </Card>
  );
}

function Statistic({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <View style={styles.statistic}>
      <AppText variant="heading">{formatInteger(count)}</AppText>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
    </View>
  );
}

function NextEvent({
  title,
  date,
  datePrecision,
}: NonNullable<CaseSummary['nextEvent']>): ReactNode {
  const { categoryColors } = useTheme();
  const { formatDate } = useDateFormatter();
  const isThisYear = useToday().slice(0, 4) === date.slice(0, 4);
  return (
    <>
      <Divider />
      <Row>
        <Icon name="calendar-clock-outline" size={20} tint={categoryColors.court} />
        <AppText variant="small" color="textSecondary" numberOfLines={2} style={styles.flexible}>
          Next: <AppText variant="smallStrong">{title}</AppText>
        </AppText>
        <AppText variant="small" color="textSecondary">
          {formatDate(date, datePrecision === 'day' && isThisYear ? 'monthAndDay' : datePrecision)}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  flexible: { flex: 1, minWidth: 0 },
  statistic: { flexGrow: 1, minWidth: 48 },
});
