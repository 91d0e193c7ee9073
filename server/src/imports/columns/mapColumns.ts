import {
  COMBINED_FIELDS,
  listDistinctTexts,
  RefusalError,
  type ColumnUse,
  type ImportField,
  type ImportLayout,
  type ImportPreview,
} from '@dutyline/core';
import { normalizeName } from '../../infrastructure/table-files/cellValues';
import type { HeaderScorer, Table } from '../../infrastructure/table-files/findTable';

const MAX_SAMPLE_LENGTH = 60;

export interface ColumnRules {
  /** The usual headers of each field, after `normalizeHeader`. Of two in one file, the earlier in the list is taken. */
  headersByField: Partial<Record<ImportField, string[]>>;
  /** A file needs a column for one field of each list. */
  requiredFields: [ImportField, ...ImportField[]][];
  /** True if `text`, in a column that is not used, could change what its row means. */
  isSignificantCell(text: string, header: string, usedFields: Set<ColumnUse>): boolean;
}

/** Also drops what only says "number", so that "Truck #", "Truck No." and "Truck number" are equal. */
export function normalizeHeader(header: string): string {
  return normalizeName(header).replace(/(?<=.)(number|num|nbr|no)$/, '');
}

export function createHeaderScorer({ headersByField }: ColumnRules): HeaderScorer {
  const knownHeaders = new Set(Object.values(headersByField).flat());
  return (cells) => cells.filter((cell) => knownHeaders.has(normalizeHeader(cell))).length;
}

/** Returns the user's choices and, for the other columns, the fields that their headers name. */
function assignFields(
  header: string[],
  rules: ColumnRules,
  chosenUses: ImportLayout['columns'],
): (ColumnUse | undefined)[] {
  const names = header.map(normalizeHeader);
  const uses = names.map((_name, index) => chosenUses[index]);
  for (const [field, knownHeaders] of Object.entries(rules.headersByField) as [ImportField, string[]][]) {
    const isCombined = COMBINED_FIELDS.includes(field);
    if (!isCombined && uses.indexOf(field) !== uses.lastIndexOf(field))
      throw new RefusalError('column_chosen_twice', `only one column can hold ${field}`);
    for (const knownHeader of knownHeaders) {
      const index = names.indexOf(knownHeader);
      if (index >= 0 && (isCombined || !uses.includes(field))) uses[index] ??= field;
    }
  }
  return uses;
}

/** Decides the use of each column. One that has no field but a significant value is left for the user to decide. */
export function mapColumns(
  { header, records }: Table,
  rules: ColumnRules,
  chosenUses: ImportLayout['columns'],
): Pick<ImportPreview, 'columns' | 'missingFields'> {
  const uses = assignFields(header, rules, chosenUses);
  const usedFields = new Set(uses.filter((use) => use !== undefined));

  const columns = header.map((name, index): ImportPreview['columns'][number] => {
    const texts = listDistinctTexts(records.map(({ cells }) => cells[index]?.slice(0, MAX_SAMPLE_LENGTH)));
    const use = uses[index];
    const significantText = use ? undefined : texts.find((text) => rules.isSignificantCell(text, name, usedFields));
    if (significantText) return { header: name, sample: significantText, use: null };
    return { header: name, sample: texts[0] ?? '', use: use ?? 'ignored' };
  });
  const missingLists = rules.requiredFields.filter((fields) => !fields.some((field) => usedFields.has(field)));
  return { columns, missingFields: missingLists.map(([field]) => field) };
}
