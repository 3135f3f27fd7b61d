import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchInReader, startListening } from '../support/readerActions.js';
import { advanceTime, pressButton } from '../support/renderApp.js';

async function launchInPlayer() {
  const device = await launchInReader({ verseId: '2.47' }, { clipDurationMs: 30_000 });
  await startListening();
  await pressButton(/^Open the player/);
  return device;
}

test('seeks forward ten seconds', async () => {
  await launchInPlayer();

  await pressButton('Forward 10 seconds');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:10 of 0:30' });
});

test('lets a screen reader adjust the scrubber', async () => {
  const { phone } = await launchInPlayer();

  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(100);

  expect(Math.floor(phone.getSoundingClip().offsetMs / 1000)).toBe(5);
});

test('skips to the previous verse', async () => {
  const { phone } = await launchInPlayer();

  await pressButton('Previous verse');
  await advanceTime(500);

  expect(phone.getSoundingClip().verseId).toBe('2.46');
});

test('says that a new voice applies from the next verse', async () => {
  await launchInPlayer();

  await pressButton('Female voice. Switch voice');

  expect(screen.getByText('From next verse')).toBeOnTheScreen();
});

test('plays a verse chosen from the queue', async () => {
  const { phone } = await launchInPlayer();
  await pressButton('Queue');

  await pressButton(/^Verse 2\.50,/);
  await advanceTime(500);

  expect(phone.getSoundingClip().verseId).toBe('2.50');
});

test('shows the verse and the chapter on the lock screen', async () => {
  const { phone } = await launchInPlayer();

  expect(phone.getLockScreenMetadata()).toMatchObject({
    title: 'Chapter 2 · Verse 47',
    artist: 'The Way of Knowledge',
  });
});

test('announces a full disk once', async () => {
  const { phone } = await launchInReader({ verseId: '2.47' });
  phone.disk.capacityBytes = 0;
  AccessibilityInfo.announceForAccessibility.mockClear();

  await startListening();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/out of space/)],
  ]);
});
