import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  NavigationState,
  Theme as NavigationTheme,
} from '@react-navigation/native';
import { ReactElement, ReactNode, RefObject, useMemo } from 'react';
import { ImportHost } from '../components/evidence/ImportHost';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { OverlayProvider } from '../components/ui/OverlayProvider';
import { ToastHost } from '../components/ui/ToastHost';
import { useTheme } from '../context/ThemeContext';
import { Theme } from '../theme/Theme';
import { backupRoutes } from './routes/backupRoutes';
import { caseRoutes } from './routes/caseRoutes';
import { chatRoutes } from './routes/chatRoutes';
import { evidenceRoutes } from './routes/evidenceRoutes';
import { logRoutes } from './routes/logRoutes';
import { recordingRoutes } from './routes/recordingRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

interface RootNavigatorProps {
  /** Outlives this component, so that unlocking returns to the same screen. */
  stateRef: RefObject<NavigationState | undefined>;
}

function toNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, surface, textPrimary, border } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, border, card: surface, text: textPrimary },
  };
}

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  return <ErrorBoundary hasBackButton={route.name !== 'Tabs'}>{children}</ErrorBoundary>;
}

export function RootNavigator({ stateRef }: RootNavigatorProps): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      initialState={stateRef.current}
      onStateChange={state => {
        // Restoring a preloaded screen would delay the visible one after an unlock.
        const visibleState = state && { ...state, preloadedRoutes: [] };
        stateRef.current = visibleState;
      }}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {caseRoutes}
          {evidenceRoutes}
          {chatRoutes}
          {recordingRoutes}
          {logRoutes}
          {reportRoutes}
          {settingsRoutes}
          {backupRoutes}
        </Stack.Navigator>
        <ImportHost />
        <ToastHost />
      </OverlayProvider>
    </NavigationContainer>
  );
}
