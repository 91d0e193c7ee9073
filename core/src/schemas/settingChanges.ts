import { z } from 'zod';
import { timestampSchema } from './fields';

/** One dated change of a company, a terminal or a user, with the values that it replaced. */
export interface SettingChange<Settings> {
  changedAt: string;
  authorName: string;
  previous: Partial<Settings>;
}

/** Builds the schema of a subject's changes, oldest first. */
export function buildSettingChangesSchema<Settings>(
  previousSchema: z.ZodType<Partial<Settings>>,
): z.ZodDefault<z.ZodType<SettingChange<Settings>[]>> {
  return z
    .array(z.object({ changedAt: timestampSchema, authorName: z.string(), previous: previousSchema }))
    .default([]);
}
