import { createStore } from 'zustand/vanilla';

const REMINDER_SETTINGS = ['reminderOn', 'reminderTime', 'anchorKind', 'anchor', 'language'];

/** Keeps the one scheduled notification in step with the settings and with the system's permission. */
export function createReminderStore({ reminders, settings, getReminderText }) {
  // `problem` is null, permissionDenied or scheduleFailed.
  const store = createStore(() => ({ problem: null }));
  let pendingTasks = Promise.resolve();

  // Tasks run in order, so a slow `schedule` cannot outlive a later `cancel`.
  function enqueueTask(task) {
    pendingTasks = pendingTasks.then(task).catch(() => store.setState({ problem: 'scheduleFailed' }));
    return pendingTasks;
  }

  function applyPermission(isGranted) {
    store.setState({ problem: isGranted ? null : 'permissionDenied' });
    if (settings.getState().reminderOn !== isGranted) settings.updateSettings({ reminderOn: isGranted });
  }

  async function applySettings() {
    // A denied request stays pending, and takes effect once the permission is granted.
    const isRequested = () =>
      settings.getState().reminderOn || store.getState().problem === 'permissionDenied';
    if (isRequested()) {
      const isGranted = await reminders.hasPermission();
      if (isRequested()) applyPermission(isGranted);
    }

    const currentSettings = settings.getState();
    if (currentSettings.reminderOn) {
      await reminders.schedule(currentSettings.reminderTime, getReminderText(currentSettings));
    } else {
      await reminders.cancel();
    }
    if (store.getState().problem === 'scheduleFailed') store.setState({ problem: null });
  }

  function synchronize() {
    return enqueueTask(applySettings);
  }

  function startSynchronizing() {
    settings.subscribe((state, previousState) => {
      if (REMINDER_SETTINGS.some((name) => state[name] !== previousState[name])) synchronize();
    });
    return synchronize();
  }

  function enableReminder() {
    return enqueueTask(async () => applyPermission(await reminders.requestPermission()));
  }

  function disableReminder() {
    settings.updateSettings({ reminderOn: false });
  }

  return { ...store, startSynchronizing, synchronize, enableReminder, disableReminder };
}
