import { screen, within } from '@testing-library/react-native';
import { MOOD_LISTS } from '../../src/data/moods.js';
import { getVerse } from '../../src/data/verses.js';
import { getReaderVerseId, jumpToVerse, openVerseFromHome } from '../support/readerActions.js';
import {
  advanceTime,
  CLIP_DURATION_MS,
  createDevice,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
} from '../support/renderApp.js';

const listVerseIds = (clips) => clips.map((clip) => clip.verseId);

test('acceptance 4: chapter 1 runs into chapter 2 with no silence', async () => {
  const device = createDevice();
  await renderApp(device);
  await openVerseFromHome('1.46');

  await pressButton('Listen');
  await advanceTime(2.5 * CLIP_DURATION_MS);

  expect(device.phone.soundedClips).toMatchObject([
    { verseId: '1.46' },
    { verseId: '1.47', silenceMs: 0 },
    { verseId: '2.1', silenceMs: 0 },
  ]);
  expect(getReaderVerseId()).toBe('2.1');
});

test('acceptance 5: played verses play offline, and the next one shows the message', async () => {
  const device = createDevice();
  await renderApp(device);
  await openVerseFromHome('3.1');
  await pressButton('Listen');
  await advanceTime(3 * CLIP_DURATION_MS + 500);
  await pressButton('Pause');
  device.phone.goOffline();
  const onlineClipCount = device.phone.soundedClips.length;

  await jumpToVerse('3.1');
  await pressButton('Listen');
  const soundingAtOnce = device.phone.getSoundingClip();
  await advanceTime(4 * CLIP_DURATION_MS);

  expect(soundingAtOnce).toMatchObject({ verseId: '3.1' });
  expect(listVerseIds(device.phone.soundedClips.slice(onlineClipCount))).toEqual(['3.1', '3.2', '3.3']);
  expect(screen.getByText('Not downloaded yet – connect to play')).toBeOnTheScreen();
  expect(getReaderVerseId()).toBe('3.4');
});

test('acceptance 6: Clear audio resets storage to 0 MB and keeps the text', async () => {
  const device = createDevice();
  await renderApp(device);
  await pressButton('Listen from verse 1.1');
  await advanceTime(1000);
  await pressTab('Settings');
  expect(screen.getByText('0.1 MB')).toBeOnTheScreen();

  await pressButton('Clear audio');
  await pressElement(
    within(screen.getByLabelText('Clear all audio?')).getByRole('button', { name: 'Clear audio' }),
  );

  expect(screen.getByText('0 MB')).toBeOnTheScreen();
  expect(device.phone.listFileNames()).toEqual([]);
  await pressTab('Home');
  await pressButton(/Continue reading/);
  expect(screen.getByText(getVerse('1.1').meaningEn)).toBeOnTheScreen();
});

test('acceptance 7: Play all follows the curated order of the afraid list', async () => {
  const { verseIds } = MOOD_LISTS.afraid;
  const device = createDevice();
  await renderApp(device);

  await pressButton('Afraid');
  await pressButton('Play all');
  await advanceTime((verseIds.length + 1) * CLIP_DURATION_MS);

  expect(listVerseIds(device.phone.soundedClips)).toEqual(verseIds);
});
