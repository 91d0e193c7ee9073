import { listTexts, TRANSLATIONS } from '../../locales';

function listPresets(translations: object): [key: string, text: string][] {
  return listTexts(translations).filter(([key]) => key.includes('.presets.'));
}

const englishByKey = new Map(listPresets(TRANSLATIONS.en));
const englishByText = new Map(
  Object.values(TRANSLATIONS)
    .flatMap(listPresets)
    .map(([key, text]) => [text, englishByKey.get(key)]),
);

/** Returns the English of a note that was chosen from the presets in any language. Typed text is returned as it is. */
export function translatePresetNote(note: string): string {
  return englishByText.get(note) ?? note;
}
