import { screen } from '@testing-library/react-native';
import { getReaderVerseId } from '../support/readerActions.js';
import { advanceTime, changeAppState, createDevice, pressButton, renderApp } from '../support/renderApp.js';
import { createPositionEntry, createReadMarksEntry, createStreakEntry } from '../support/storageEntries.js';

test('offers 1.1 on first launch', async () => {
  await renderApp(createDevice());

  expect(screen.getByText('Start at 1.1')).toBeOnTheScreen();
});

test.each([
  ['hi', 'आगे पढ़ें'],
  ['ta', 'Continue reading'],
])('on a phone whose language is %s shows "%s"', async (deviceLanguage, expectedText) => {
  await renderApp(createDevice({ deviceLanguage }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('marks a finished chapter', async () => {
  await renderApp(createDevice({ storageEntries: createReadMarksEntry({ 1: 47 }) }));

  expect(screen.getByRole('button', { name: /^Chapter 1,.*Finished$/ })).toBeOnTheScreen();
});

test('shows the progress of a part-read chapter', async () => {
  await renderApp(createDevice({ storageEntries: createReadMarksEntry({ 2: 71 }) }));

  expect(screen.getByText('71 / 72')).toBeOnTheScreen();
});

test('opens a part-read chapter at its first unread verse', async () => {
  await renderApp(createDevice({ storageEntries: createReadMarksEntry({ 2: 10 }) }));

  await pressButton(/^Chapter 2,/);

  expect(getReaderVerseId()).toBe('2.11');
});

test('plays from the stored offset', async () => {
  const device = createDevice({
    storageEntries: createPositionEntry({ verseId: '4.7', offsetMs: 2000, voice: 'female' }),
  });
  await renderApp(device);

  await pressButton('Listen from verse 4.7');
  await advanceTime(500);

  expect(device.phone.soundedClips).toMatchObject([{ verseId: '4.7', offsetMs: 2000 }]);
});

test('resumes into a mood playlist', async () => {
  await renderApp(createDevice({ storageEntries: createPositionEntry({ verseId: '1.29', mood: 'afraid' }) }));

  await pressButton(/Continue reading/);

  expect(screen.getByRole('button', { name: 'Next verse, 11.49' })).toBeOnTheScreen();
});

test('resumes in chapter order when the stored verse is not in its mood list', async () => {
  await renderApp(createDevice({ storageEntries: createPositionEntry({ verseId: '1.5', mood: 'afraid' }) }));

  await pressButton(/Continue reading/);

  expect(screen.getByRole('button', { name: 'Next verse, 1.6' })).toBeOnTheScreen();
});

test('updates the streak card at midnight', async () => {
  await renderApp(createDevice({ now: '2027-01-11T23:59:58', storageEntries: () => createStreakEntry([0]) }));

  await advanceTime(3000);

  expect(screen.getByText('Read a verse today')).toBeOnTheScreen();
});

test('updates the streak card on return from the background', async () => {
  await renderApp(createDevice({ storageEntries: () => createStreakEntry([-1, 0]) }));
  await changeAppState('background');
  jest.setSystemTime(new Date('2027-01-14T09:00'));

  await changeAppState('active');

  expect(screen.getByText('0 days')).toBeOnTheScreen();
});
