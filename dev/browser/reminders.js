// A browser cannot schedule a notification, so the reminder is recorded in localStorage and never fires.
const SCHEDULED_REMINDER_KEY = 'dev.scheduledReminder';
// Set this key to "denied" to see the app without the notification permission.
const PERMISSION_KEY = 'dev.notificationPermission';

async function hasPermission() {
  return localStorage.getItem(PERMISSION_KEY) !== 'denied';
}

export const browserReminders = {
  hasPermission,
  requestPermission: hasPermission,
  schedule: async (time, text) =>
    localStorage.setItem(SCHEDULED_REMINDER_KEY, JSON.stringify({ time, text })),
  cancel: async () => localStorage.removeItem(SCHEDULED_REMINDER_KEY),
  subscribeToTaps: () => () => {},
};
