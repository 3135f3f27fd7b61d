// Exports the production bundles and checks them and the native configuration. Usage: npm run check:release
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const MAX_SIZE_MB = 12;
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

function runExpo(...expoArguments) {
  return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...expoArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_AUDIO_BASE_URL: 'https://audio.example.org',
    },
  });
}

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform, { bundle, assets }) {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const sizeMb =
    [...filePaths].reduce((sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size, 0) /
    1e6;
  const { sources } = readOutputJson(`${bundle}.map`);
  const toolingSources = sources.filter((source) => /^\/?(dev|test|bench|server)\//.test(source));
  return {
    [`${platform}: bytecode and assets are ${sizeMb.toFixed(2)} MB, under ${MAX_SIZE_MB}`]:
      sizeMb < MAX_SIZE_MB,
    [`${platform}: the bundle holds the app`]: sources.some((source) => /^\/?src\/App\.js$/.test(source)),
    [`${platform}: the bundle holds nothing from dev/, test/, bench/ or server/ ${toolingSources}`]:
      toolingSources.length === 0,
  };
}

function checkNativeConfig({ ios, android }) {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  const unexpectedPermissions = permissions.filter((name) => !EXPECTED_ANDROID_PERMISSIONS.includes(name));
  return {
    [`android: no unexpected permission ${unexpectedPermissions}`]: unexpectedPermissions.length === 0,
    'android: backup is off': manifest.application[0].$['android:allowBackup'] === 'false',
    'android: the playback service is declared': JSON.stringify(manifest.application).includes(
      'mediaPlayback',
    ),
    'ios: no microphone permission': !('NSMicrophoneUsageDescription' in ios.infoPlist),
    'ios: no push entitlement': !('aps-environment' in ios.entitlements),
    'ios: audio is the only background mode': String(ios.infoPlist.UIBackgroundModes) === 'audio',
  };
}

runExpo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
);
const { fileMetadata } = readOutputJson('metadata.json');
const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
const results = {
  ...checkBundle('ios', fileMetadata.ios),
  ...checkBundle('android', fileMetadata.android),
  ...checkNativeConfig(config._internal.modResults),
};

for (const [description, hasPassed] of Object.entries(results)) {
  console.log(`${hasPassed ? 'ok    ' : 'FAILED'} ${description}`);
}
process.exitCode = Object.values(results).every(Boolean) ? 0 : 1;
