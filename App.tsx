import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './src/components/crash/crash-boundary/CrashBoundary';
import { ToastHost } from './src/components/ui/toast-host/ToastHost';
import { ServicesContext } from './src/context/ServicesContext';
import { useAppStartup } from './src/hooks/useAppStartup';
import { i18n } from './src/i18n/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { AppServices } from './src/services/appServices';
import { useSessionStore } from './src/stores/sessionStore';
import { colors } from './src/styles/tokens';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const isReady = useAppStartup(services);

  function handleCrash(error: Error): void {
    services.crashReporter.reportError(error);
    // The retry starts at Home instead of restoring the screen that crashed.
    useSessionStore.setState({ lastNavigation: null });
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <StatusBar style="light" />
            <CrashBoundary onError={handleCrash}>{isReady && <AppNavigation />}</CrashBoundary>
            <ToastHost />
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
