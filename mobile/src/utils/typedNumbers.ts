import { engineHoursSchema, odometerSchema, parseDecimal, type DecimalSeparator } from '@dutyline/core';
import { z } from 'zod';

/** Builds the schema of a text field whose value, as people type it, must satisfy `numberSchema`. */
export function buildTypedNumberSchema(
  numberSchema: z.ZodNumber,
  decimalSeparator?: DecimalSeparator,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parseDecimal(text, decimalSeparator);
    if (value !== undefined && numberSchema.safeParse(value).success) return value;
    context.addIssue(value === undefined ? 'invalid_number' : 'number_out_of_range');
    return z.NEVER;
  });
}

export const typedOdometerSchema = buildTypedNumberSchema(odometerSchema);
export const typedEngineHoursSchema = buildTypedNumberSchema(engineHoursSchema);
