/**
 * Playwright's `test` for screenshots. Each project sets a viewport, `language`, `textScale` and `fontScale`:
 *
 *   npx playwright test --project screenshots-phone-en --project screenshots-small-hi [--no-deps] [FILE]
 *
 * `launch(storageEntries, settings)` opens the app with the project's settings, `t` translates into its
 * language, and `capture(name)` writes build/screenshots/PROJECT/NAME.png and fails on a serious axe finding.
 * `actions` holds the shared steps of actions.js.
 */
import { AxeBuilder } from '@axe-core/playwright';
import { getI18n } from '../../src/i18n/getI18n.js';
import { test as appTest, expect } from '../e2e/support/fixtures.js';
import { createSettingsEntry } from '../support/storageEntries.js';
import { createActions } from './actions.js';

const ANIMATION_DURATION_MS = 450;

// Runs in the page. A browser has no system font scale, so each text's size and line height are multiplied.
function simulateFontScale(fontScale) {
  const scaledSizes = new WeakMap();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir="auto"], input, textarea')) {
      const { style } = element;
      if (!style.fontFamily.includes('Noto') || scaledSizes.get(element) === style.fontSize) continue;
      style.fontSize = `${parseFloat(style.fontSize) * fontScale}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * fontScale}px`;
      scaledSizes.set(element, style.fontSize);
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
}

export const test = appTest.extend({
  language: ['en', { option: true }],
  textScale: [1, { option: true }],
  fontScale: [1, { option: true }],

  async t({ language }, provide) {
    await provide(getI18n(language).t);
  },

  async launch({ page, launchApp, language, textScale, fontScale }, provide) {
    if (fontScale !== 1) await page.addInitScript(simulateFontScale, fontScale);
    await provide((storageEntries, settings) =>
      launchApp({ ...createSettingsEntry({ language, textScale, ...settings }), ...storageEntries }),
    );
  },

  async actions({ page, launch, t }, provide) {
    await provide(createActions({ page, launch, t }));
  },

  async capture({ page }, provide, { project }) {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name.replace('screenshots-', '')}/${name}.png`,
      });
      expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
    });
  },
});

export { expect };
