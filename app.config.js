import packageJson from './package.json' with { type: 'json' };
import { colors } from './src/theme/colors.js';

const APPLICATION_ID = 'app.nityagita';

const BLOCKED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

function assertAudioBaseUrl({ EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_AUDIO_BASE_URL: baseUrl = '' }) {
  if (!['preview', 'production'].includes(profile)) return;
  if (!URL.canParse(baseUrl) || new URL(baseUrl).protocol !== 'https:') {
    throw new Error(
      `A ${profile} build needs EXPO_PUBLIC_AUDIO_BASE_URL set to the HTTPS address of the audio endpoint, ` +
        `such as https://audio.example.org; received "${baseUrl}".`,
    );
  }
}

export default function createConfig() {
  assertAudioBaseUrl(process.env);
  return {
    name: 'Nitya Gita',
    slug: 'nitya-gita',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
      },
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: colors.primary, enableRemoteNotifications: false },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.screenBackground },
      ],
      ['expo-localization', { supportedLocales: ['en', 'hi'], supportsRTL: false }],
      './plugins/withAsyncStorageCapacity.cjs',
    ],
  };
}
