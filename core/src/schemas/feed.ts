import { z } from 'zod';
import { ACCESS_LEVELS, ALL_ROLES } from './accounts';
import { dutyEventSchema } from './dutyEvents';
import { logChangesSchema } from './dutyLogRoutes';
import { idSchema, timestampSchema } from './fields';
import { messageSchema } from './messages';
import { defineRoute } from './routeContract';
import { accountWithPinSchema, fleetSchema, managerAlertsSchema, pullFieldsSchema, serverInfoSchema } from './snapshot';

export const MAX_FEED_PAGE_SIZE = 1000;

const revisionSchema = z.coerce.number<number>().int().min(0);

/** How far a phone has pulled. It sends the fields of the last response's cursor with its next request. */
const feedCursorSchema = z.object({
  fleetRevision: revisionSchema,
  /** The vehicle whose devices, defects, sensors and unassigned driving are up to date on the phone. */
  pulledVehicleId: idSchema.optional(),
  logRevision: revisionSchema,
  /** These three are set between the pages of one set of log changes. After its last page, this is `logRevision`. */
  nextLogRevision: revisionSchema.optional(),
  beforeAt: timestampSchema.optional(),
  beforeId: idSchema.optional(),
});
export type FeedCursor = z.infer<typeof feedCursorSchema>;

const feedQuerySchema = feedCursorSchema.extend({
  /** The vehicle that is selected on the phone. */
  vehicleId: idSchema.optional(),
  /** The phone's wall clock, against which the server checks its own. */
  phoneTimeMs: z.coerce.number<number>().optional(),
  /** The most events, and the most fleet changes, on one page. */
  limit: z.coerce.number<number>().int().min(1).max(MAX_FEED_PAGE_SIZE).default(MAX_FEED_PAGE_SIZE),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

/** The changed vehicles and drivers, and everything that now belongs to the vehicles of `equipmentVehicleIds`. */
const fleetUpdateSchema = fleetSchema.extend({ equipmentVehicleIds: z.array(idSchema) });
export type FleetUpdate = z.infer<typeof fleetUpdateSchema>;

const logPageSchema = logChangesSchema
  .pick({ events: true, violations: true, editRequests: true })
  .extend({ messages: z.array(messageSchema).default([]) });
export type LogPage = z.infer<typeof logPageSchema>;

/** A vehicle's totals at the last event that any phone recorded while linked to it. They are null during PC. */
const vehicleReadingSchema = dutyEventSchema.pick({
  installationId: true,
  startAt: true,
  odometer: true,
  engineHours: true,
});
export type VehicleReading = z.infer<typeof vehicleReadingSchema>;

/** A section is absent when nothing in it has changed. */
const feedPageSchema = pullFieldsSchema.extend({
  account: accountWithPinSchema.optional(),
  fleet: fleetUpdateSchema.optional(),
  alerts: managerAlertsSchema.optional(),
  log: logPageSchema.optional(),
  vehicleReading: vehicleReadingSchema.optional(),
  serverInfo: serverInfoSchema,
  cursor: feedCursorSchema,
  hasMore: z.boolean(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const feedRoute = defineRoute({
  method: 'GET',
  path: '/changes',
  summary: "Read a page of what has changed for the caller and one vehicle since a snapshot's or a page's cursor",
  access: ALL_ROLES,
  accessLevels: ACCESS_LEVELS,
  isTelemetry: true,
  query: feedQuerySchema,
  response: feedPageSchema,
});
