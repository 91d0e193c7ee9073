/** Drops empty and repeated texts, and keeps the order. */
export function listDistinctTexts(texts: string[]): string[] {
  return [...new Set(texts)].filter((text) => text !== '');
}
