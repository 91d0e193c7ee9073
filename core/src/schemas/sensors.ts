import { z } from 'zod';
import { DRIVING_ROLES, MANAGING_ROLES } from './accounts';
import {
  buildOriginalSchema,
  emptyObjectSchema,
  formatQuerySchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  timestampSchema,
} from './fields';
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
export const sensorStateSchema = sensorReadingSchema.extend({
  ...thresholdsSchema.shape,
  isInExcursion: z.boolean(),
  /** True from the alert about its silence until its next reading. */
  isSilent: z.boolean().default(false),
});
export type SensorState = z.infer<typeof sensorStateSchema>;

export const sensorLimitsSchema = sensorStateSchema.pick({ deviceId: true, kind: true, minimum: true, maximum: true });
export type SensorLimits = z.infer<typeof sensorLimitsSchema>;

const periodSchema = z.object({ startAt: timestampSchema, endAt: timestampSchema });
const datedValueSchema = sensorReadingSchema.pick({ at: true, value: true });

const readingSummarySchema = z.object({
  /** For a chart: at most one a minute in a day, and in a longer period the extremes of 500 equal parts. */
  readings: z.array(datedValueSchema),
  /** These describe every reading of the period. */
  readingCount: z.int(),
  lowest: datedValueSchema.nullable(),
  highest: datedValueSchema.nullable(),
  excursions: z.array(periodSchema.extend({ threshold: z.number(), peakValue: z.number() })),
  gaps: z.array(periodSchema),
});
export type ReadingSummary = z.infer<typeof readingSummarySchema>;

export const sensorRecordSchema = readingSummarySchema.extend({
  ...periodSchema.shape,
  sensor: z.object({ vehicleId: idSchema, name: z.string(), serial: z.string() }),
  /** Of this door or, for a temperature, of each door of the same truck or trailer. */
  doorOpenings: z.array(periodSchema),
});
export type SensorRecord = z.infer<typeof sensorRecordSchema>;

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
    summary: 'Read the record of a period, by default the last 24 hours. With format=csv, it has every reading.',
    access: MANAGING_ROLES,
    params: sensorParamsSchema,
    query: formatQuerySchema.extend(periodSchema.partial().shape),
    response: sensorRecordSchema,
  }),
  listFormer: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/former-sensors',
    summary: 'List the unpaired sensors of a truck or a trailer that have readings',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: z.object({
      items: z.array(sensorParamsSchema.extend({ name: z.string(), at: timestampSchema })),
      nextOffset: nextOffsetSchema,
    }),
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
