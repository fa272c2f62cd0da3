import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useIsBackupReminderDueQuery } from '../../store/backupApi';
import { useUpdateSettingsMutation } from '../../store/settingsApi';
import { REMINDER_DELAY_DAYS } from '../../usecases/backup/isBackupReminderDue';
import { Banner } from '../ui/Banner';

export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const showOutcome = useOutcomeToast();
  const { data: isDue } = useIsBackupReminderDueQuery();
  const [updateSettings] = useUpdateSettingsMutation();

  if (!isDue) {
    return null;
  }
  return (
    <Banner
      icon="archive-lock-outline"
      message={`Some changes are over ${REMINDER_DELAY_DAYS} days old and in no backup file.`}
      action={{ label: 'Make a backup', onPress: () => navigation.navigate('Backup') }}
      onDismiss={() =>
        showOutcome(updateSettings({ backupReminderDismissedAt: clock.now() }).unwrap())
      }
    />
  );
}
