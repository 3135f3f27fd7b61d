import { createShownPromptsEntry } from '../support/quizEntries.js';
import { createPositionEntry, createReadMarksEntry, createStreakEntry } from '../support/storageEntries.js';
import { test } from './fixtures.js';

const PROGRESS_ENTRIES = { ...createReadMarksEntry({ 1: 47, 2: 46 }), ...createShownPromptsEntry([1]) };

test('Home on first launch', async ({ launch, capture }) => {
  await launch();
  await capture('home-first-launch');
});

test('Home with progress', async ({ launch, capture, actions }) => {
  await launch({
    ...createPositionEntry({ verseId: '2.47' }),
    ...PROGRESS_ENTRIES,
    ...createStreakEntry([-4, -3, -2, -1, 0]),
  });
  await capture('home');
  await actions.scrollBy(1100);
  await capture('home-chapters');
});

test('a storage problem', async ({ launch, capture }) => {
  await launch({ 'nityaGita.bookmarks': '{"version":1,' });
  await capture('home-storage-problem');
});

test('the reader', async ({ capture, actions, t }) => {
  await actions.launchInReader({ verseId: '2.47' }, PROGRESS_ENTRIES);
  await capture('reader');
  await actions.scrollBy(420);
  await actions.pressButton(t('reader.save'));
  await capture('reader-words-saved');
  await actions.pressButton(t('reader.chooseVerse'));
  await capture('verse-sheet');
});

for (const verseId of ['1.21', '1.28', '2.6', '11.15', '13.1', '17.9', '18.78']) {
  test(`verse ${verseId}`, async ({ capture, actions }) => {
    await actions.launchInReader({ verseId });
    await capture(`reader-${verseId}`);
  });
}

test('the end of the Gita', async ({ capture, actions, t }) => {
  await actions.launchInReader({ verseId: '18.78' });
  await actions.pressButton(t('reader.nextVerse'));
  await capture('reader-end');
});

test('the end of a mood playlist', async ({ capture, actions, t }) => {
  await actions.launchInReader({ verseId: '18.66', mood: 'afraid' });
  await actions.pressButton(t('reader.nextVerse'));
  await capture('reader-mood-end');
});
