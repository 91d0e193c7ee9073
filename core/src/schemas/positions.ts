import { z } from 'zod';
import { DAY_MS, getDurationMs, parseTimeRange } from '../time';
import { ALL_ROLES, MANAGING_ROLES } from './accounts';
import { DUTY_STATUSES } from './dutyEvents';
import {
  csvTextSchema,
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nextOffsetSchema,
  odometerSchema,
  offsetSchema,
  quarterQuerySchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';

export const MAX_TELEMETRY_BATCH_SIZE = 2000;
export const speedSchema = z.number().min(0).max(1000);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

export const positionSchema = coordinatesSchema.extend({
  vehicleId: idSchema,
  at: timestampSchema,
  speedMph: speedSchema,
  heading: z.number().min(0).max(360).nullable(),
  odometer: odometerSchema.nullable().default(null),
  /** Taken during personal conveyance. */
  isPersonal: z.boolean().default(false),
});
export type Position = z.infer<typeof positionSchema>;

const vehicleLocationSchema = z.object({
  vehicleId: idSchema,
  driverId: idSchema.nullable(),
  status: z.enum(DUTY_STATUSES).nullable(),
  trailerNumbers: z.string().optional(),
  shippingDocument: z.string().optional(),
  /** The start of the present stop. It is not disclosed during personal conveyance. */
  stoppedAt: timestampSchema.nullish(),
  /** The last plausible position, rounded to one decimal from personal conveyance until the next move outside it. */
  position: positionSchema.pick({ at: true, lat: true, lon: true, speedMph: true, isPersonal: true }).nullable(),
});
export type VehicleLocation = z.infer<typeof vehicleLocationSchema>;

const tripSchema = z.object({
  id: z.string(),
  vehicleId: idSchema,
  driverId: idSchema.nullable(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  origin: coordinatesSchema,
  destination: coordinatesSchema,
  miles: z.number(),
  /** The part of `miles` that no odometer confirms. */
  estimatedMiles: z.number().optional(),
  /** A null code holds the miles without GPS. */
  byJurisdiction: z.array(z.object({ code: z.string().nullable(), miles: z.number() })),
});
export type Trip = z.infer<typeof tripSchema>;

export const MAX_ROUTE_MS = 31 * DAY_MS;

export const positionRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/positions',
    summary: 'Upload up to 2,000 positions in any order; idempotent by vehicle and time',
    access: [...ALL_ROLES, 'device'],
    allowsDeactivatedUser: true,
    isTelemetry: true,
    body: z.object({ positions: z.array(positionSchema).max(MAX_TELEMETRY_BATCH_SIZE) }),
    response: z.object({
      acceptedCount: z.int(),
      /** A phone whose feed cursor is behind it has something to pull. */
      logRevision: z.int().optional(),
    }),
  }),
  listLatest: defineRoute({
    method: 'GET',
    path: '/positions/latest',
    summary: "Read each vehicle's last position, driver and status",
    access: MANAGING_ROLES,
    response: z.object({ vehicles: z.array(vehicleLocationSchema) }),
  }),
  getRoute: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/route',
    summary: 'Read the route of up to 31 days as lines of about 1,000 points in all, without personal conveyance',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    query: z
      .object({ startAt: timestampSchema, endAt: timestampSchema })
      .refine((range) => getDurationMs(parseTimeRange(range)) <= MAX_ROUTE_MS, 'invalid_date_range'),
    response: z.object({ lines: z.array(z.array(coordinatesSchema)) }),
  }),
  export: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/positions.csv',
    summary:
      "Download a vehicle's positions of one quarter. With precision=full, personal conveyance is not rounded, and its drivers are told.",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    query: quarterQuerySchema.extend({ precision: z.enum(['rounded', 'full']).default('rounded') }),
    response: csvTextSchema,
  }),
};

export const tripRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/trips',
    summary: 'List 50 trips that started in a quarter, newest first',
    access: MANAGING_ROLES,
    query: quarterQuerySchema.extend({ vehicleId: idSchema.optional(), offset: offsetSchema }),
    response: z.object({ items: z.array(tripSchema), nextOffset: nextOffsetSchema }),
  }),
  export: defineRoute({
    method: 'GET',
    path: '/trips.csv',
    summary: "Download a quarter's trips, with one row per jurisdiction",
    access: MANAGING_ROLES,
    query: quarterQuerySchema,
    response: csvTextSchema,
  }),
};
