import { COMBINED_FIELDS, type ColumnUse, type ImportLayout, type ImportPreview } from '@dutyline/core';

/** Returns the choices after column `index` gets `use`. A column that had the same field gives it up. */
export function chooseColumnUse(
  { columns }: ImportPreview,
  chosenUses: ImportLayout['columns'],
  index: number,
  use: ColumnUse,
): ImportLayout['columns'] {
  const nextUses = { ...chosenUses };
  const formerIndex = columns.findIndex((column) => column.use === use);
  if (formerIndex >= 0 && use !== 'ignored' && !COMBINED_FIELDS.includes(use)) nextUses[formerIndex] = 'ignored';
  nextUses[index] = use;
  return nextUses;
}
