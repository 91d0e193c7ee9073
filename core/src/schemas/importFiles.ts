import { z } from 'zod';

export const MAX_IMPORT_LENGTH = 1_500_000;

const SKIP_REASONS = [
  'not_fuel',
  'cancelled',
  'already_imported',
  'missing_unit',
  'unknown_unit',
  'invalid_date',
  'ambiguous_date',
  'unknown_jurisdiction',
  'invalid_quantity',
  'invalid_amount',
  'unknown_product',
  'column_count',
  'total_row',
  'unclear_column',
  'future_date',
  'unknown_status',
  'missing_quantity_unit',
  'unknown_quantity_unit',
  'refunded',
  'unmatched_refund',
  'refund_of_filed_purchase',
  // Of trucks, trailers and drivers
  'inactive',
  'other_kind',
  'already_exists',
  'invalid_unit_number',
  'invalid_vin',
  'invalid_plate',
  'missing_jurisdiction',
  'unknown_fuel_type',
  'invalid_flag',
  'number_in_use',
  'vin_in_use',
  'vin_archived',
  'invalid_name',
  'invalid_email',
  'invalid_license',
  'not_utf8',
  'already_invited',
  'too_many_invites',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export const skippedRowSchema = z.object({
  lineNumber: z.int(),
  reason: z.enum(SKIP_REASONS),
  /** The value that caused it, or the start of the row. */
  text: z.string(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;
