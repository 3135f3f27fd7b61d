import { fireEvent, screen } from '@testing-library/react-native';
import { getReaderVerseId, launchInReader } from '../support/readerActions.js';
import { createDevice, pressButton, pressTab, readStoredData, renderApp } from '../support/renderApp.js';
import { createBookmarksEntry } from '../support/storageEntries.js';

const BOOKMARKS = [{ verseId: '18.66' }, { verseId: '6.5', note: 'For hard days' }, { verseId: '2.47' }];

async function launchInMyPaath(bookmarks = BOOKMARKS) {
  const device = createDevice({ storageEntries: () => createBookmarksEntry(bookmarks) });
  await renderApp(device);
  await pressTab('My Paath');
  return device;
}

async function typeNote(text) {
  await pressButton('Edit the note on verse 18.66');
  await fireEvent.changeText(screen.getByLabelText('Your note'), text);
}

const listShownVerseIds = () => screen.getAllByText(/^\d+\.\d+$/).map((tag) => tag.props.children);

test('says how to save a verse when empty', async () => {
  await launchInMyPaath([]);

  expect(screen.getByText('Save verses with the bookmark icon')).toBeOnTheScreen();
});

test('lists a newly saved verse first', async () => {
  await launchInReader(
    { verseId: '9.22' },
    { storageEntries: createBookmarksEntry([{ verseId: '2.47', createdAt: 0 }]) },
  );

  await pressButton('Save to My Paath');
  await pressButton('Back');
  await pressTab('My Paath');

  expect(listShownVerseIds()).toEqual(['9.22', '2.47']);
});

test('signals a save with a haptic', async () => {
  const { haptics } = await launchInReader({ verseId: '9.22' });

  await pressButton('Save to My Paath');

  expect(haptics.signalSave).toHaveBeenCalledTimes(1);
});

test('opens a saved verse', async () => {
  await launchInMyPaath();

  await pressButton(/For hard days/);

  expect(getReaderVerseId()).toBe('6.5');
});

test('removes a verse', async () => {
  await launchInMyPaath();

  await pressButton('Remove verse 6.5');

  expect(listShownVerseIds()).toEqual(['18.66', '2.47']);
});

test('restores the note, the date and the order on Undo', async () => {
  const device = await launchInMyPaath();
  const storedBefore = readStoredData(device, 'bookmarks');
  await pressButton('Remove verse 6.5');

  await pressButton('Undo');

  expect(readStoredData(device, 'bookmarks')).toEqual(storedBefore);
});

test('offers Undo for a bookmark removed in the reader', async () => {
  const device = await launchInReader(
    { verseId: '6.5' },
    { storageEntries: createBookmarksEntry(BOOKMARKS) },
  );
  await pressButton('Remove from My Paath');

  await pressButton('Undo');

  expect(readStoredData(device, 'bookmarks').bookmarks[1].note).toBe('For hard days');
});

test('keeps a note exactly as typed across a restart', async () => {
  const note = " “मा शुचः” 🙏\n<b>{{name}}</b> 'quoted' \\n ";
  const device = await launchInMyPaath();
  await typeNote(note);
  await pressButton('Save');

  await renderApp(device);
  await pressTab('My Paath');

  expect(screen.getByText(note, { normalizer: (text) => text })).toBeOnTheScreen();
});

test('counts an emoji as one character', async () => {
  await launchInMyPaath();

  await typeNote('🙏'.repeat(280));

  expect(screen.getByText('280 / 280')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('keeps an over-long note whole and does not let it be saved', async () => {
  await launchInMyPaath();

  await typeNote('a'.repeat(281));

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('a'.repeat(281));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps a draft when leaving is cancelled', async () => {
  await launchInMyPaath();
  await typeNote('A draft');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('A draft');
});

test('discards a draft after confirmation', async () => {
  await launchInMyPaath();
  await typeNote('A draft');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('3 saved verses')).toBeOnTheScreen();
  expect(screen.queryByText('A draft')).toBeNull();
});
