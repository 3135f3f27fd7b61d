import { screen } from '@testing-library/react-native';
import { createDevice, pressButton, pressTab, renderApp } from '../support/renderApp.js';

async function crashDailyPath() {
  const device = createDevice();
  device.TimePicker = () => {
    throw new Error('The time picker failed to render.');
  };
  await renderApp(device);
  await pressTab('Daily Path');
  await pressButton(/^Reminder time/);
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('keeps the other tabs working after a screen throws', async () => {
  await crashDailyPath();
  expect(screen.getByText('This page did not open')).toBeOnTheScreen();

  await pressTab('Home');

  expect(screen.getByText('Start at 1.1')).toBeOnTheScreen();
});

test('renders the screen again on retry', async () => {
  await crashDailyPath();

  await pressButton('Try again');

  expect(screen.getByText('Current streak')).toBeOnTheScreen();
});
