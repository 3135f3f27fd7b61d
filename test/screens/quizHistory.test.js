import { screen } from '@testing-library/react-native';
import { createQuizHistoryEntries } from '../../bench/quizHistory.js';
import { playQuestions, startQuiz } from '../support/quizActions.js';
import { createDevice, pressButton, pressTab, renderApp } from '../support/renderApp.js';

function createDeviceWithHistory(attemptCount) {
  const device = createDevice({ storageEntries: () => createQuizHistoryEntries(attemptCount) });
  const pageKeys = [...device.storage.entries.keys()].filter((key) => key.includes('.page.'));
  return { device, pageKeys };
}

async function openHistory() {
  await pressTab('Settings');
  await pressButton(/^Scores and history/);
}

test('the empty history leads to the Quiz tab', async () => {
  await renderApp(createDevice());
  await openHistory();

  await pressButton('Go to the quiz');

  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test('a finished quiz is listed, and opens its results', async () => {
  await renderApp(createDevice());
  await startQuiz('Begin');
  await playQuestions([true, true, false, false, true]);
  await pressButton('Done');
  await openHistory();

  await pressButton(/^Daily quiz.*Today.*3 of 5/);

  expect(screen.getAllByRole('button', { name: /^Read verse/ })).toHaveLength(5);
});

test('older pages are read one at a time, newest first', async () => {
  const { device, pageKeys } = createDeviceWithHistory(100);
  const getItem = jest.spyOn(device.storage, 'getItem');
  await renderApp(device);
  await openHistory();

  await pressButton('Show older results');

  const readKeys = getItem.mock.calls.map(([key]) => key).filter((key) => pageKeys.includes(key));
  expect(readKeys).toEqual([pageKeys[3], pageKeys[2]]);
});

test('a page that cannot be read can be retried', async () => {
  const { device, pageKeys } = createDeviceWithHistory(25);
  device.storage.failingReadKeys.add(pageKeys[0]);
  await renderApp(device);
  await openHistory();
  expect(screen.getByText('Some older results could not be opened.')).toBeOnTheScreen();
  device.storage.failingReadKeys.clear();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Practice.*Yesterday/ })).toBeOnTheScreen();
});

test('cancelling the reset keeps the history', async () => {
  await renderApp(createDeviceWithHistory(3).device);
  await pressTab('Settings');

  await pressButton(/^Reset quiz history/);
  await pressButton('Cancel');

  expect(screen.getByText(/^3 quizzes/)).toBeOnTheScreen();
});

test('a reset that fails says so and keeps the history', async () => {
  const { device } = createDeviceWithHistory(30);
  jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('The database is locked.'));
  await renderApp(device);
  await pressTab('Settings');

  await pressButton(/^Reset quiz history/);
  await pressButton('Reset');

  expect(screen.getByText(/could not be reset/)).toBeOnTheScreen();
  expect(screen.getByText(/^30 quizzes/)).toBeOnTheScreen();
});
