import { screen } from '@testing-library/react-native';
import { getVerse } from '../../src/data/verses.js';
import { getReaderVerseId, jumpToVerse, launchInReader, startListening } from '../support/readerActions.js';
import {
  advanceTime,
  changeAppState,
  CLIP_DURATION_MS,
  pressButton,
  readStoredData,
  renderApp,
} from '../support/renderApp.js';
import { createReadMarksEntry } from '../support/storageEntries.js';

const PAGE_ANIMATION_MS = 300;

function listReadVerseIds(device) {
  return device.storage.entries.has('nityaGita.readMarks')
    ? Object.keys(readStoredData(device, 'readMarks').readAtByVerseId)
    : [];
}

describe('pages', () => {
  test('moves from the last verse of a chapter to the next chapter', async () => {
    await launchInReader({ verseId: '1.47' });

    await pressButton('Next verse, 2.1');

    expect(getReaderVerseId()).toBe('2.1');
  });

  test('shows the end message after 18.78', async () => {
    await launchInReader({ verseId: '18.78' });

    await pressButton('Next verse, End');
    await advanceTime(PAGE_ANIMATION_MS);

    expect(screen.getByText('Here the Gita ends')).toBeOnTheScreen();
  });

  test('shows both speakers of 1.21', async () => {
    await launchInReader({ verseId: '1.21' });

    expect(screen.getAllByText(/ says$/).map((heading) => heading.props.children)).toEqual([
      'Sanjaya says',
      'Arjuna says',
    ]);
  });

  test('hides neighbouring pages from screen readers', async () => {
    await launchInReader({ verseId: '2.47' });

    expect(screen.getByText(getVerse('2.48').meaningEn, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText(getVerse('2.48').meaningEn)).toBeNull();
  });

  test('returns to Home from the end of a mood playlist', async () => {
    await launchInReader({ verseId: '18.66', mood: 'afraid' });
    await pressButton('Next verse, End');
    await advanceTime(PAGE_ANIMATION_MS);

    await pressButton('Back to Home');

    expect(screen.getByText('How are you feeling?')).toBeOnTheScreen();
  });
});

describe('read marks', () => {
  test('marks only the visible verse after 3 seconds', async () => {
    const device = await launchInReader({ verseId: '2.47' });

    await advanceTime(3000);

    expect(listReadVerseIds(device)).toEqual(['2.47']);
  });

  test('does not mark a verse that is left before 3 seconds', async () => {
    const device = await launchInReader({ verseId: '2.47' });
    await advanceTime(2500);

    await pressButton(/^Next verse/);
    await advanceTime(2500);

    expect(listReadVerseIds(device)).toEqual([]);
  });

  test('does not count time in the background', async () => {
    const device = await launchInReader({ verseId: '2.47' });

    await changeAppState('background');
    await advanceTime(5000);

    expect(listReadVerseIds(device)).toEqual([]);
  });

  test('does not count time beneath another screen', async () => {
    const device = await launchInReader({ verseId: '2.47' });

    await pressButton('Save to My Paath');
    await pressButton('Add a note');
    await advanceTime(5000);

    expect(listReadVerseIds(device)).toEqual([]);
  });

  test('makes the day active when a verse is read again', async () => {
    const device = await launchInReader(
      { verseId: '1.1' },
      { storageEntries: createReadMarksEntry({ 1: 1 }) },
    );

    await advanceTime(3000);

    expect(readStoredData(device, 'streak').lastActiveDate).toBe('2027-01-11');
  });

  test('counts both days when listening across midnight on a locked phone', async () => {
    const device = await launchInReader({ verseId: '2.47' }, { now: '2027-01-11T23:59:52' });
    await startListening();
    await changeAppState('background');
    device.phone.lock();

    await advanceTime(2 * CLIP_DURATION_MS);

    expect(readStoredData(device, 'streak')).toMatchObject({ current: 2, lastActiveDate: '2027-01-12' });
  });
});

describe('with audio', () => {
  test('moves the audio with the page', async () => {
    const { phone } = await launchInReader({ verseId: '2.47' });
    await startListening();

    await pressButton(/^Next verse/);

    expect(phone.getSoundingClip().verseId).toBe('2.48');
  });

  test('shows the sounding verse on return from the lock screen', async () => {
    const { phone } = await launchInReader({ verseId: '2.47' });
    await startListening();
    await changeAppState('background');
    await advanceTime(3 * CLIP_DURATION_MS);

    await changeAppState('active');

    expect(phone.getSoundingClip().verseId).toBe('2.50');
    expect(screen.getByText(getVerse('2.50').meaningEn)).toBeOnTheScreen();
  });

  test('leaves the audio and the position alone when another verse is opened', async () => {
    const device = await launchInReader({ verseId: '2.47' });
    await startListening();

    await jumpToVerse('9.22');

    expect(device.phone.getSoundingClip().verseId).toBe('2.47');
    expect(readStoredData(device, 'position').verseId).toBe('2.47');
  });

  test('stays on a verse opened from a list, even when the audio passes through it', async () => {
    await launchInReader({ verseId: '2.47' });
    await startListening();
    await jumpToVerse('2.48');

    await advanceTime(2 * CLIP_DURATION_MS);

    expect(getReaderVerseId()).toBe('2.48');
  });

  test('follows the audio again after Listen', async () => {
    await launchInReader({ verseId: '2.47' });
    await startListening();
    await jumpToVerse('9.22');

    await startListening();
    await advanceTime(CLIP_DURATION_MS);

    expect(getReaderVerseId()).toBe('9.23');
  });

  test('shows the closing message when a mood playlist ends', async () => {
    await launchInReader({ verseId: '18.66', mood: 'afraid' });
    await startListening();

    await advanceTime(CLIP_DURATION_MS);

    expect(screen.getByText('Rest here a moment')).toBeOnTheScreen();
  });

  test('resumes paused at the stored offset after a restart', async () => {
    const device = await launchInReader({ verseId: '2.47' }, { clipDurationMs: 20_000 });
    await startListening();
    await advanceTime(7000);
    await pressButton('Pause');

    await renderApp(device);
    await pressButton(/Continue reading/);
    expect(device.phone.getSoundingClip()).toBeNull();
    await pressButton('Play');

    expect(device.phone.getSoundingClip().offsetMs).toBeGreaterThan(7000);
  });
});

describe('the verse sheet', () => {
  test('marks read and cached verses', async () => {
    await launchInReader({ verseId: '2.47' });
    await startListening();
    await advanceTime(3000);

    await pressButton(/Go to a verse/);

    expect(screen.getByRole('button', { name: 'Verse 2.47, Read, On this phone' })).toBeOnTheScreen();
  });

  test('downloads a whole chapter', async () => {
    const { phone } = await launchInReader({ verseId: '12.1' });
    await pressButton(/Go to a verse/);

    await pressButton(/Download chapter/);
    await advanceTime(5000);

    expect(phone.listFileNames()).toHaveLength(20);
    expect(screen.getByText('The whole chapter is on this phone')).toBeOnTheScreen();
  });

  test('stops a download on Cancel', async () => {
    const { phone } = await launchInReader({ verseId: '12.1' });
    phone.network.latencyMs = 2000;
    await pressButton(/Go to a verse/);
    await pressButton(/Download chapter/);

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(phone.listFileNames()).toEqual([]);
  });

  test('says that a download failed', async () => {
    const { phone } = await launchInReader({ verseId: '12.1' });
    phone.goOffline();
    await pressButton(/Go to a verse/);

    await pressButton(/Download chapter/);
    await advanceTime(1000);

    expect(screen.getByRole('alert')).toHaveTextContent(/The download stopped/);
  });
});
