import { CaseFormScreen } from '../../screens/cases/CaseFormScreen';
import { CaseHomeScreen } from '../../screens/cases/CaseHomeScreen';
import { SearchScreen } from '../../screens/cases/SearchScreen';
import { EditEventScreen } from '../../screens/timeline/EditEventScreen';
import { EventDetailScreen } from '../../screens/timeline/EventDetailScreen';
import { NewEventScreen } from '../../screens/timeline/NewEventScreen';
import { Stack } from '../Stack';

export const caseRoutes = (
  <>
    <Stack.Screen name="CaseForm" component={CaseFormScreen} />
    <Stack.Screen name="CaseHome" component={CaseHomeScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="NewEvent" component={NewEventScreen} />
    <Stack.Screen name="EditEvent" component={EditEventScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
  </>
);
