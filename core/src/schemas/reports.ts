import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import { dateRangeSchema } from './dutyLogRoutes';
import { dateSchema, formatQuerySchema, idSchema, nextOffsetSchema, offsetSchema } from './fields';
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
