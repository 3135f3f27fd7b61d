import * as Notifications from 'expo-notifications';
import { reminders } from '../../src/services/reminders.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const listScheduledRequests = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('schedules a daily trigger at the given time', async () => {
  await reminders.schedule('21:05', 'Before sleep');

  expect(listScheduledRequests()).toMatchObject([
    { content: { body: 'Before sleep' }, trigger: { type: 'daily', hour: 21, minute: 5 } },
  ]);
});

test('schedules and cancels under one identifier', async () => {
  await reminders.schedule('07:30', 'First');
  await reminders.schedule('08:30', 'Second');
  await reminders.cancel();

  const [[cancelledId]] = Notifications.cancelScheduledNotificationAsync.mock.calls;
  expect(listScheduledRequests().map(({ identifier }) => identifier)).toEqual([cancelledId, cancelledId]);
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await reminders.schedule('07:30', 'After a bath');

  expect(listScheduledRequests()).toEqual([]);
});

test('creates the channel before it asks for permission', async () => {
  await reminders.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('delivers the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'daily-reminder' } },
  });
  const listener = jest.fn();

  reminders.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
