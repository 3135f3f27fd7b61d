import { createPortableServices } from '../../src/services/createPortableServices.js';
import { createBrowserAudioFiles } from './audioFiles.js';
import { browserReminders } from './reminders.js';
import { BrowserTimePicker } from './TimePicker.js';

/** The real services, with a stand-in for each one that a browser lacks. */
export function createBrowserServices({ audioBaseUrl }) {
  return {
    ...createPortableServices(),
    audioFiles: createBrowserAudioFiles({ baseUrl: audioBaseUrl }),
    reminders: browserReminders,
    TimePicker: BrowserTimePicker,
    openSystemSettings: () => window.alert('On a phone, this opens the system’s settings for the app.'),
  };
}
