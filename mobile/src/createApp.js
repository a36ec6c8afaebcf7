import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { AppFrame } from './components/AppFrame.js';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { ICON_FONT } from './components/Icon.js';
import { ServicesContext, useServices } from './hooks/useServices.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { stayConnected } from './services/stayConnected.js';
import { selectRestoring } from './store/sessionSlice.js';
import { THEMES } from './styles/theme/index.js';
import { FONT_FILES } from './styles/theme/typography.js';

/** The root component, for the result of `createServices`. */
export function createApp(services) {
  const { api, session, realtime, connectivity, account, queryClient, store, i18n } = services;
  SplashScreen.preventAutoHideAsync();

  // Android can close the screen and open a new one while the services live on.
  let connected = false;
  function connectOnce() {
    if (!connected) stayConnected({ api, session, realtime, connectivity, account, queryClient });
    connected = true;
  }

  return function App() {
    const theme = THEMES[useColorScheme()] ?? THEMES.light;
    useEffect(connectOnce, []);
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={i18n}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <PaperProvider theme={theme}>
                    <Launch />
                  </PaperProvider>
                </SafeAreaProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

/** Keeps the splash up until the first real screen can be drawn. */
function Launch() {
  const { crashReporter } = useServices();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const restoring = useSelector(selectRestoring);
  const ready = (fontsLoaded || Boolean(fontError)) && !restoring;

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <AppFrame>
      <StatusBar style="auto" />
      <ErrorBoundary crashReporter={crashReporter}>{ready && <RootNavigator />}</ErrorBoundary>
    </AppFrame>
  );
}
