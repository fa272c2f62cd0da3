import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme/metrics';
import { ReportSummary } from '../../types/report';
import { formatInteger } from '../../utils/format';
import { describeReportSize, formatDateRange } from '../../utils/reportLabels';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { InlineButton } from '../ui/InlineButton';
import { ListRow } from '../ui/ListRow';
import { ProgressCard } from '../ui/ProgressCard';
import { Row } from '../ui/Row';
import { useReportActions } from './useReportActions';
import { useReportJob } from './useReportJob';

interface ReportCardProps {
  report: ReportSummary;
  onPress(): void;
}

export function ReportCard({ report, onPress }: ReportCardProps): ReactNode {
  const formatter = useDateFormatter();
  const { colors } = useTheme();
  const { status, progress, failureReason, stopJob, retryJob } = useReportJob(report);
  const { showReportMenu } = useReportActions(report);

  if (status === 'generating') {
    return <ProgressCard {...progress} onStop={stopJob} />;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          status === 'ready' ? (
            <IconTile icon="file-pdf-box" />
          ) : (
            <IconTile icon="alert-circle-outline" tint={colors.danger} />
          )
        }
        title={formatter.formatTimestamp(report.createdAt)}
        subtitle={formatDateRange(report.options, formatter)}
        action={<IconButton icon="dots-horizontal" label="Report menu" onPress={showReportMenu} />}
        onPress={onPress}
      />
      <Divider />
      <Row isSpread canWrap style={styles.footer}>
        {status === 'ready' ? (
          <ReportFacts report={report} />
        ) : (
          <>
            <AppText variant="small" color="danger">
              {failureReason ?? 'Failed before it was finished'}
            </AppText>
            <InlineButton label="Retry" onPress={retryJob} />
          </>
        )}
      </Row>
    </Card>
  );
}

function ReportFacts({ report }: { report: ReportSummary }): ReactNode {
  const failedCount = report.failedExhibits.length;
  return (
    <>
      <AppText variant="small" color="textSecondary">
        {describeReportSize(report)}
      </AppText>
      <Row canWrap>
        {report.options.sections.includes('log') && (
          <Badge icon="notebook-outline" label="With log" />
        )}
        {failedCount > 0 && (
          <Badge tone="warning" label={`${formatInteger(failedCount)} not attached`} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  footer: { paddingVertical: spacing.sm },
});
