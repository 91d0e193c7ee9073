import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, listTexts, TRANSLATIONS } from '@dutyline/core';
import { describe, expect, it } from 'vitest';
import { MESSAGES } from '../../server/src/locales';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

/** Returns the app's, the server's and the permission texts by key, without the officer's view, which is English only. */
function readTexts(language) {
  const native = JSON.parse(
    readFileSync(path.join(__dirname, `../../mobile/src/locales/${language}/native.json`), 'utf8'),
  );
  return new Map(listTexts({ ...TRANSLATIONS[language], officer: {}, native, server: MESSAGES[language] }));
}

const listPlaceholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
const englishTexts = readTexts('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = readTexts(language);

  it('has every English key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const sources = [key, key.replace(PLURAL_SUFFIX, '_other')].flatMap(
        (sourceKey) => englishTexts.get(sourceKey) ?? [],
      );
      return !sources.map(listPlaceholders).includes(listPlaceholders(text));
    });

    expect(mismatches).toEqual([]);
  });
});
