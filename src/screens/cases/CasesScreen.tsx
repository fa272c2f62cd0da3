import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BackupReminder } from '../../components/backup/BackupReminder';
import { CaseCard } from '../../components/cases/CaseCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { FloatingButtonSpacer } from '../../components/ui/FloatingButtonSpacer';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { TabScreenHeader } from '../../components/ui/TabScreenHeader';
import { useCasePreload } from '../../hooks/useCasePreload';
import { useLockNow } from '../../hooks/useLockNow';
import { useIsBackupReminderDueQuery } from '../../store/backupApi';
import { useListCasesQuery } from '../../store/caseApi';
import { spacing } from '../../theme/metrics';
import { CaseSummary } from '../../types/case';

export function CasesScreen(): ReactNode {
  // Loads the reminder ahead of the cases, so that its banner causes no layout shift.
  useIsBackupReminderDueQuery();
  const casesQuery = useListCasesQuery();
  const lockNow = useLockNow();
  return (
    <Screen>
      <TabScreenHeader title="Cases">
        {lockNow && <IconButton icon="lock-outline" label="Lock now" onPress={lockNow} />}
      </TabScreenHeader>
      <QueryView query={casesQuery}>
        {summaries => (summaries.length === 0 ? <NoCases /> : <CaseList summaries={summaries} />)}
      </QueryView>
    </Screen>
  );
}

function NoCases(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="timeline"
      title="Create your first case"
      message="Keep dates, documents and notes together, then turn them into one report for your lawyer."
    >
      <Button label="New case" icon="plus" onPress={() => navigation.navigate('CaseForm', {})} />
      <Button
        label="Restore from a backup file"
        variant="text"
        onPress={() => navigation.navigate('Restore')}
      />
    </EmptyState>
  );
}

function CaseList({ summaries }: { summaries: CaseSummary[] }): ReactNode {
  const navigation = useNavigation();
  useCasePreload(summaries);
  return (
    <>
      <ScrollView contentContainerStyle={styles.list}>
        <Row gap="xs" style={styles.storageNote}>
          <Icon name="cellphone-lock" size={16} color="textTertiary" />
          <AppText variant="small" color="textTertiary" style={styles.storageText}>
            Stored only on this phone
          </AppText>
        </Row>
        <BackupReminder />
        {summaries.map(summary => (
          <CaseCard
            key={summary.id}
            summary={summary}
            onPress={() => navigation.navigate('CaseHome', { caseId: summary.id })}
          />
        ))}
        <FloatingButtonSpacer />
      </ScrollView>
      <FloatingButton label="New case" onPress={() => navigation.navigate('CaseForm', {})} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg },
  storageNote: { marginBottom: spacing.xs },
  storageText: { flex: 1 },
});
