import { screen } from '@testing-library/react-native';
import { getVerse } from '../../src/data/verses.js';
import { getReaderVerseId, openVerseFromHome } from '../support/readerActions.js';
import { createDevice, pressButton, pressElement, renderApp } from '../support/renderApp.js';

test('acceptance 1: a fresh install shows verse 1.1 offline', async () => {
  const device = createDevice();
  device.phone.goOffline();
  await renderApp(device);

  await pressButton(/^Chapter 1,/);

  expect(screen.getByText('धर्मक्षेत्रे कुरुक्षेत्रे')).toBeOnTheScreen();
  expect(screen.getByText(/^dharmakṣetre kurukṣetre/)).toBeOnTheScreen();
  expect(screen.getByText(getVerse('1.1').meaningEn)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('acceptance 2: the HI toggle switches the meaning and glosses of 2.47 to Hindi', async () => {
  const { meaningEn, meaningHi, words } = getVerse('2.47');
  await renderApp(createDevice());
  await openVerseFromHome('2.47');

  await pressElement(screen.getByRole('radio', { name: 'हिन्दी' }));

  expect(screen.getByText(meaningHi)).toBeOnTheScreen();
  expect(screen.getByText(words[0].gloss_hi)).toBeOnTheScreen();
  expect(screen.queryByText(meaningEn)).toBeNull();
});

test('acceptance 3: Continue reading reopens 4.7 after a restart', async () => {
  const device = createDevice();
  await renderApp(device);
  await openVerseFromHome('4.6');
  await pressButton(/^Next verse/);

  await renderApp(device);
  await pressButton(/Continue reading.*Chapter 4 · Verse 7/);

  expect(getReaderVerseId()).toBe('4.7');
  expect(screen.getByText(getVerse('4.7').meaningEn)).toBeOnTheScreen();
});
