import { z } from 'zod';
import { RefusalError } from './errors';

const refusedRecordSchema = z.object({ id: z.string(), code: z.string(), message: z.string() });
export type RefusedRecord = z.infer<typeof refusedRecordSchema>;

export const batchResultSchema = z.object({ acceptedIds: z.array(z.string()), refused: z.array(refusedRecordSchema) });
export type BatchResult = z.infer<typeof batchResultSchema>;

/** A batch element before validation. Elements are validated one by one, so one invalid record blocks no other. */
export const unvalidatedRecordSchema = z.looseObject({ id: z.string().max(64) });

/** Splits `records` into the results of `validateRecord` and the RefusalErrors that it throws. */
export function partitionRecords<Input extends { id: string }, Output>(
  records: Input[],
  validateRecord: (record: Input) => Output,
): { valid: Output[]; refused: RefusedRecord[] } {
  const valid: Output[] = [];
  const refused: RefusedRecord[] = [];
  for (const record of records) {
    try {
      valid.push(validateRecord(record));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      refused.push({ id: record.id, code: error.code, message: error.message });
    }
  }
  return { valid, refused };
}
