import { screen } from '@testing-library/react-native';
import { parseVerseId } from '../../src/data/verseIds.js';
import { advanceTime, createDevice, pressButton, pressTab, renderApp } from './renderApp.js';
import { createPositionEntry } from './storageEntries.js';

/** Opens `verseId` from Home as a user would: its chapter row, then the verse sheet. */
export async function openVerseFromHome(verseId) {
  await pressButton(new RegExp(`^Chapter ${parseVerseId(verseId).chapter},`));
  await jumpToVerse(verseId);
}

export async function jumpToVerse(verseId) {
  await pressButton(/Go to a verse/);
  await pressTab(`Chapter ${parseVerseId(verseId).chapter}`);
  await pressButton(new RegExp(`^Verse ${verseId.replace('.', '\\.')}(,|$)`));
}

/** Returns the verse id in the reader's header, in English. */
export function getReaderVerseId() {
  const { accessibilityLabel, 'aria-label': label = accessibilityLabel } = screen.getByRole('button', {
    name: /Go to a verse/,
  }).props;
  return label.match(/\d+/g).join('.');
}

/** Launches the app with `position` stored, and opens the reader there. Returns the device. */
export async function launchInReader(position, deviceOptions) {
  const device = createDevice({
    ...deviceOptions,
    storageEntries: { ...createPositionEntry(position), ...deviceOptions?.storageEntries },
  });
  await renderApp(device);
  await pressButton(/Continue reading/);
  return device;
}

/** Presses Listen and waits for the clip to download and start. */
export async function startListening() {
  await pressButton('Listen');
  await advanceTime(500);
}
