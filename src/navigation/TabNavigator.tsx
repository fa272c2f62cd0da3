import {
  BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { Icon, IconName } from '../components/ui/Icon';
import { useTheme } from '../context/ThemeContext';
import { CasesScreen } from '../screens/cases/CasesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { textStyles } from '../theme/typography';

const TAB_ICON_AREA_HEIGHT = 42;

const Tabs = createBottomTabNavigator<{ Cases: undefined; Settings: undefined }>();

function buildTabOptions(activeIcon: IconName, inactiveIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} size={24} tint={color} />
    ),
  };
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const labelHeight = textStyles.caption.lineHeight * useWindowDimensions().fontScale;
  const height = TAB_ICON_AREA_HEIGHT + labelHeight + useSafeAreaInsets().bottom;

  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textStyles.caption, fontWeight: 'normal' },
        tabBarInactiveTintColor: colors.textTertiary,
      }}
    >
      <Tabs.Screen
        name="Cases"
        component={CasesScreen}
        options={buildTabOptions('folder', 'folder-outline')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions('cog', 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}
