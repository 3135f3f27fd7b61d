import * as v from 'valibot';
import { voiceSchema } from './schemas.js';

export const TEXT_SCALE_RANGE = { min: 0.85, max: 1.5, step: 0.05 };
export const ANCHOR_KINDS = ['morningTea', 'bath', 'sleep', 'custom'];

export const DEFAULT_SETTINGS = {
  language: 'en',
  voice: 'female',
  textScale: 1,
  anchorKind: 'morningTea',
  anchor: '',
  reminderOn: false,
  reminderTime: '07:30',
};

const settingsSchema = v.object({
  language: v.picklist(['hi', 'en']),
  voice: voiceSchema,
  textScale: v.pipe(v.number(), v.minValue(TEXT_SCALE_RANGE.min), v.maxValue(TEXT_SCALE_RANGE.max)),
  // A preset is stored by kind so that it follows the language. `anchor` is the text of the custom kind.
  anchorKind: v.picklist(ANCHOR_KINDS),
  anchor: v.string(),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
});

export function createSettingsStore(persistence, deviceLanguage) {
  const store = persistence.createPersistedStore({
    name: 'settings',
    version: 1,
    schema: settingsSchema,
    defaultState: { ...DEFAULT_SETTINGS, language: deviceLanguage === 'hi' ? 'hi' : 'en' },
  });

  function updateSettings(changes) {
    store.setState(v.parse(settingsSchema, { ...store.getState(), ...changes }));
  }

  // A native slider reports single-precision values, such as 0.849999, that fall outside the range.
  function setTextScale(value) {
    const roundedValue = Math.round(value * 100) / 100;
    updateSettings({
      textScale: Math.min(TEXT_SCALE_RANGE.max, Math.max(TEXT_SCALE_RANGE.min, roundedValue)),
    });
  }

  return { ...store, updateSettings, setTextScale };
}
