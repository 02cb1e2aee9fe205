import './pluralRules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { addFormats, LANGUAGES, sharedStrings } from '#domain/localization/index.js';
import en from './en';
import es from './es';

export const strings = { en: { ...sharedStrings.en, ...en }, es: { ...sharedStrings.es, ...es } };

const phoneLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

export const i18n = createInstance();

i18n.init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: strings.en }, es: { translation: strings.es } },
  initAsync: false,
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});
addFormats(i18n);

/** @param choice a language, or "system" for the phone's */
export function setLanguage(choice) {
  const language = LANGUAGES.includes(choice) ? choice : phoneLanguage();
  if (language !== i18n.language) i18n.changeLanguage(language);
  globalThis.document?.documentElement.setAttribute('lang', language);
}
