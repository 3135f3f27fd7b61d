import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App.js';
import { createNativeServices } from './src/services/createNativeServices.js';

preventAutoHideAsync();

const services = createNativeServices({ audioBaseUrl: process.env.EXPO_PUBLIC_AUDIO_BASE_URL });

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
