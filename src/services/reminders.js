import * as Notifications from 'expo-notifications';
import { parseTimeOfDay } from '../engine/timeOfDay.js';

// Scheduling under one fixed identifier replaces the earlier notification.
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

// Without a handler, a reminder that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder · रोज़ का रिमाइंडर',
    // eslint-disable-next-line import/namespace -- The rule misses this export, which comes through `export *`.
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function requestPermission() {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Schedules the daily notification at `time` ("HH:mm"). Does nothing without permission. */
async function schedule(time, text) {
  if (!(await hasPermission())) return;
  const date = parseTimeOfDay(time);
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { body: text, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: date.getHours(),
      minute: date.getMinutes(),
      channelId: CHANNEL_ID,
    },
  });
}

function cancel() {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}

/** Calls `listener` for each tap on the reminder, including the tap that launched the app. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    if (response?.notification.request.identifier !== REMINDER_ID) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const reminders = { hasPermission, requestPermission, schedule, cancel, subscribeToTaps };
