import { DeleteAllDataScreen } from '../../screens/settings/DeleteAllDataScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SetPinScreen } from '../../screens/settings/SetPinScreen';
import { Stack } from '../Stack';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="SetPin" component={SetPinScreen} />
    <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
  </>
);
