import presetNotes from './presetNotes.json';

/** The notes that a driver can choose instead of typing, by language, screen and name. */
export const PRESET_NOTES = presetNotes;
export type PresetNotes = typeof presetNotes.en;

function listPresets(sections: PresetNotes): [key: string, text: string][] {
  return Object.entries(sections).flatMap(([section, presets]) =>
    Object.entries(presets).map(([name, text]): [string, string] => [`${section}.${name}`, text]),
  );
}

const englishByKey = new Map(listPresets(presetNotes.en));
const englishByText = new Map(
  Object.values(presetNotes)
    .flatMap(listPresets)
    .map(([key, text]) => [text, englishByKey.get(key)]),
);

/** Returns the English of a note that was chosen from the presets in any language. Typed text is returned as it is. */
export function translatePresetNote(note: string): string {
  return englishByText.get(note) ?? note;
}
