import { createInstance } from 'i18next';
import { en } from './en/index.js';
import { hi } from './hi/index.js';

// Every instance holds both languages: a quiz question keeps its own language through the `lng` option.
const RESOURCES = { en: { translation: en }, hi: { translation: hi } };

function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text literally, so HTML escaping would corrupt it.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

const INSTANCES = { en: createI18n('en'), hi: createI18n('hi') };

/** Returns the i18next instance of `language`. An instance never changes language; see `LanguageScope`. */
export function getI18n(language) {
  return INSTANCES[language];
}
