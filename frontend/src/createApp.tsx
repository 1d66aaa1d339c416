import './i18n';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useEffect, useState } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { AlertsProvider } from './contexts/AlertsContext';
import { FeedbackProvider } from './contexts/FeedbackContext';
import { LargeTextProvider } from './contexts/LargeTextContext';
import { ServicesProvider } from './contexts/ServicesContext';
import { SessionProvider, useSessionState } from './contexts/SessionContext';
import { SessionRoot } from './navigation/SessionRoot';
import type { Services } from './services/types';
import { type AlertManager, createAlertManager } from './store/alerts/alertManager';
import { loadSession, type Session } from './store/session';
import { layout } from './styles/layout';
import { darkTheme, lightTheme } from './styles/theme';

function ThemedRoot() {
  const systemScheme = useColorScheme();
  const { theme } = useSessionState();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar style="light" />
      <FeedbackProvider>
        <ErrorBoundary>
          <SessionRoot />
        </ErrorBoundary>
      </FeedbackProvider>
    </PaperProvider>
  );
}

interface Runtime {
  session: Session;
  alerts: AlertManager;
}

async function loadRuntime(services: Services): Promise<Runtime> {
  const session = await loadSession(services);
  return { session, alerts: createAlertManager(services, session) };
}

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  // The screens and the background refresh share one runtime, and either can start first.
  let loading: Promise<Runtime> | undefined;
  const getRuntime = () =>
    (loading ??= loadRuntime(services).catch((error: unknown) => {
      // Until the phone's first unlock, a background launch cannot read the token.
      loading = undefined;
      throw error;
    }));
  services.alerts.defineBackgroundRefresh(async () => {
    await (await getRuntime()).alerts.refreshInBackground();
  });

  return function App() {
    const [runtime, setRuntime] = useState<Runtime>();
    useEffect(() => {
      if (runtime) return SplashScreen.hide();
      // After a failure, the next change of the app's state loads it again.
      const startApp = () => void getRuntime().then(setRuntime, () => undefined);
      startApp();
      const subscription = AppState.addEventListener('change', startApp);
      return () => subscription.remove();
    }, [runtime]);
    if (!runtime) return null;
    // On iOS the root surface outlives a reload, and keeps the direction that it was created with.
    const direction = services.layoutDirection.isRightToLeft ? 'rtl' : 'ltr';
    return (
      <GestureHandlerRootView style={[layout.fill, { direction }]}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesProvider value={services}>
              <SessionProvider value={runtime.session}>
                <AlertsProvider value={runtime.alerts}>
                  <LargeTextProvider>
                    <ThemedRoot />
                  </LargeTextProvider>
                </AlertsProvider>
              </SessionProvider>
            </ServicesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
