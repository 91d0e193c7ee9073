import { createI18n, getOrCreate, type Language } from '@dutyline/core';
import type { ParseKeys, TFunction } from 'i18next';

const i18n = createI18n(['en']);

/** Returns the app's own texts, for reports and messages that must match its screens. */
export function getAppTranslator(language: Language): TFunction {
  const translate = i18n.getFixedT(language);
  // An archive looks up a million texts, and i18next takes about 10 µs for each.
  const textByKey = new Map<string, string>();
  const translateWithCache = (key: ParseKeys, options?: Record<string, unknown>): string =>
    options ? translate(key, options) : getOrCreate(textByKey, key, () => translate(key));
  return translateWithCache as TFunction;
}
