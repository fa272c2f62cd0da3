import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { version } from '../../../package.json';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { DataSettings } from '../../components/settings/DataSettings';
import { LockSettings } from '../../components/settings/LockSettings';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { Section } from '../../components/ui/Section';
import { TabScreenHeader } from '../../components/ui/TabScreenHeader';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabScreenHeader title="Settings" />
      <ScreenBody>
        <LockSettings />
        <DataSettings />
        <Section title="App">
          <RowGroup>
            <ChoiceRow
              settingName="appearance"
              icon="theme-light-dark"
              title="Appearance"
              options={APPEARANCE_OPTIONS}
            />
            <ListRow
              icon="scale-balance"
              title="Disclaimer and privacy"
              hasChevron
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            icon="trash-can-outline"
            title="Delete all data"
            tone="danger"
            onPress={() => navigation.navigate('DeleteAllData')}
          />
        </RowGroup>
        <AppText variant="caption" color="textTertiary" align="center">
          Daybinder {version}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
