import { z } from 'zod';
import { ALL_ROLES, MANAGING_ROLES } from './accounts';
import { dateRangeSchema } from './dutyLogRoutes';
import { dateSchema, formatQuerySchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';

export const dayHoursSchema = z.object({
  date: dateSchema,
  drivingMinutes: z.int(),
  /** On-duty time as 49 CFR 395.2 defines it, which includes driving. */
  onDutyMinutes: z.int(),
  miles: z.int(),
});
export type DayHours = z.infer<typeof dayHoursSchema>;

const driverDayHoursSchema = dayHoursSchema.extend({ driverId: idSchema, isImported: z.boolean() });
export type DriverDayHours = z.infer<typeof driverDayHoursSchema>;

export const hoursReportRoute = defineRoute({
  method: 'GET',
  path: '/reports/hours',
  summary:
    'List hours and miles by driver and day for up to 190 days, a page of drivers at a time, or download all with format=csv',
  access: MANAGING_ROLES,
  query: dateRangeSchema.safeExtend({ ...formatQuerySchema.shape, offset: offsetSchema }),
  response: z.object({ items: z.array(driverDayHoursSchema), nextOffset: nextOffsetSchema }),
});

/** One short-haul shift. */
const timeCardSchema = z.object({
  date: dateSchema,
  reportedAt: timestampSchema,
  /** Null while the driver is on duty. */
  releasedAt: timestampSchema.nullable(),
  onDutyMinutes: z.int(),
  previousSevenDayMinutes: z.int(),
  /** Set when the driver left the radius or passed the 14th hour. */
  fullLogReason: z.enum(['radius', 'hours']).nullable(),
  /** The days that needed a full log, among the 30 that end with `date`. */
  fullLogDayCount: z.int(),
});
export type TimeCard = z.infer<typeof timeCardSchema>;

export const timeCardsRoute = defineRoute({
  method: 'GET',
  path: '/reports/time-cards',
  summary:
    'List short-haul time cards for up to 190 days, a page of drivers at a time, or download all with format=csv; a driver gets their own',
  access: ALL_ROLES,
  query: dateRangeSchema.safeExtend({
    ...formatQuerySchema.shape,
    driverId: idSchema.optional(),
    offset: offsetSchema,
  }),
  response: z.object({ items: z.array(timeCardSchema.extend({ driverId: idSchema })), nextOffset: nextOffsetSchema }),
});
