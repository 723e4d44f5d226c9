import { useEffect } from 'react';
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
import { useCachedSettings, useSettings } from './src/hooks/settings';
import { useStorageStartup } from './src/hooks/useStorageStartup';
import type { AppDependencies } from './src/interfaces/AppDependencies';
import { DraftGate } from './src/navigation/DraftGate';
import { StartupScreen } from './src/screens/startup/StartupScreen';
import { ThemeProvider } from './src/theme';

export interface AppProps {
  dependencies: AppDependencies;
}

function StartedApp() {
  const { appearance } = useSettings();
  const { setSystemAppearance } = useDependencies();

  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);

  return <DraftGate />;
}

/** The settings are in the database, so the screens before it opens follow the device. */
function StartupGate() {
  const { isStarted, failure, retryStartup, ignoreDamage } = useStorageStartup();
  const settings = useCachedSettings();
  const { reportError } = useDependencies();

  return (
    <ThemeProvider appearance={settings?.appearance ?? 'system'}>
      <LocalizationProvider languageSetting={settings?.language ?? 'system'}>
        <ErrorBoundary onError={reportError}>
          <TodayProvider>
            <SnackbarProvider>
              <SheetProvider>
                {isStarted ? (
                  <StartedApp />
                ) : (
                  <StartupScreen
                    failure={failure}
                    onRetry={retryStartup}
                    onContinue={ignoreDamage}
                  />
                )}
              </SheetProvider>
            </SnackbarProvider>
          </TodayProvider>
        </ErrorBoundary>
      </LocalizationProvider>
    </ThemeProvider>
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
