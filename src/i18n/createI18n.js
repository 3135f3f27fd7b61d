import { createInstance } from 'i18next';
import { en } from './en/index.js';
import { hi } from './hi/index.js';

/** Returns an i18next instance whose language follows the settings store. */
export function createI18n(settings) {
  const i18n = createInstance();
  i18n.init({
    lng: settings.getState().language,
    resources: { en: { translation: en }, hi: { translation: hi } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text literally, so HTML escaping would corrupt it.
    interpolation: { escapeValue: false },
  });
  settings.subscribe(({ language }) => {
    if (language !== i18n.language) i18n.changeLanguage(language);
  });
  return i18n;
}
