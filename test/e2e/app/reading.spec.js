import chapter1 from '../../../src/data/verses/chapter01.json' with { type: 'json' };
import chapter2 from '../../../src/data/verses/chapter02.json' with { type: 'json' };
import {
  createBookmarksEntry,
  createPositionEntry,
  createStreakEntry,
} from '../../support/storageEntries.js';
import { dragHorizontally, swipeToNextPage } from '../support/appPage.js';
import { expect, test } from '../support/fixtures.js';
import { getReaderTitle, openVerseFromHome, pressButton, pressTab } from './actions.js';

const DAY_MS = 86_400_000;

test('acceptance 1: a fresh install shows verse 1.1 offline', async ({ page, context, launchApp }) => {
  await launchApp();
  await context.setOffline(true);

  await pressButton(page, /^Chapter 1,/);

  await expect(page.getByText('समवेता युयुत्सवः ।')).toBeInViewport();
  await expect(page.getByText(/^dharmakṣetre kurukṣetre/)).toBeInViewport();
  await expect(page.getByText(chapter1[0].meaningEn)).toBeInViewport();
});

test('acceptance 2: the HI toggle switches the meaning and glosses of 2.47 to Hindi', async ({
  page,
  launchApp,
}) => {
  const { meaningHi, words } = chapter2[46];
  await launchApp();
  await openVerseFromHome(page, '2.47');

  await page.getByRole('radio', { name: 'हिन्दी' }).click();

  await expect(page.getByText(meaningHi)).toBeInViewport();
  await expect(page.getByText(words[0].gloss_hi, { exact: true }).first()).toBeInViewport();
});

test('acceptance 3: Continue reading reopens 4.7 after a restart', async ({ page, launchApp }) => {
  await launchApp();
  await openVerseFromHome(page, '4.6');
  await pressButton(page, /^Next verse/);

  await page.reload();
  await pressButton(page, /Continue reading.*Chapter 4 · Verse 7/i);

  await expect(getReaderTitle(page)).toContainText('Chapter 4 · Verse 7');
});

test('acceptance 8: one missed day keeps the streak at 5, and two restart it at 1', async ({
  page,
  launchApp,
}) => {
  async function readVerseAfter(dayCount) {
    await page.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
    await page.reload();
    await pressButton(page, /Continue reading/i);
    await page.clock.runFor(3000);
    await pressButton(page, 'Back');
    await pressTab(page, 'Daily Path');
  }
  await page.clock.install();
  await launchApp(createStreakEntry([-5, -4, -3, -2, -1]));

  await readVerseAfter(1);

  await expect(page.getByText(/Your streak is safe/)).toBeVisible();
  await expect(page.getByText('5 days').last()).toBeVisible();

  await readVerseAfter(4);

  await expect(page.getByText('1 day', { exact: true }).last()).toBeVisible();
});

test('a swipe crosses into the next chapter', async ({ page, launchApp }) => {
  await launchApp(createPositionEntry({ verseId: '1.47' }));
  await pressButton(page, /Continue reading/i);

  await swipeToNextPage(page);

  await expect(getReaderTitle(page)).toContainText('Chapter 2 · Verse 1');
  await expect(page.getByText(chapter2[0].meaningEn)).toBeInViewport();
});

test('the page matches the title after Next and Previous in quick succession', async ({
  page,
  launchApp,
}) => {
  await launchApp(createPositionEntry({ verseId: '2.47' }));
  await pressButton(page, /Continue reading/i);

  await page.getByRole('button', { name: /^Next verse/ }).dispatchEvent('click');
  await page.getByRole('button', { name: /^Previous verse/ }).dispatchEvent('click');
  await page.waitForTimeout(1000);

  await expect(getReaderTitle(page)).toContainText('Verse 47');
  await expect(page.getByText(chapter2[46].meaningEn)).toBeInViewport({ ratio: 1 });
});

test('a swipe on a saved verse reveals Remove', async ({ page, launchApp }) => {
  await launchApp(createBookmarksEntry([{ verseId: '18.66' }]));
  await pressTab(page, 'My Paath');
  await page.getByText('1 saved verse').waitFor();

  await dragHorizontally(page, { from: { x: 280, y: 160 }, deltaX: -220 });
  await page.getByText('Remove', { exact: true }).click();

  await expect(page.getByText('Save verses with the bookmark icon')).toBeVisible();
});

for (const [distance, expectedVerse] of [
  [250, chapter2[47]],
  [60, chapter2[46]],
]) {
  test(`a slow drag of ${distance} points shows ${expectedVerse.id}`, async ({ page, launchApp }) => {
    await launchApp(createPositionEntry({ verseId: '2.47' }));
    await pressButton(page, /Continue reading/i);

    await dragHorizontally(page, { from: { x: 330, y: 300 }, deltaX: -distance, stepDelayMs: 150 });

    await expect(page.getByText(expectedVerse.meaningEn)).toBeInViewport({ ratio: 1 });
    await expect(getReaderTitle(page)).toContainText(`Verse ${expectedVerse.number}`);
  });
}

test('the page stays in place when the window is resized', async ({ page, launchApp }) => {
  await launchApp(createPositionEntry({ verseId: '2.47' }));
  await pressButton(page, /Continue reading/i);
  await swipeToNextPage(page);
  await expect(getReaderTitle(page)).toContainText('Verse 48');

  await page.setViewportSize({ width: 1000, height: 844 });

  await expect(page.getByText(chapter2[47].meaningEn)).toBeInViewport({ ratio: 1 });
});
