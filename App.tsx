import { NavigationState } from '@react-navigation/native';
import { ReactNode, useMemo, useRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { OverlayProvider } from './src/components/ui/OverlayProvider';
import { RestartContext } from './src/context/RestartContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useIncomingFiles } from './src/hooks/useIncomingFiles';
import { useSettings } from './src/hooks/useSettings';
import { StartupState, useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LockGate } from './src/screens/lock/LockGate';
import { LaunchScreen } from './src/screens/startup/LaunchScreen';
import { StartupErrorScreen } from './src/screens/startup/StartupErrorScreen';
import { AppServices } from './src/types/dependencies';
import { trackSystemUi } from './src/usecases/lock/trackSystemUi';

export function App({ services: platformServices }: { services: AppServices }): ReactNode {
  const services = useMemo(() => trackSystemUi(platformServices), [platformServices]);
  const { state, restartApp } = useStartup(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <RestartContext value={restartApp}>
              <ThemeProvider appearance="system">
                <ErrorBoundary>
                  <StartupContent state={state} />
                </ErrorBoundary>
              </ThemeProvider>
            </RestartContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StartupContent({ state }: { state: StartupState }): ReactNode {
  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return (
        <OverlayProvider>
          <StartupErrorScreen errorCode={state.errorCode} />
        </OverlayProvider>
      );
    case 'ready':
      return (
        <StoreProvider store={state.store}>
          <AppContent />
        </StoreProvider>
      );
  }
}

function AppContent(): ReactNode {
  const { appearance } = useSettings();
  const navigationStateRef = useRef<NavigationState>(undefined);
  useIncomingFiles();
  return (
    <ThemeProvider appearance={appearance}>
      <LockGate>
        <RootNavigator stateRef={navigationStateRef} />
      </LockGate>
    </ThemeProvider>
  );
}
