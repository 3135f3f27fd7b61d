import { dragHorizontally } from '../e2e/support/appPage.js';
import { createBookmarksEntry, createStreakEntry } from '../support/storageEntries.js';
import { test } from './fixtures.js';

const BOOKMARKS = [
  { verseId: '18.66', note: 'Read this before the hospital visit.' },
  { verseId: '6.5' },
  { verseId: '2.47', note: 'परिणाम वाले सप्ताह के लिए। काम करो, फिर छोड़ दो।' },
];

test('Daily Path before any reading', async ({ page, launch, capture, actions, t }) => {
  await launch();
  await actions.pressTab('dailyPath');
  await capture('daily-path-empty');
  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await page.getByRole('switch').click();
  await page.getByText(t('dailyPath.permissionDenied')).waitFor();
  await actions.scrollBy(1000);
  await capture('daily-path-permission-denied');
});

test('Daily Path with a forgiven day', async ({ page, launch, capture, actions, t }) => {
  await launch(createStreakEntry([-6, -5, -4, -2, -1, 0]), { reminderOn: true });
  await actions.pressTab('dailyPath');
  await capture('daily-path');
  await actions.pressButton(t('dailyPath.reminderTime'));
  await capture('daily-path-time-picker');
  await actions.pressButton(t('common.close'));
  await page.getByRole('radio', { name: t('dailyPath.anchors.custom') }).click();
  await capture('anchor-editor');
});

test('My Paath with no verses', async ({ launch, capture, actions }) => {
  await launch();
  await actions.pressTab('myPaath');
  await capture('my-paath-empty');
});

test('My Paath', async ({ page, launch, capture, actions, t }) => {
  await launch(createBookmarksEntry(BOOKMARKS));
  await actions.pressTab('myPaath');
  await capture('my-paath');
  await dragHorizontally(page, { from: { x: 280, y: 190 }, deltaX: -220 });
  await capture('my-paath-swiped');
  await actions.pressButton(t('myPaath.removeVerse', { verseId: '6.5' }));
  await capture('my-paath-undo');
});

test('the note editor', async ({ page, launch, capture, actions, t }) => {
  await launch(createBookmarksEntry(BOOKMARKS));
  await actions.pressTab('myPaath');
  await actions.pressButton(t('myPaath.editVerse', { verseId: '18.66' }));
  await capture('note-editor');
  await page.getByRole('textbox').fill('A long thought. '.repeat(19));
  await capture('note-editor-too-long');
  await actions.pressButton(t('common.back'));
  await capture('note-editor-discard');
});

test('Settings', async ({ launch, capture, actions, t }) => {
  await launch();
  await actions.pressButton(t('home.playFromPosition', { verseId: '1.1' }));
  await actions.pressTab('settings');
  await capture('settings');
  await actions.scrollBy(1000);
  await capture('settings-end');
  await actions.pressButton(t('settings.clearAudio'));
  await capture('settings-clear-audio');
});

test('About', async ({ launch, capture, actions, t }) => {
  await launch();
  await actions.pressTab('settings');
  await actions.pressButton(t('about.title'));
  await capture('about');
  await actions.scrollBy(2000);
  await capture('about-end');
});
