import './i18n';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { FeedbackProvider } from './contexts/FeedbackContext';
import { ServicesProvider } from './contexts/ServicesContext';
import { SessionProvider, useSessionState } from './contexts/SessionContext';
import { SessionRoot } from './navigation/SessionRoot';
import type { Services } from './services/types';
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

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const [session, setSession] = useState<Session>();
    useEffect(() => {
      void loadSession(services).then(setSession).finally(SplashScreen.hide);
    }, []);
    if (!session) return null;
    return (
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesProvider value={services}>
              <SessionProvider value={session}>
                <ThemedRoot />
              </SessionProvider>
            </ServicesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
