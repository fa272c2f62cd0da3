import { useNavigation } from '@react-navigation/native';
import { ComponentType, ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { SectionTabs } from '../../components/cases/SectionTabs';
import { useDeleteCase } from '../../components/cases/useDeleteCase';
import { ErrorBoundary } from '../../components/ui/ErrorBoundary';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useMenu } from '../../components/ui/useMenu';
import { useLockNow } from '../../hooks/useLockNow';
import { useGetCaseQuery } from '../../store/caseApi';
import { Case, CaseSection } from '../../types/case';
import { ScreenProps } from '../../types/routes';
import { EvidenceSection } from '../evidence/EvidenceSection';
import { LogSection } from '../log/LogSection';
import { RecordingsSection } from '../recordings/RecordingsSection';
import { ReportsSection } from '../reports/ReportsSection';
import { TimelineSection } from '../timeline/TimelineSection';

const SECTION_COMPONENTS: Record<CaseSection, ComponentType<{ caseId: string }>> = {
  timeline: TimelineSection,
  evidence: EvidenceSection,
  recordings: RecordingsSection,
  log: LogSection,
  reports: ReportsSection,
};

interface CaseWorkspaceProps {
  caseId: string;
  section: CaseSection;
}

export function CaseWorkspace({ caseId, section }: CaseWorkspaceProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'CaseHome'>['navigation']>();
  const { data: record } = useGetCaseQuery(caseId);
  const showMenu = useMenu();
  const lockNow = useLockNow();
  const deleteCase = useDeleteCase();
  const selectSection = useLatestCallback((selected: CaseSection) =>
    navigation.setParams({ section: selected }),
  );
  const SectionContent = SECTION_COMPONENTS[section];

  function showCaseMenu(menuCase: Case): void {
    showMenu({
      title: menuCase.title,
      items: [
        {
          title: 'Edit case',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('CaseForm', { caseId }),
        },
        {
          title: 'New report',
          icon: 'file-document-outline',
          onPress: () => navigation.navigate('ReportBuilder', { caseId }),
        },
        lockNow !== null && { title: 'Lock now', icon: 'lock-outline', onPress: lockNow },
        {
          title: 'Delete case',
          icon: 'trash-can-outline',
          tone: 'danger',
          onPress: async () => (await deleteCase(menuCase)) && navigation.popToTop(),
        },
      ],
    });
  }

  return (
    <Screen>
      <ScreenHeader title={record?.title} titleVariant="title">
        <IconButton
          icon="magnify"
          label="Search"
          onPress={() => navigation.navigate('Search', { caseId })}
        />
        <IconButton
          icon="dots-horizontal"
          label="Case menu"
          onPress={() => record && showCaseMenu(record)}
        />
      </ScreenHeader>
      <SectionTabs selectedSection={section} onSelect={selectSection} />
      <ErrorBoundary key={section}>
        <SectionContent caseId={caseId} />
      </ErrorBoundary>
    </Screen>
  );
}
