import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportFailure } from '../../components/reports/ReportFailure';
import { ReportViewer } from '../../components/reports/ReportViewer';
import { useReportActions } from '../../components/reports/useReportActions';
import { useReportJob } from '../../components/reports/useReportJob';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressCard } from '../../components/ui/ProgressCard';
import { QueryScreen } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useGetReportQuery } from '../../store/reportApi';
import { Report } from '../../types/report';
import { ScreenProps } from '../../types/routes';
import { describeReportSize } from '../../utils/reportLabels';

export function ReportPreviewScreen({
  route,
  navigation,
}: ScreenProps<'ReportPreview'>): ReactNode {
  return (
    <QueryScreen query={useGetReportQuery(route.params.reportId)}>
      {report => <ReportPreview report={report} onExit={navigation.goBack} />}
    </QueryScreen>
  );
}

function ReportPreview({ report, onExit }: { report: Report; onExit(): void }): ReactNode {
  const { status, progress, failureReason, stopJob, retryJob } = useReportJob(report);
  const { shareReport, showReportMenu } = useReportActions(report, onExit);

  function stopAndExit(): void {
    stopJob();
    onExit();
  }

  return (
    <Screen>
      <ScreenHeader
        title="Report"
        subtitle={status === 'ready' ? describeReportSize(report) : undefined}
      >
        {status !== 'generating' && (
          <IconButton icon="dots-horizontal" label="Report menu" onPress={showReportMenu} />
        )}
      </ScreenHeader>
      {status === 'generating' && (
        <EmptyState
          illustration="reports"
          title="Making your report"
          message="Keep Daybinder open. You can use the rest of the app meanwhile."
        >
          <View style={styles.progress}>
            <ProgressCard {...progress} onStop={stopAndExit} />
          </View>
        </EmptyState>
      )}
      {status === 'failed' && <ReportFailure reason={failureReason} onRetry={retryJob} />}
      {status === 'ready' && (
        <>
          <ReportViewer report={report} />
          <ScreenFooter>
            <Button label="Share" icon="share-variant-outline" onPress={shareReport} />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 320, maxWidth: '100%' },
});
