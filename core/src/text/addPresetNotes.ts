import type { Language } from '../schemas';
import { PRESET_NOTES, type PresetNotes } from './translatePresetNote';

type PresetSections = { [Section in keyof PresetNotes]: { presets: PresetNotes[Section] } };

/** Adds `presets` to the sections of `texts`. They are kept in core, because the output file needs their English. */
export function addPresetNotes<Texts extends Record<string, object>>(
  language: Language,
  texts: Texts,
): Texts & PresetSections {
  const sections = Object.entries(PRESET_NOTES[language]).map(([section, presets]) => [
    section,
    { ...texts[section], presets },
  ]);
  return { ...texts, ...Object.fromEntries(sections) };
}
