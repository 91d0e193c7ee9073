import { createI18n, type Language } from '@dutyline/core';
import type { TFunction } from 'i18next';

const i18n = createI18n(['en']);

/** Returns the app's own texts, for reports and messages that must match its screens. */
export function getAppTranslator(language: Language): TFunction {
  const translate = i18n.getFixedT(language);
  // An archive looks up a million texts, and i18next takes about 10 µs for each.
  const textByKey = new Map<string, string>();
  return new Proxy(translate, {
    apply(target, thisValue, [key, options]: [string, object | undefined]): string {
      const text = (options ? undefined : textByKey.get(key)) ?? Reflect.apply(target, thisValue, [key, options]);
      if (!options) textByKey.set(key, text);
      return text;
    },
  });
}
