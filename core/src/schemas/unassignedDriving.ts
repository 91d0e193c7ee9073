import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import { annotationSchema, dutyEventSchema } from './dutyEvents';
import { emptyObjectSchema, idParamsSchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';

const drivingPointSchema = dutyEventSchema.pick({
  startAt: true,
  lat: true,
  lon: true,
  odometer: true,
  engineHours: true,
  accumulatedMiles: true,
  elapsedEngineHours: true,
});
export type DrivingPoint = z.infer<typeof drivingPointSchema>;

/** A completed period of automatic driving. `id` is its `drivingPeriodId`. */
export const driveSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  startAt: timestampSchema,
  endAt: timestampSchema,
  /** The start, each intermediate log, and the end. */
  points: z.array(drivingPointSchema),
});
export type Drive = z.infer<typeof driveSchema>;

/** `assigned` waits for a driver's answer, and `claimed` is in a driver's log. */
export const UNASSIGNED_STATES = ['open', 'assigned', 'annotated', 'claimed'] as const;

/** An unclaimed drive as a driver's phone has it. */
export const unidentifiedDriveSchema = driveSchema.extend({
  /** The manager's explanation of why it stays unassigned. */
  explanation: z.string().default(''),
});
export type UnidentifiedDrive = z.infer<typeof unidentifiedDriveSchema>;

export const unassignedDriveSchema = driveSchema.extend({
  state: z.enum(UNASSIGNED_STATES),
  driverId: idSchema.nullable(),
  annotation: z.string(),
});
export type UnassignedDrive = z.infer<typeof unassignedDriveSchema>;

export const unassignedRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/unassigned-drives',
    summary: 'List 50 periods of unassigned driving in one state, newest first',
    access: MANAGING_ROLES,
    query: z.object({ state: z.enum(UNASSIGNED_STATES).default('open'), offset: offsetSchema }),
    response: z.object({
      items: z.array(unassignedDriveSchema.extend({ declinedDriverIds: z.array(idSchema) })),
      nextOffset: nextOffsetSchema,
    }),
  }),
  resolve: defineRoute({
    method: 'POST',
    path: '/unassigned-drives/:id/resolution',
    summary: 'Ask a driver to accept the driving or, with a null driverId, explain why it stays unassigned',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    body: z.object({ driverId: idSchema.nullable(), annotation: annotationSchema }),
    response: emptyObjectSchema,
  }),
};
