import { openSettings } from 'expo-linking';
import { createAudioFiles } from './audioFiles.js';
import { createPortableServices } from './createPortableServices.js';
import { reminders } from './reminders.js';
import { TimePicker } from './TimePicker.js';

export function createNativeServices({ audioBaseUrl }) {
  return {
    ...createPortableServices(),
    audioFiles: createAudioFiles({ baseUrl: audioBaseUrl }),
    reminders,
    TimePicker,
    openSystemSettings: openSettings,
  };
}
