import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { AppModelContext } from './context/appModel.js';
import { LanguageScope } from './context/LanguageScope.js';
import { useLifecycleTracking } from './context/useLifecycleTracking.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { createAppModel } from './stores/createAppModel.js';
import { colors } from './theme/colors.js';
import { FONT_ASSETS } from './theme/fontAssets.js';

// Android can destroy and recreate the interface while JavaScript and the audio keep running. A second model
// would start a second player and overwrite the first one's data, so the model lives as long as its services.
const modelsByServices = new WeakMap();

function getAppModel(services) {
  if (!modelsByServices.has(services)) modelsByServices.set(services, createAppModel(services));
  return modelsByServices.get(services);
}

export function App({ services }) {
  const model = getAppModel(services);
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
          {/* Each screen has its own scope; this one serves only the error boundary below. */}
          <LanguageScope isVisible={false}>
            <StatusBar style="dark" />
            <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
          </LanguageScope>
        </AppModelContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screenBackground },
});
