import { useContext, useDeferredValue } from 'react';
import { I18nContext, I18nextProvider } from 'react-i18next';
import { getI18n } from '../i18n/getI18n.js';
import { useSetting } from './appModel.js';

/**
 * Provides the language setting to `children`. Content that is not visible takes a new language in a
 * background render, so that it does not delay the visible content.
 */
export function LanguageScope({ isVisible, children }) {
  const language = useSetting('language');
  const deferredLanguage = useDeferredValue(language);
  return (
    <I18nextProvider i18n={getI18n(isVisible ? language : deferredLanguage)}>{children}</I18nextProvider>
  );
}

export function useLanguage() {
  return useContext(I18nContext).i18n.language;
}
