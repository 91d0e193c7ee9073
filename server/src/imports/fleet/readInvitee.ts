import { inviteeSchema, LANGUAGES, type Invitee, type Language, type SkippedRow } from '@dutyline/core';
import { cleanIdentifier, normalizeName, parseJurisdiction } from '../../infrastructure/table-files/cellValues';
import type { MappedRow } from '../columns/MappedRow';

const NAMES_BY_LANGUAGE: Record<Language, string[]> = {
  en: ['english'],
  es: ['spanish', 'espanol'],
  fr: ['french', 'francais'],
  pa: ['punjabi'],
  ru: ['russian'],
};
/** What a decoder puts in place of a byte that is not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** Splits "Rivera, Maria" at the comma, and "Maria de la Cruz" or "Maria J. Rivera" after the first name. */
function splitFullName(fullName: string): { firstName: string; lastName: string } {
  const [beforeComma = '', afterComma] = fullName.replace(/,(?=\s*(jr|sr|ii|iii)\b)/i, '').split(',');
  if (afterComma !== undefined) return { firstName: afterComma, lastName: beforeComma };
  const [firstName = '', ...otherWords] = beforeComma.split(/\s+/);
  return { firstName, lastName: otherWords.filter((word) => !/^\p{Lu}\.?$/u.test(word)).join(' ') };
}

function readNames(row: MappedRow): { firstName: string; lastName: string } {
  const firstName = row.getText('firstName');
  const lastName = row.getText('lastName');
  const fullName = row.getText('fullName');
  if (lastName === '') return splitFullName(fullName || firstName);
  return { firstName: firstName || splitFullName(fullName).firstName, lastName };
}

function parseLanguage(text: string): Language | undefined {
  const name = normalizeName(text);
  return LANGUAGES.find((language) => language === name || NAMES_BY_LANGUAGE[language].includes(name));
}

/** Only the name is required. The driver types what else is missing when they join. */
export function readInvitee(row: MappedRow): Invitee | SkippedRow {
  const names = readNames(row);
  if ((names.firstName + names.lastName).includes(REPLACEMENT_CHARACTER)) return row.buildSkip('not_utf8');

  const licenseState = parseJurisdiction(row.getText('licenseState'));
  if (!licenseState && row.getText('licenseState') !== '') return row.buildSkip('unknown_jurisdiction', 'licenseState');

  const result = inviteeSchema.safeParse({
    ...names,
    email: row.getText('email') || undefined,
    licenseNumber: cleanIdentifier(row.getText('licenseNumber')) || undefined,
    licenseState,
    language: parseLanguage(row.getText('language')),
  });
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path[0];
  if (field === 'email') return row.buildSkip('invalid_email', field);
  return field === 'licenseNumber' ? row.buildSkip('invalid_license', field) : row.buildSkip('invalid_name');
}
