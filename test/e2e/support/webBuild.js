import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const WEB_BUILD_DIRECTORY = path.resolve(process.env.WEB_BUILD_DIRECTORY ?? 'dev/build/web');

/** Exports the dev entry as an optimised web build. It fetches audio from its own origin. */
export async function exportWebBuild() {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY, 'dev'];
  await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', ...exportArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  });
}
