import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { EXHIBIT_FAILURE_LABELS } from '../../constants/reports';
import { FailedExhibit } from '../../types/report';
import { formatCount, formatEvidenceNumber, joinDetails } from '../../utils/format';
import { Banner } from '../ui/Banner';
import { useMenu } from '../ui/useMenu';

export function FailedExhibitsBanner({ exhibits }: { exhibits: FailedExhibit[] }): ReactNode {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const message = `${formatCount(exhibits.length, 'item')} not attached`;

  function showExhibits(): void {
    showMenu({
      title: message,
      message:
        'The evidence index lists each with its reason. To send the files too, choose “Share with original files” in the report’s menu.',
      items: exhibits.map(({ id, number, title, reason }) => ({
        title: joinDetails(formatEvidenceNumber(number), title),
        subtitle: `Not attached: ${EXHIBIT_FAILURE_LABELS[reason]}`,
        icon: 'file-alert-outline',
        onPress: () => navigation.navigate('EvidenceViewer', { evidenceId: id }),
      })),
    });
  }

  return (
    <Banner tone="warning" message={message} action={{ label: 'See why', onPress: showExhibits }} />
  );
}
