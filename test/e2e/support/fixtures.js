/**
 * Playwright's `test` with two fixtures. `appServer` serves the web build and tones for this test alone.
 * `launchApp(storageEntries)` opens the app in `page`. A test fails on any uncaught error in the page.
 * The `build` project exports the web build first; pass `--no-deps` to reuse the last export.
 */
import { test as baseTest, expect } from '@playwright/test';
import { openApp } from './appPage.js';
import { startAppServer } from './appServer.js';

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from its first parameter's pattern.
  // eslint-disable-next-line no-empty-pattern
  async appServer({}, provide) {
    const appServer = await startAppServer();
    await provide(appServer);
    await appServer.close();
  },

  async launchApp({ page, appServer }, provide) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide((storageEntries) => openApp(page, appServer.url, storageEntries));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
