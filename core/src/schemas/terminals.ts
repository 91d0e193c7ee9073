import { z } from 'zod';
import { buildTextSchema, idSchema } from './fields';
import { buildSettingChangesSchema } from './settingChanges';

/** Home terminal time zones. 49 CFR 395 Appendix A 7.41 allows offsets of 4 to 11 hours behind UTC. */
export const TIMEZONES = [
  'America/Puerto_Rico',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
] as const;
export type Timezone = (typeof TIMEZONES)[number];

/** Every full hour but 01:00 and 02:00, which daylight saving repeats or skips. */
export const DAY_START_MINUTES = Array.from({ length: 24 }, (_, hour) => hour * 60).filter(
  (minute) => minute === 0 || minute >= 180,
);

export const terminalFieldsSchema = z.object({
  /** Only the main terminal's can be empty. */
  name: buildTextSchema(0, 60),
  address: buildTextSchema(0, 120),
  timezone: z.enum(TIMEZONES),
  dayStartMinute: z
    .int()
    .refine(
      (minute) => DAY_START_MINUTES.includes(minute),
      'must be a full hour other than 01:00 and 02:00, in minutes',
    ),
});
export type TerminalFields = z.infer<typeof terminalFieldsSchema>;

export const terminalSchema = terminalFieldsSchema.extend({
  /** The main terminal has its company's id. */
  id: idSchema,
  deleted: z.boolean(),
  settingChanges: buildSettingChangesSchema<TerminalFields>(terminalFieldsSchema.partial()),
});
export type Terminal = z.infer<typeof terminalSchema>;
