import { isDefined } from '../collections';

/** Drops absent, empty and repeated texts, and keeps the order. */
export function listDistinctTexts(texts: (string | null | undefined)[]): string[] {
  return [...new Set(texts)].filter(isDefined).filter((text) => text !== '');
}
