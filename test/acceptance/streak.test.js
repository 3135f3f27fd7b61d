import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDevice,
  pressButton,
  pressTab,
  readStoredData,
  renderApp,
} from '../support/renderApp.js';
import { createStreakEntry } from '../support/storageEntries.js';

async function readVerseOn(device, dateTime) {
  jest.setSystemTime(new Date(dateTime));
  await renderApp(device);
  await pressButton(/Continue reading/);
  await advanceTime(3000);
  await pressButton('Back');
  await pressTab('Daily Path');
}

test('acceptance 8: one missed day keeps the streak at 5, and two restart it at 1', async () => {
  const device = createDevice({
    now: '2027-01-11T09:00',
    storageEntries: () => createStreakEntry([-5, -4, -3, -2, -1]),
  });

  await readVerseOn(device, '2027-01-12T09:00');

  expect(screen.getByText('5 days')).toBeOnTheScreen();
  expect(screen.getByText('You rested on Monday. Your streak is safe.')).toBeOnTheScreen();
  expect(readStoredData(device, 'streak').graceUsedDate).toBe('2027-01-11');

  await readVerseOn(device, '2027-01-15T09:00');

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});
