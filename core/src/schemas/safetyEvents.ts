import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../time';
import { ALL_ROLES, DRIVING_ROLES, MANAGING_ROLES } from './accounts';
import { dateRangeSchema } from './dutyLogRoutes';
import {
  buildTextSchema,
  dateSchema,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { speedSchema } from './positions';
import { defineRoute } from './routeContract';

export const SAFETY_EVENT_TYPES = ['harsh_brake', 'distraction', 'phone', 'drowsy', 'collision'] as const;
export const SAFETY_EVENT_STATES = ['new', 'coached', 'dismissed'] as const;
export const safetyNoteSchema = buildTextSchema(1, 300, 'defect_note_length');

export const safetyReportSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  type: z.enum(SAFETY_EVENT_TYPES),
  at: timestampSchema,
  lat: latitudeSchema.nullable().default(null),
  lon: longitudeSchema.nullable().default(null),
  speedMph: speedSchema.nullable().default(null),
  /** The clip can be uploaded before or after the event, or never. */
  clipKey: idSchema.nullable().default(null),
});
export type SafetyReport = z.infer<typeof safetyReportSchema>;

/** A speed trace covers this long on each side of its event. */
export const SPEED_TRACE_MARGIN_MS = 30 * SECOND_MS;
/** How long a phone keeps the engine's speeds. */
export const SPEED_HISTORY_MS = 8 * DAY_MS;

export const speedTraceSchema = z.object({
  eventId: idSchema,
  samples: z
    .array(z.object({ at: timestampSchema, speedMph: speedSchema }))
    .min(1)
    .max(200),
});
export type SpeedTrace = z.infer<typeof speedTraceSchema>;

const eventNoteSchema = z.object({
  kind: z.enum(['comment', 'coaching']),
  authorName: z.string(),
  /** Null for a note from before notes were dated. */
  writtenAt: timestampSchema.nullable(),
  text: z.string(),
});
export type SafetyNote = z.infer<typeof eventNoteSchema>;

export const safetyEventSchema = safetyReportSchema.omit({ lat: true, lon: true }).extend({
  /** Whoever had the truck by the logs, unless a manager corrected it. */
  driverId: idSchema.nullable(),
  /** Only the town is disclosed, because the event can be during personal conveyance. */
  town: z.string().nullable(),
  hasClip: z.boolean(),
  state: z.enum(SAFETY_EVENT_STATES),
  /** Oldest first. A driver gets only those that were written while the event was theirs. */
  notes: z.array(eventNoteSchema).default([]),
  /** The latest of `notes` of each kind. */
  coachingNote: z.string(),
  driverComment: z.string(),
});
export type SafetyEvent = z.infer<typeof safetyEventSchema>;

const safetyFilterSchema = z
  .object({ driverId: idSchema, type: z.enum(SAFETY_EVENT_TYPES), state: z.enum(SAFETY_EVENT_STATES) })
  .partial();
export type SafetyFilter = z.infer<typeof safetyFilterSchema>;

const safetyRateSchema = z.object({
  driverId: idSchema,
  eventCount: z.int(),
  miles: z.number(),
  eventsPerThousandMiles: z.number(),
});
export type SafetyRate = z.infer<typeof safetyRateSchema>;

export const safetyRoutes = {
  report: defineRoute({
    method: 'POST',
    path: '/safety-events',
    summary: 'Report a safety event; idempotent by id. A repeat can add the clipKey.',
    access: [...DRIVING_ROLES, 'device'],
    allowsDeactivatedUser: true,
    body: safetyReportSchema,
    response: emptyObjectSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/safety-events',
    summary: 'List 50 safety events, newest first; a driver gets only their own',
    access: ALL_ROLES,
    query: safetyFilterSchema.extend({
      firstDate: dateSchema.default('2000-01-01'),
      lastDate: dateSchema.default('2998-12-31'),
      offset: offsetSchema,
    }),
    response: z.object({ items: z.array(safetyEventSchema), nextOffset: nextOffsetSchema }),
  }),
  addSpeedTrace: defineRoute({
    method: 'POST',
    path: '/speed-traces',
    summary:
      "Add the engine's speeds around a safety event of a truck that the caller has used. The first upload stays.",
    access: DRIVING_ROLES,
    allowsDeactivatedUser: true,
    body: speedTraceSchema,
    response: emptyObjectSchema,
  }),
  listRates: defineRoute({
    method: 'GET',
    path: '/safety-rates',
    summary: 'List the 20 highest rates of events per 1,000 miles by driver, without dismissed events',
    access: MANAGING_ROLES,
    query: dateRangeSchema,
    response: z.object({ rates: z.array(safetyRateSchema) }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/safety-events/:id',
    summary: 'Read one safety event',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: safetyEventSchema,
  }),
  review: defineRoute({
    method: 'PUT',
    path: '/safety-events/:id/review',
    summary: 'Mark an event coached or dismissed',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    body: z.discriminatedUnion('state', [
      z.object({ state: z.literal('coached'), coachingNote: safetyNoteSchema }),
      z.object({ state: z.literal('dismissed') }),
    ]),
    response: safetyEventSchema,
  }),
  correctDriver: defineRoute({
    method: 'PUT',
    path: '/safety-events/:id/driver',
    summary: 'Name the driver of an event. Later logs no longer change it.',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    body: z.object({ driverId: idSchema.nullable() }),
    response: safetyEventSchema,
  }),
  comment: defineRoute({
    method: 'PUT',
    path: '/safety-events/:id/comment',
    summary: "Add a comment to the caller's own event; idempotent by its text",
    access: DRIVING_ROLES,
    params: idParamsSchema,
    body: z.object({ driverComment: safetyNoteSchema }),
    response: safetyEventSchema,
  }),
};
