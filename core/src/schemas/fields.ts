import { z } from 'zod';
import type { ErrorCode } from './errorCodes';
import { removeInputLimits } from './removeInputLimits';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;
const NORMALIZED_TIME_PATTERN = /\.\d{3}Z$/;
const SUPPORTED_YEAR_PATTERN = /^(19[7-9]\d|2\d{3})-/;
const SUPPORTED_YEAR_MESSAGE = 'year must be from 1970 to 2999';

/** Builds the schema of trimmed free text. A length outside the limits is reported as `lengthCode`. */
export function buildTextSchema(
  minLength: number,
  maxLength: number,
  lengthCode: ErrorCode = 'text_too_long',
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength, lengthCode)
    .max(maxLength, lengthCode)
    .regex(STORABLE_TEXT_PATTERN, 'invalid_characters');
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const emptyObjectSchema = z.object({});

/** An ISO 8601 instant, normalized to UTC with milliseconds. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => (NORMALIZED_TIME_PATTERN.test(timestamp) ? timestamp : new Date(timestamp).toISOString()))
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);

export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const namedLocationSchema = z.object({
  name: buildTextSchema(1, 80, 'required'),
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type NamedLocation = z.infer<typeof namedLocationSchema>;

export const serviceCostSchema = z.number().min(0).max(1_000_000);
export const odometerSchema = z.number().min(0).max(9_999_999);

/** A paginated route takes `offset` and returns `items` with the offset of the next page, or null after the last. */
export const PAGE_SIZE = 50;
export const offsetSchema = z.coerce.number<number>().int().min(0).default(0);
export const nextOffsetSchema = z.int().nullable();

export const quarterQuerySchema = z.object({
  quarter: z
    .string()
    .toUpperCase()
    .regex(/^20\d\d-Q[1-4]$/, 'quarter must match YYYY-Qn'),
});

export const formatQuerySchema = z.object({ format: z.enum(['json', 'csv']).default('json') });

/** A captive portal's HTML page is not a CSV download. */
export const csvTextSchema = z.stringFormat('csv', /^\w/);

/** Builds the `original` field of an edit: the values that the form showed. See `resolveEdit`. */
export function buildOriginalSchema<Schema extends z.ZodType>(fieldsSchema: Schema): z.ZodOptional<Schema> {
  return removeInputLimits(fieldsSchema).optional();
}
