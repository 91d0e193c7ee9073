// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function createI18n(): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
