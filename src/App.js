import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { AppModelContext } from './context/appModel.js';
import { useLifecycleTracking } from './context/useLifecycleTracking.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { createAppModel } from './stores/createAppModel.js';
import { colors } from './theme/colors.js';
import { FONT_ASSETS } from './theme/fontAssets.js';

export function App({ services }) {
  const [model] = useState(() => createAppModel(services));
  const [isModelLoaded, setIsModelLoaded] = useState(false);
  // After a font error the app still opens, in the system's fonts.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isModelLoaded && (areFontsLoaded || Boolean(fontError));

  useLifecycleTracking(model.lifecycle);

  useEffect(() => {
    model.load().then(() => setIsModelLoaded(true));
  }, [model]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppModelContext value={model}>
          <I18nextProvider i18n={model.i18n}>
            <StatusBar style="dark" />
            <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
          </I18nextProvider>
        </AppModelContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screenBackground },
});
