import { defineConfig } from '@playwright/test';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  workers: 2,
  projects: [{ name: 'importer', testDir: 'test/e2e/importer' }],
});
