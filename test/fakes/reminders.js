/** Records calls. `permission` is granted, denied or undetermined; a request settles it to `userAnswer`. */
export function createFakeReminders() {
  const tapListeners = new Set();
  const reminders = {
    permission: 'undetermined',
    userAnswer: 'granted',
    wasLaunchedByTap: false,
    scheduledReminder: null,
    calls: [],

    hasPermission: async () => reminders.permission === 'granted',

    async requestPermission() {
      if (reminders.permission === 'undetermined') reminders.permission = reminders.userAnswer;
      return reminders.hasPermission();
    },

    async schedule(time, text) {
      reminders.calls.push({ name: 'schedule', time, text });
      if (reminders.permission === 'granted') reminders.scheduledReminder = { time, text };
    },

    async cancel() {
      reminders.calls.push({ name: 'cancel' });
      reminders.scheduledReminder = null;
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (reminders.wasLaunchedByTap) listener();
      return () => tapListeners.delete(listener);
    },

    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };
  return reminders;
}
