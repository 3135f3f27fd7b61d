import { fireEvent, screen } from '@testing-library/react-native';
import { getReaderVerseId } from '../support/readerActions.js';
import {
  changeAppState,
  createDevice,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
  runInApp,
} from '../support/renderApp.js';
import { createPositionEntry } from '../support/storageEntries.js';

const pressSwitch = () => pressElement(screen.getByRole('switch'));
const pressRadio = (name) => pressElement(screen.getByRole('radio', { name }));

async function launchWithReminderRequested(userAnswer = 'granted') {
  const device = createDevice();
  device.reminders.userAnswer = userAnswer;
  await renderApp(device);
  await pressTab('Daily Path');
  await pressSwitch();
  return device;
}

async function typeAnchor(text) {
  await pressRadio('My own words');
  await fireEvent.changeText(screen.getByLabelText('When will you read?'), text);
}

async function changePermissionInSystemSettings({ reminders }, permission) {
  await changeAppState('background');
  reminders.permission = permission;
  await changeAppState('active');
}

test('schedules the reminder with the anchor', async () => {
  const { reminders } = await launchWithReminderRequested();

  expect(reminders.scheduledReminder).toEqual({
    time: '07:30',
    text: 'After morning tea – today’s verse awaits',
  });
});

test('cancels the reminder when the switch is turned off', async () => {
  const { reminders } = await launchWithReminderRequested();

  await pressSwitch();

  expect(reminders.scheduledReminder).toBeNull();
});

test('replaces the reminder when the time changes', async () => {
  const { reminders } = await launchWithReminderRequested();
  await pressButton(/^Reminder time/);

  await fireEvent.changeText(screen.getByLabelText('Time'), '21:15');
  await pressButton('Save');

  expect(reminders.scheduledReminder.time).toBe('21:15');
});

test('replaces the reminder when the anchor changes', async () => {
  const { reminders } = await launchWithReminderRequested();

  await pressRadio('Before sleep');

  expect(reminders.scheduledReminder.text).toMatch(/^Before sleep/);
});

test('replaces the reminder when the language changes', async () => {
  const { reminders } = await launchWithReminderRequested();
  await pressTab('Home');

  await pressRadio('हिन्दी');

  expect(reminders.scheduledReminder.text).toMatch(/^सुबह की चाय के बाद/);
});

test.each(['<b>{{name}}</b> & "tea"', '$t(common.back) $&', 'सैर के बाद 🌅'])(
  'uses the anchor %s exactly as typed',
  async (anchor) => {
    const { reminders } = await launchWithReminderRequested();

    await typeAnchor(anchor);
    await pressButton('Save');

    expect(reminders.scheduledReminder.text).toBe(`${anchor} – today’s verse awaits`);
    expect(screen.getByText(reminders.scheduledReminder.text)).toBeOnTheScreen();
  },
);

test.each([
  ['of 41 characters', 'a'.repeat(41)],
  ['of only spaces', '   '],
])('cannot save an anchor %s', async (description, anchor) => {
  await launchWithReminderRequested();

  await typeAnchor(anchor);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('leaves the switch off when permission is denied', async () => {
  const { reminders } = await launchWithReminderRequested('denied');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(reminders.scheduledReminder).toBeNull();
});

test('links to the system settings when permission is denied', async () => {
  const { openSystemSettings } = await launchWithReminderRequested('denied');

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('turns the reminder on when permission is granted in the system settings', async () => {
  const device = await launchWithReminderRequested('denied');

  await changePermissionInSystemSettings(device, 'granted');

  expect(screen.getByRole('switch')).toBeChecked();
  expect(device.reminders.scheduledReminder).not.toBeNull();
});

test('turns the reminder off when permission is revoked in the system settings', async () => {
  const device = await launchWithReminderRequested();

  await changePermissionInSystemSettings(device, 'denied');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
});

test('reports a reminder that could not be scheduled', async () => {
  const { reminders } = await launchWithReminderRequested();
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('The alarm service is unavailable.'));

  await pressRadio('Before sleep');

  expect(screen.getByRole('alert')).toHaveTextContent('The reminder could not be changed.');
});

test('opens the reader when the notification is tapped', async () => {
  const device = createDevice({ storageEntries: createPositionEntry({ verseId: '4.7' }) });
  await renderApp(device);

  await runInApp(device.reminders.tapNotification);

  expect(getReaderVerseId()).toBe('4.7');
});

test('opens the reader when the notification launches the app', async () => {
  const device = createDevice({ storageEntries: createPositionEntry({ verseId: '4.7' }) });
  device.reminders.wasLaunchedByTap = true;

  await renderApp(device);

  expect(getReaderVerseId()).toBe('4.7');
});
