import { JURISDICTION_NAMES } from '@dutyline/core';

/** Reduces a header or a name to lowercase letters and digits, for comparison. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Removes what a spreadsheet adds to an identifier: the quotes of ="045" or '045, and the decimals of 45.0. */
export function cleanIdentifier(text: string): string {
  return text
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'/, '')
    .replace(/^(\d+)[.,]00?$/, '$1');
}

/** Reduces a unit or invoice number for comparison, because a spreadsheet drops its leading zeros. */
export function normalizeIdentifier(text: string): string {
  return normalizeName(cleanIdentifier(text)).replace(/^0+(?=.)/, '');
}

/** Returns the number in a name such as "Truck #204". */
export function parseUnitNumber(text: string): string {
  return cleanIdentifier(text.replace(/^((truck|tractor|trailer|unit)[\s#]+|#\s*)/i, ''));
}

const JURISDICTION_BY_NAME = new Map([['newfoundland', 'NL']]);
for (const [code, name] of Object.entries(JURISDICTION_NAMES)) {
  JURISDICTION_BY_NAME.set(normalizeName(code), code);
  JURISDICTION_BY_NAME.set(normalizeName(name), code);
}

/** Accepts a postal code or a full name. */
export function parseJurisdiction(text: string): string | undefined {
  return JURISDICTION_BY_NAME.get(normalizeName(text));
}

export function parseBoolean(text: string): boolean | undefined {
  if (/^(y|yes|true|x|1)$/i.test(text)) return true;
  return /^(n|no|false|0)$/i.test(text) ? false : undefined;
}

/** Cuts `text` to `maxLength` code units, without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}
