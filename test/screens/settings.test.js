import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDevice,
  pressButton,
  pressElement,
  pressTab,
  readStoredData,
  renderApp,
} from '../support/renderApp.js';
import { createSettingsEntry } from '../support/storageEntries.js';

async function launchInSettings(settings) {
  const device = createDevice({ storageEntries: createSettingsEntry(settings) });
  await renderApp(device);
  await pressTab('Settings');
  return device;
}

async function launchWithOneClip() {
  const device = createDevice();
  await renderApp(device);
  await pressButton('Listen from verse 1.1');
  await advanceTime(1000);
  await pressTab('Settings');
  return device;
}

const increaseTextSize = () =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

test('stores the voice', async () => {
  const device = await launchInSettings();

  await pressElement(screen.getByRole('radio', { name: 'Male' }));

  expect(readStoredData(device, 'settings').voice).toBe('male');
});

test('scales the sample with the text size', async () => {
  await launchInSettings({ textScale: 1.45 });

  await increaseTextSize();

  expect(screen.getByText('योगः कर्मसु कौशलम्')).toHaveStyle({ fontSize: 39 });
});

test('does not raise the text size above 150%', async () => {
  await launchInSettings({ textScale: 1.5 });

  await increaseTextSize();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '150%' });
});

test('keeps the audio when clearing is cancelled', async () => {
  await launchWithOneClip();

  await pressButton('Clear audio');
  await pressButton('Cancel');

  expect(screen.getByText('1 verse plays offline')).toBeOnTheScreen();
});

test('says that the meanings are model-written', async () => {
  await launchInSettings();

  await pressButton(/About Nitya Gita/);

  expect(screen.getByText(/written by an AI model and have not been reviewed/)).toBeOnTheScreen();
});
