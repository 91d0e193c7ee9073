import { createInstance, type i18n as I18n } from 'i18next';
import { LANGUAGES, type Language } from '../schemas';
import { TRANSLATIONS } from './translations';

function findLanguage(code: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === code);
}

export function getLanguage(i18n: I18n): Language {
  return findLanguage(i18n.language) ?? 'en';
}

/** Starts in the first supported language of `languageCodes`, or else in English. */
export function createI18n(languageCodes: (string | null)[]): I18n {
  const i18n = createInstance();
  // With bundled resources, initialization is synchronous.
  void i18n.init({
    lng: languageCodes.map(findLanguage).find(Boolean) ?? 'en',
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: TRANSLATIONS[language] }])),
    interpolation: { escapeValue: false },
  });
  return i18n;
}
