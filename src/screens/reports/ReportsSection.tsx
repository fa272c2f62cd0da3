import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportCard } from '../../components/reports/ReportCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { FloatingButtonSpacer } from '../../components/ui/FloatingButtonSpacer';
import { QueryView } from '../../components/ui/QueryView';
import { useListReportsQuery } from '../../store/reportApi';
import { spacing } from '../../theme/metrics';
import { ReportSummary } from '../../types/report';

export function ReportsSection({ caseId }: { caseId: string }): ReactNode {
  const navigation = useNavigation();
  const reportsQuery = useListReportsQuery(caseId);
  const openBuilder = (): void => navigation.navigate('ReportBuilder', { caseId });

  return (
    <QueryView query={reportsQuery}>
      {reports =>
        reports.length === 0 ? (
          <EmptyState
            illustration="reports"
            title="No reports yet"
            message="Turn your timeline and evidence into one PDF to take to a lawyer."
          >
            <Button label="New report" icon="plus" onPress={openBuilder} />
          </EmptyState>
        ) : (
          <>
            <ReportList reports={reports} />
            <FloatingButton label="New report" onPress={openBuilder} />
          </>
        )
      }
    </QueryView>
  );
}

function ReportList({ reports }: { reports: ReportSummary[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <FlashList
      data={reports}
      keyExtractor={report => report.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={FloatingButtonSpacer}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ReportCard
            report={item}
            onPress={() => navigation.navigate('ReportPreview', { reportId: item.id })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
