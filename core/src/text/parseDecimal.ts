export type DecimalSeparator = '.' | ',';

/**
 * Parses a number as people type it: with a point or a comma, with grouped thousands, or with a currency sign.
 * Only a value such as "1,234" depends on `decimalSeparator`. Returns undefined for text that is not a number.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator = '.'): number | undefined {
  const digits = text.replace(/[\s$']/g, '').replace(/^[−–]/, '-');
  const isGroupedByComma = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(digits);
  const isGroupedByPoint = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/.test(digits);
  const hasOneSeparator = /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits);

  if (isGroupedByComma && (!hasOneSeparator || decimalSeparator === '.')) return Number(digits.replaceAll(',', ''));
  if (hasOneSeparator) return Number(digits.replace(',', '.'));
  return isGroupedByPoint ? Number(digits.replaceAll('.', '').replace(',', '.')) : undefined;
}
