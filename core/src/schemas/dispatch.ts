import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import { DUTY_STATUSES } from './dutyEvents';
import { idSchema, nextOffsetSchema, timestampSchema } from './fields';
import { coordinatesSchema } from './positions';
import { defineRoute } from './routeContract';

export const MAX_TRIP_MILES = 5000;
export const tripMilesSchema = z.number().min(0).max(MAX_TRIP_MILES);

const loadRequestSchema = z.object({
  pickup: coordinatesSchema,
  pickupAt: timestampSchema,
  loadedMiles: tripMilesSchema,
  /** On-duty time at the pickup. */
  loadingMinutes: z.int().min(0).max(1440).default(0),
  deliverBy: timestampSchema.optional(),
  /** Replaces the estimate of those drivers' miles to the pickup. */
  typedEmptyMiles: z
    .array(z.object({ driverId: idSchema, miles: tripMilesSchema }))
    .max(100)
    .default([]),
});
export type LoadRequest = z.infer<typeof loadRequestSchema>;

/** The miles and the times are null for a driver without a position. */
const candidateSchema = z.object({
  driverId: idSchema,
  vehicleId: idSchema.nullable(),
  status: z.enum(DUTY_STATUSES).nullable(),
  town: z.string().nullable(),
  emptyMiles: z.number().nullable(),
  pickupArrivalAt: timestampSchema.nullable(),
  deliveryAt: timestampSchema.nullable(),
  steps: z.array(z.object({ status: z.enum(DUTY_STATUSES), startAt: timestampSchema, endAt: timestampSchema })),
  problems: z.array(z.enum(['no_position', 'too_far', 'needs_rest', 'late_delivery', 'unsafe_defect', 'stale_data'])),
});
export type DispatchCandidate = z.infer<typeof candidateSchema>;

export const dispatchRoute = defineRoute({
  method: 'POST',
  path: '/dispatch/candidates',
  summary: 'Rank a page of drivers by their earliest legal delivery of a load. It changes nothing.',
  access: MANAGING_ROLES,
  accessLevels: ['full', 'readOnly'],
  body: loadRequestSchema.extend({ offset: z.int().min(0).default(0) }),
  response: z.object({ items: z.array(candidateSchema), nextOffset: nextOffsetSchema }),
});
