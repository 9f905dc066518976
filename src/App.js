import './i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './runtime/RuntimeProvider';
import { loadPersistedStores } from './store/createPersistedStore';
import { fontAssets } from './theme/fontAssets';
import { ThemeProvider } from './theme/ThemeProvider';

SplashScreen.preventAutoHideAsync();

function HideSplashEffect() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return null;
}

/** The whole app. The splash screen stays until fonts, stores and the runtime have loaded. */
export function App({ services, navigationRef }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => {
    loadPersistedStores().then(() => setAreStoresLoaded(true));
  }, []);

  if (!areStoresLoaded || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider appearance={services.appearance}>
          <ErrorBoundary>
            <RuntimeProvider services={services}>
              <HideSplashEffect />
              <RootNavigator navigationRef={navigationRef} />
              <ToastHost />
            </RuntimeProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
