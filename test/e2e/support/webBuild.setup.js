import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { exportWebBuild, WEB_BUILD_DIRECTORY } from './webBuild.js';

test('exports the web build', async () => {
  test.setTimeout(600_000);

  await exportWebBuild();

  expect(existsSync(path.join(WEB_BUILD_DIRECTORY, 'index.html'))).toBe(true);
});
