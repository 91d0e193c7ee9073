import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import { dutyEventSchema } from './dutyEvents';
import { nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';

/** A malfunction of one phone. `id` is that of the event that set it. */
export const malfunctionSchema = dutyEventSchema
  .pick({ id: true, driverId: true, vehicleId: true, startAt: true })
  .extend({
    faultCode: z.string(),
    clearedAt: timestampSchema.nullable(),
  });
export type Malfunction = z.infer<typeof malfunctionSchema>;

export const malfunctionRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/malfunctions',
    summary: 'List 50 ELD malfunctions, newest first',
    access: MANAGING_ROLES,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(malfunctionSchema), nextOffset: nextOffsetSchema }),
  }),
};
