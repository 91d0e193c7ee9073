import { z } from 'zod';

/** The ids of the rule sets. Each ends in the hours and the days of its cycle. */
export const CYCLE_RULES = [
  'US70_8',
  'US60_7',
  'US_PASSENGER70_8',
  'US_PASSENGER60_7',
  'ALASKA80_8',
  'ALASKA70_7',
  'TEXAS70_7',
  'CALIFORNIA80_8',
  'FLORIDA80_8',
  'FLORIDA70_7',
] as const;
export type CycleRule = (typeof CYCLE_RULES)[number];

/** A manager turns these on one by one. WELL_SERVICE also allows WELL_WAITING, and a declaration allows EMERGENCY. */
export const ALLOWABLE_EXEMPTIONS = [
  'AGRICULTURAL',
  'CONSTRUCTION_RESTART',
  'OILFIELD_RESTART',
  'BREAK_EXEMPT',
  'WELL_SERVICE',
] as const;
export const CLAIMABLE_EXEMPTIONS = [...ALLOWABLE_EXEMPTIONS, 'WELL_WAITING', 'EMERGENCY'] as const;
export type ClaimableExemption = (typeof CLAIMABLE_EXEMPTIONS)[number];
export const HOS_EXEMPTIONS = ['SHORT_HAUL', ...CLAIMABLE_EXEMPTIONS] as const;
export type HosExemption = (typeof HOS_EXEMPTIONS)[number];

/** The rules that have a number in their name are those of federal property carriers. */
export const HOS_RULES = ['drive11', 'window14', 'break30', 'cycle', 'drive', 'window', 'onDuty'] as const;
export type HosRule = (typeof HOS_RULES)[number];

/** Has only the clocks that apply. `window` counts elapsed time, and `onDuty` only D, ON and YM. */
export const clockValuesSchema = z.object({
  drive: z.number(),
  window: z.number().optional(),
  onDuty: z.number().optional(),
  break: z.number().optional(),
  cycle: z.number(),
});
export type ClockValues = z.infer<typeof clockValuesSchema>;
export type ClockName = keyof ClockValues;

export function isCycleRule(value: string): value is CycleRule {
  return (CYCLE_RULES as readonly string[]).includes(value);
}
