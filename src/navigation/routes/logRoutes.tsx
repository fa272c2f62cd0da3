import { EditLogEntryScreen } from '../../screens/log/EditLogEntryScreen';
import { LogEntryDetailScreen } from '../../screens/log/LogEntryDetailScreen';
import { NewLogEntryScreen } from '../../screens/log/NewLogEntryScreen';
import { Stack } from '../Stack';

export const logRoutes = (
  <>
    <Stack.Screen name="NewLogEntry" component={NewLogEntryScreen} />
    <Stack.Screen name="EditLogEntry" component={EditLogEntryScreen} />
    <Stack.Screen name="LogEntryDetail" component={LogEntryDetailScreen} />
  </>
);
