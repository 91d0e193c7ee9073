import type {} from 'i18next';
import type { Language } from '../schemas';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pa } from './pa';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pa: 'ਪੰਜਾਬੀ',
  ru: 'Русский',
};

export const TRANSLATIONS: Record<Language, object> = { en, es, fr, pa, ru };

/** Lists every text of `translations` with its dotted key. */
export function listTexts(translations: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(translations).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : listTexts(value, `${keyPrefix}${name}.`),
  );
}
