// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@dutyline/core';
import { createInstance, type i18n as I18n } from 'i18next';
import type { AppAdapters } from '../adapters/types';
import { TRANSLATIONS } from '../locales';
import type { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGE_SETTING = 'language';

function findLanguage(code: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === code);
}

export function getLanguage(i18n: I18n): Language {
  return findLanguage(i18n.language) ?? 'en';
}

/** Starts in the stored language, or else in the first supported one of the phone's. */
export async function createI18n({ settings, system }: AppAdapters): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng:
      [await settings.getItem(LANGUAGE_SETTING), ...system.listLanguageCodes()].map(findLanguage).find(Boolean) ?? 'en',
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: TRANSLATIONS[language] }])),
    interpolation: { escapeValue: false },
  });
  return i18n;
}
