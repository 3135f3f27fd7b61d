import { chromium } from '@playwright/test';
import which from 'which';

export function getChromiumLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('No "chromium" on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath };
}

export function launchChromium() {
  return chromium.launch(getChromiumLaunchOptions());
}
