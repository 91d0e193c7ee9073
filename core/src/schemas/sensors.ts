import { z } from 'zod';
import { DRIVING_ROLES, MANAGING_ROLES } from './accounts';
import { buildOriginalSchema, emptyObjectSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { MAX_TELEMETRY_BATCH_SIZE } from './positions';
import { defineRoute } from './routeContract';

/** `temp` is in °F, `tire_pressure` in psi, and `door` is 1 when open and 0 when closed. */
export const SENSOR_KINDS = ['temp', 'door', 'tire_pressure'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

export const SENSOR_UNITS: Record<SensorKind, string> = { temp: '°F', door: '', tire_pressure: 'psi' };

export const sensorValueSchema = z.number().min(-1000).max(1000);

export const sensorReadingSchema = z.object({
  deviceId: idSchema,
  kind: z.enum(SENSOR_KINDS),
  at: timestampSchema,
  value: sensorValueSchema,
});
export type SensorReading = z.infer<typeof sensorReadingSchema>;

export const thresholdsSchema = z
  .object({ minimum: sensorValueSchema.nullable(), maximum: sensorValueSchema.nullable() })
  .refine(({ minimum, maximum }) => (minimum ?? -Infinity) <= (maximum ?? Infinity), {
    path: ['maximum'],
    error: 'maximum_below_minimum',
  });
export type Thresholds = z.infer<typeof thresholdsSchema>;

/** The latest reading of one kind from one sensor. */
export const sensorStateSchema = sensorReadingSchema.extend({ ...thresholdsSchema.shape, isInExcursion: z.boolean() });
export type SensorState = z.infer<typeof sensorStateSchema>;

const sensorParamsSchema = idParamsSchema.extend({ kind: z.enum(SENSOR_KINDS) });

export const sensorRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/sensor-readings',
    summary: 'Upload up to 2,000 readings in any order; idempotent by device, kind and time',
    access: [...DRIVING_ROLES, 'device'],
    allowsDeactivatedUser: true,
    isTelemetry: true,
    body: z.object({ readings: z.array(sensorReadingSchema).min(1).max(MAX_TELEMETRY_BATCH_SIZE) }),
    response: emptyObjectSchema,
  }),
  listReadings: defineRoute({
    method: 'GET',
    path: '/sensors/:id/:kind/readings',
    summary: 'Read the last 24 hours, with at most one reading a minute',
    access: MANAGING_ROLES,
    params: sensorParamsSchema,
    response: z.object({ readings: z.array(sensorReadingSchema.pick({ at: true, value: true })) }),
  }),
  setThresholds: defineRoute({
    method: 'PUT',
    path: '/sensors/:id/:kind/thresholds',
    summary: 'Set the minimum and maximum. For a door, a maximum of 0 alerts when it opens.',
    access: MANAGING_ROLES,
    params: sensorParamsSchema,
    body: thresholdsSchema.safeExtend({ original: buildOriginalSchema(thresholdsSchema) }),
    response: emptyObjectSchema,
  }),
};
