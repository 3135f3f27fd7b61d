import { screen } from '@testing-library/react-native';
import { selectStoredBytes } from '../../src/engine/audioCache/selectors.js';
import { createAppModel } from '../../src/stores/createAppModel.js';
import storedValues from '../fixtures/storageVersion1/app.json';
import { launchInReader } from '../support/readerActions.js';
import { createDevice, pressButton, readStoredData, renderApp } from '../support/renderApp.js';
import { createPositionEntry } from '../support/storageEntries.js';

const BOOKMARKS_KEY = 'nityaGita.bookmarks';

async function loadVersion1Model() {
  const storageEntries = Object.fromEntries(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const { phone, ...services } = createDevice({ storageEntries });
  services.reminders.permission = 'granted';
  phone.disk.directories.add('audio');
  phone.disk.files.set(phone.getFileKey({ verseId: '1.1', voice: 'male' }), new Uint8Array(60_000));
  const model = createAppModel({ ...services, ...phone.launchApp() });
  await Promise.all([model.load(), jest.advanceTimersByTimeAsync(100)]);
  return model;
}

test.each(['settings', 'position', 'readMarks', 'bookmarks', 'streak'])(
  'loads version 1 of %s whole',
  async (name) => {
    const model = await loadVersion1Model();

    expect(model[name].getState()).toEqual(storedValues[`nityaGita.${name}`].data);
  },
);

test('loads version 1 of the audio rows', async () => {
  const { audioCache } = await loadVersion1Model();

  expect(selectStoredBytes(audioCache.state.getState())).toBe(60_000);
});

test('reports a corrupt store and keeps the others working', async () => {
  await renderApp(
    createDevice({ storageEntries: { [BOOKMARKS_KEY]: '{', ...createPositionEntry({ verseId: '4.7' }) } }),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/Your saved verses could not be read/);
  expect(screen.getByText('Chapter 4 · Verse 7')).toBeOnTheScreen();
});

test('shows a failed save and completes it on retry', async () => {
  const device = await launchInReader({ verseId: '4.7' });
  device.storage.failingWriteKeys.add(BOOKMARKS_KEY);
  await pressButton('Save to My Paath');
  expect(screen.getByText(/Your saved verses could not be saved/)).toBeOnTheScreen();
  device.storage.failingWriteKeys.clear();

  await pressButton('Try again');

  expect(readStoredData(device, 'bookmarks').bookmarks).toMatchObject([{ verseId: '4.7' }]);
});
