import { BackupScreen } from '../../screens/backup/BackupScreen';
import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { ShareOriginalsScreen } from '../../screens/originals/ShareOriginalsScreen';
import { Stack } from '../Stack';

export const backupRoutes = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
    <Stack.Screen name="ShareOriginals" component={ShareOriginalsScreen} />
  </>
);
