import { useNavigation } from '@react-navigation/native';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useDeleteReportMutation } from '../../store/reportApi';
import { ReportSummary } from '../../types/report';
import { getVolumeFileName } from '../../utils/reportFileNames';
import { useShareFiles } from '../sharing/useShareFiles';
import { useConfirm } from '../ui/useConfirm';
import { MenuItem, useMenu } from '../ui/useMenu';

interface ReportActions {
  shareReport(): void;
  showReportMenu(): void;
}

export function useReportActions(report: ReportSummary, onDeleted?: () => void): ReportActions {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const showMenu = useMenu();
  const showOutcome = useOutcomeToast();
  const shareFiles = useShareFiles();
  const [deleteReport] = useDeleteReportMutation();
  const { id, caseId, status, volumes } = report;

  const files = volumes.map(({ fileUri }, index) => ({
    fileUri,
    fileName: getVolumeFileName(report, index),
  }));
  const mimeType = 'application/pdf';
  const shareReport = (): Promise<void> => shareFiles({ files, mimeType });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this report?',
      message: 'Only the report is removed. Everything else in the case is kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await showOutcome(deleteReport({ id, caseId }).unwrap(), 'Report deleted'))
    ) {
      onDeleted?.();
    }
  }

  const volumeItems = files.map((file, index): MenuItem => ({
    title: `Share only volume ${index + 1}`,
    icon: 'email-outline',
    onPress: () => shareFiles({ files: [file], mimeType }),
  }));
  const shareItems: MenuItem[] = [
    { title: 'Share report', icon: 'share-variant-outline', onPress: shareReport },
    ...(files.length > 1 ? volumeItems : []),
    {
      title: 'Share with original files',
      icon: 'folder-zip-outline',
      onPress: () => navigation.navigate('ShareOriginals', { reportId: id }),
    },
  ];
  const items: MenuItem[] = [
    ...(status === 'ready' ? shareItems : []),
    {
      title: 'Delete report',
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: confirmAndDelete,
    },
  ];

  return { shareReport, showReportMenu: () => showMenu({ title: 'Report', items }) };
}
