import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { NativeModules, Platform } from 'react-native';
import { App } from '../src/App.js';
import { TestToneFrame } from './TestToneFrame.js';

// The audio server runs on the machine that serves the bundle; without a port, on the bundle's own.
function getAudioBaseUrl(bundleUrl) {
  const { hostname, port } = new URL(bundleUrl);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_AUDIO_PORT ?? port}`;
}

// Each set is required only on its own platform: some native libraries throw when a browser imports them.
function createServices() {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./browser/createBrowserServices.js');
    return createBrowserServices({ audioBaseUrl: getAudioBaseUrl(window.location.href) });
  }
  const { createNativeServices } = require('../src/services/createNativeServices.js');
  return createNativeServices({
    audioBaseUrl: getAudioBaseUrl(NativeModules.SourceCode.getConstants().scriptURL),
  });
}

preventAutoHideAsync();

const services = createServices();

function Root() {
  const app = <App services={services} />;
  return process.env.EXPO_PUBLIC_DEV_AUDIO_SOURCE === 'tones' ? <TestToneFrame>{app}</TestToneFrame> : app;
}

registerRootComponent(Root);
