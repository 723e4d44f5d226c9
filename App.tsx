import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './src/components/DoubleTapGuard';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { SheetProvider } from './src/components/Sheet';
import { SnackbarProvider } from './src/components/Snackbar';
import { LocalizationProvider } from './src/context/LocalizationProvider';
import { ServiceProvider, useDependencies } from './src/context/ServiceProvider';
import { TodayProvider } from './src/context/TodayProvider';
import type { Settings } from './src/domain/settings/settings';
import { useSettings } from './src/hooks/settings';
import { useStorageStartup } from './src/hooks/useStorageStartup';
import type { AppDependencies } from './src/interfaces/AppDependencies';
import { AppNavigation } from './src/navigation/AppNavigation';
import { StartupScreen } from './src/screens/startup/StartupScreen';
import { ThemeProvider } from './src/theme';

export interface AppProps {
  dependencies: AppDependencies;
}

interface DisplayProvidersProps extends Pick<Settings, 'appearance' | 'language'> {
  children: ReactNode;
}

function DisplayProviders({ appearance, language, children }: DisplayProvidersProps) {
  return (
    <ThemeProvider appearance={appearance}>
      <LocalizationProvider languageSetting={language}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </LocalizationProvider>
    </ThemeProvider>
  );
}

function StartedApp() {
  const { appearance, language } = useSettings();
  const { setSystemAppearance } = useDependencies();

  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);

  return (
    <DisplayProviders appearance={appearance} language={language}>
      <TodayProvider>
        <SnackbarProvider>
          <SheetProvider>
            <AppNavigation />
          </SheetProvider>
        </SnackbarProvider>
      </TodayProvider>
    </DisplayProviders>
  );
}

/** The settings are in the database, so the screens before it opens follow the device. */
function StartupGate() {
  const { status, isSchemaNewer, retryStartup } = useStorageStartup();
  if (status === 'success') {
    return <StartedApp />;
  }
  return (
    <DisplayProviders appearance="system" language="system">
      <StartupScreen status={status} isSchemaNewer={isSchemaNewer} onRetry={retryStartup} />
    </DisplayProviders>
  );
}

export function App({ dependencies }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServiceProvider dependencies={dependencies}>
            <DoubleTapGuard>
              <StartupGate />
            </DoubleTapGuard>
          </ServiceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
