/**
 * Renders the whole app on a fake phone, with fake timers, under the Jest preset's platform:
 *
 *   const device = createDevice({ storageEntries, now: '2027-01-11T09:00' });
 *   await renderApp(device);
 *   await pressButton('Listen');
 *   await advanceTime(3000);
 *
 * Calling `renderApp(device)` again kills and relaunches the app; storage and files survive.
 */
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, TextInput } from 'react-native';
import { App } from '../../src/App.js';
import { TimePickerSheet } from '../../src/components/TimePickerSheet.js';
import { createMemoryStorage } from '../fakes/memoryStorage.js';
import { createFakePhone } from '../fakes/phone.js';
import { createFakeReminders } from '../fakes/reminders.js';

export const CLIP_DURATION_MS = 5000;
const SETTLE_MS = 50;
const appStateListeners = new Set();

afterEach(async () => {
  await cleanup();
  jest.useRealTimers();
});

function TimeField({ time, onChange }) {
  return <TextInput aria-label="Time" value={time} onChangeText={onChange} />;
}

function FakeTimePicker(pickerProps) {
  return <TimePickerSheet Input={TimeField} {...pickerProps} />;
}

/** `now` is a local date and time. It is also the clock for entries built by a `storageEntries` function. */
export function createDevice({
  storageEntries = {},
  now = '2027-01-11T09:00',
  deviceLanguage = 'en',
  clipDurationMs = CLIP_DURATION_MS,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  return {
    phone: createFakePhone({ platform: Platform.OS, clipDurationMs }),
    storage: createMemoryStorage(typeof storageEntries === 'function' ? storageEntries() : storageEntries),
    reminders: createFakeReminders(),
    haptics: { signalSave: jest.fn(), signalAnswer: jest.fn() },
    openSystemSettings: jest.fn(),
    TimePicker: FakeTimePicker,
    deviceLanguage,
  };
}

export async function advanceTime(durationMs) {
  // React commits when an `act` scope closes, so a long wait is divided for effects to run on time.
  const STEP_MS = 500;
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(STEP_MS, remainingMs)));
  }
}

function settleScreen() {
  return advanceTime(SETTLE_MS);
}

/** Mounts a new interface on the running `services`, as Android does when it recreates the activity. */
export async function mountInterface(services) {
  await cleanup();
  await render(<App services={services} />);
  await settleScreen();
}

/** Resolves to the services of this launch. */
export async function renderApp({ phone, ...deviceServices }) {
  await cleanup();
  const services = { ...deviceServices, ...phone.launchApp() };
  await mountInterface(services);
  return services;
}

export async function pressElement(element) {
  await fireEvent.press(element);
  await settleScreen();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

/** Runs `callback`, which stands for an event from the system, and lets the app respond. */
export async function runInApp(callback) {
  await act(callback);
  await settleScreen();
}

/** `appState` is 'active' or 'background'. */
export function changeAppState(appState) {
  return runInApp(() => appStateListeners.forEach((listener) => listener(appState)));
}

export function readStoredData({ storage }, key) {
  return JSON.parse(storage.entries.get(`nityaGita.${key}`)).data;
}
