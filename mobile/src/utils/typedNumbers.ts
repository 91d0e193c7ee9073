import { engineHoursSchema, MINUTE_MS, odometerSchema, parseDecimal, type DecimalSeparator } from '@dutyline/core';
import { z } from 'zod';

function buildParsedTextSchema(
  parseText: (text: string) => number | undefined,
  numberSchema: z.ZodNumber,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== undefined && numberSchema.safeParse(value).success) return value;
    context.addIssue(value === undefined || text.trim() === '' ? 'invalid_number' : 'number_out_of_range');
    return z.NEVER;
  });
}

/** Builds the schema of a text field whose value, as people type it, must satisfy `numberSchema`. */
export function buildTypedNumberSchema(
  numberSchema: z.ZodNumber,
  decimalSeparator?: DecimalSeparator,
): z.ZodType<number, string> {
  return buildParsedTextSchema((text) => parseDecimal(text, decimalSeparator), numberSchema);
}

/** Parses hours typed as 8.5, 8,5, 8:30 or 8h30. Empty text is 0. */
function parseDurationMs(text: string): number | undefined {
  const [, hoursText = text, minutesText = '0'] = /^\s*(\d+)\s*[:h]\s*([0-5]\d)?\s*$/i.exec(text) ?? [];
  const hours = parseDecimal(hoursText.trim() || '0');
  return hours === undefined ? undefined : Math.round(hours * 60 + Number(minutesText)) * MINUTE_MS;
}

export function buildTypedDurationSchema(minMs: number, maxMs: number): z.ZodType<number, string> {
  return buildParsedTextSchema(parseDurationMs, z.number().min(minMs).max(maxMs));
}

export const typedOdometerSchema = buildTypedNumberSchema(odometerSchema);
export const typedEngineHoursSchema = buildTypedNumberSchema(engineHoursSchema);

/** Makes a typed number optional: empty text is null. */
export function allowEmptyText(schema: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}
