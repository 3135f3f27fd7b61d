import { MOOD_LISTS } from '../../../src/data/moods.js';
import { createPositionEntry } from '../../support/storageEntries.js';
import { dragHorizontally, swipeToNextPage } from '../support/appPage.js';
import { listSoundedVerseIds, listSounds } from '../support/audioProbe.js';
import { expect, test } from '../support/fixtures.js';
import { getReaderTitle, jumpToVerse, openVerseFromHome, pressButton, pressTab } from './actions.js';

function waitForSound(page, verseId) {
  return expect
    .poll(() => listSoundedVerseIds(page), { intervals: [100], timeout: 40_000 })
    .toContain(verseId);
}

async function launchAndListen({ page, launchApp, appServer }) {
  await appServer.setSwitches({ durationMs: 30_000 });
  await launchApp(createPositionEntry({ verseId: '2.47' }));
  await pressButton(page, /Continue reading/i);
  await pressButton(page, 'Listen');
  await waitForSound(page, '2.47');
}

test('acceptance 4: chapter 1 runs into chapter 2 from clips that are already fetched', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await openVerseFromHome(page, '1.46');

  await pressButton(page, 'Listen');
  await waitForSound(page, '2.1');

  const sounds = (await listSounds(page)).slice(0, 3);
  const fetchedAt = await page.evaluate(
    () => performance.getEntriesByName(`${location.origin}/audio/female/2.1.mp3`)[0].responseEnd,
  );
  expect(sounds.map((sound) => sound.verseId)).toEqual(['1.46', '1.47', '2.1']);
  expect(fetchedAt).toBeLessThan(sounds[1].endedAt);
  await expect(getReaderTitle(page)).toContainText('Chapter 2');
});

test('acceptance 5: played verses play offline, and the next one shows the message', async ({
  page,
  context,
  appServer,
  launchApp,
}) => {
  await appServer.setSwitches({ durationMs: 4000 });
  await launchApp();
  await openVerseFromHome(page, '3.1');
  await pressButton(page, 'Listen');
  await waitForSound(page, '3.4');
  await pressButton(page, 'Pause');
  await context.setOffline(true);

  await jumpToVerse(page, '3.1');
  await pressButton(page, 'Listen');

  await expect(page.getByText('Not downloaded yet – connect to play')).toBeVisible({ timeout: 30_000 });
  expect(await listSoundedVerseIds(page)).toEqual(['3.1', '3.2', '3.3', '3.4', '3.1', '3.2', '3.3']);
});

test('acceptance 6: Clear audio resets storage to 0 MB and keeps the text', async ({ page, launchApp }) => {
  await launchApp();
  await pressButton(page, 'Listen from verse 1.1');
  await pressTab(page, 'Settings');

  await pressButton(page, 'Clear audio');
  await pressButton(page.getByRole('dialog'), 'Clear audio');

  await expect(page.getByText('0 MB', { exact: true })).toBeVisible();
  await pressTab(page, 'Home');
  await pressButton(page, /Continue reading/i);
  await expect(page.getByText('Word by word').first()).toBeVisible();
});

test('acceptance 7: Play all follows the curated order of the afraid list', async ({
  page,
  appServer,
  launchApp,
}) => {
  await appServer.setSwitches({ durationMs: 1000 });
  await launchApp();

  await pressButton(page, 'Afraid');
  await pressButton(page, 'Play all');

  await expect(page.getByText(/That was the last verse/)).toBeVisible({ timeout: 40_000 });
  expect(await listSoundedVerseIds(page)).toEqual(MOOD_LISTS.afraid.verseIds);
});

test('a swipe moves the audio', async ({ page, appServer, launchApp }) => {
  await launchAndListen({ page, appServer, launchApp });

  await swipeToNextPage(page);

  await expect.poll(() => listSoundedVerseIds(page)).toEqual(['2.47', '2.48']);
});

test('a drag on the scrubber seeks', async ({ page, appServer, launchApp }) => {
  await launchAndListen({ page, appServer, launchApp });
  await pressButton(page, 'Pause');
  await pressButton(page, /^Open the player/);
  const slider = page.getByRole('slider');
  const { x, y, width, height } = await slider.boundingBox();

  await dragHorizontally(page, { from: { x: x + 20, y: y + height / 2 }, deltaX: width * 0.8 - 20 });

  await expect(slider).toHaveAttribute('aria-valuetext', /^0:2[345] of 0:30$/);
});

test('a restart resumes the cached verse at its offset with the endpoint down', async ({
  page,
  appServer,
  launchApp,
}) => {
  await launchAndListen({ page, appServer, launchApp });
  await pressButton(page, 'Forward 10 seconds');
  await pressButton(page, 'Pause');
  await appServer.setSwitches({ failure: 'dropConnection' });

  await page.reload();
  await pressButton(page, 'Listen from verse 2.47');
  await waitForSound(page, '2.47');

  expect((await listSounds(page))[0].offsetMs).toBeGreaterThanOrEqual(10_000);
});
