import type { Language } from '@dutyline/core';
import { en } from './en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pa: 'ਪੰਜਾਬੀ',
  ru: 'Русский',
};

export const TRANSLATIONS: Record<Language, object> = { en, es: en, fr: en, pa: en, ru: en };
