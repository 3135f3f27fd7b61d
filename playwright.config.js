import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium.js';
import { PHONE_CONTEXT } from './test/e2e/support/appPage.js';

const SCREENSHOT_DEVICES = {
  small: { viewport: { width: 320, height: 568 } },
  phone: { viewport: { width: 390, height: 844 } },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
  largeText: { viewport: { width: 320, height: 568 }, textScale: 1.5 },
  largeSystemFont: { viewport: { width: 320, height: 568 }, fontScale: 1.5 },
};

const screenshotProjects = Object.entries(SCREENSHOT_DEVICES).flatMap(([deviceName, deviceOptions]) =>
  ['en', 'hi'].map((language) => ({
    name: `screenshots-${deviceName}-${language}`,
    testDir: 'test/screenshots',
    dependencies: ['build'],
    use: { deviceScaleFactor: 2, language, ...deviceOptions },
  })),
);

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: { ...PHONE_CONTEXT, actionTimeout: 20_000, launchOptions: getChromiumLaunchOptions() },
  projects: [
    { name: 'importer', testDir: 'test/e2e/importer', fullyParallel: false },
    { name: 'build', testDir: 'test/e2e/support', testMatch: 'webBuild.setup.js' },
    { name: 'app', testDir: 'test/e2e/app', dependencies: ['build'] },
    ...screenshotProjects,
  ],
});
