import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSettings } from '../../hooks/useSettings';
import { toLocalDate } from '../../utils/dates';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { StorageCard } from './StorageCard';

export function DataSettings(): ReactNode {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const { formatDate } = useDateFormatter();
  const backupStatus =
    lastBackupAt === null ? 'None made yet' : `Last made ${formatDate(toLocalDate(lastBackupAt))}`;

  return (
    <Section title="Your data">
      <StorageCard />
      <RowGroup>
        <ListRow
          icon="archive-lock-outline"
          title="Backup file"
          subtitle={backupStatus}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="backup-restore"
          title="Restore from a backup"
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
      </RowGroup>
    </Section>
  );
}
