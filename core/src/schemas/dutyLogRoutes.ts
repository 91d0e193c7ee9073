import { z } from 'zod';
import { DAY_MS } from '../time';
import { ALL_ROLES, DRIVING_ROLES, MANAGING_ROLES, userSchema } from './accounts';
import { batchResultSchema, unvalidatedRecordSchema } from './batch';
import { DUTY_STATUSES, dutyEventSchema, HOS_EXCEPTIONS } from './dutyEvents';
import {
  buildTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { clockValuesSchema, CYCLE_RULES, HOS_EXEMPTIONS } from './hosRules';
import { editRequestSchema } from './logEdits';
import { defineRoute } from './routeContract';
import { violationSchema } from './violations';

export const MAX_EVENT_BATCH_SIZE = 500;

const MAX_RANGE_DAY_COUNT = 190;

/** An inclusive range of log dates, long enough for the six-month retention period. */
export const dateRangeSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(
    ({ firstDate, lastDate }) =>
      firstDate <= lastDate && Date.parse(lastDate) - Date.parse(firstDate) < MAX_RANGE_DAY_COUNT * DAY_MS,
    { path: ['lastDate'], error: 'invalid_date_range' },
  );
export type DateRange = z.infer<typeof dateRangeSchema>;

const driverSummarySchema = z.object({
  driver: userSchema,
  currentStatus: z.object({ status: z.enum(DUTY_STATUSES), startAt: timestampSchema }).nullable(),
  remainingMs: clockValuesSchema,
  /** The rule set and the exemptions in effect. */
  cycleRule: z.enum(CYCLE_RULES),
  exemptions: z.array(z.enum(HOS_EXEMPTIONS)),
  exceptions: z.array(z.enum(HOS_EXCEPTIONS)),
  /** Among the last 14 completed days. */
  uncertifiedDates: z.array(dateSchema),
  lastSyncedAt: timestampSchema.nullable(),
  /** When the rest in progress gives a new shift. */
  hoursReturnAt: timestampSchema.nullable(),
  vehicleId: idSchema.nullable(),
  town: z.string().nullable(),
  findingCount: z.int(),
});
export type DriverSummary = z.infer<typeof driverSummarySchema>;

/** The records of one driver that changed after a revision, up to and including `revision`. */
export const logChangesSchema = z.object({
  revision: z.int(),
  hasMore: z.boolean(),
  events: z.array(dutyEventSchema),
  violations: z.array(violationSchema),
  editRequests: z.array(editRequestSchema),
});
export type LogChanges = z.infer<typeof logChangesSchema>;

export const dutyLogRoutes = {
  uploadEvents: defineRoute({
    method: 'POST',
    path: '/events/batch',
    summary: 'Upload duty events in seq order; idempotent by event id',
    access: [...DRIVING_ROLES, 'device'],
    allowsDeactivatedUser: true,
    body: z.object({
      installationId: idSchema,
      /** The time up to which this installation has uploaded everything, this batch included. */
      syncWatermarkAt: timestampSchema,
      events: z.array(unvalidatedRecordSchema).max(MAX_EVENT_BATCH_SIZE),
    }),
    response: batchResultSchema,
  }),
  pullChanges: defineRoute({
    method: 'GET',
    path: '/log/changes',
    summary: "Read a page of changes to the caller's own log",
    access: DRIVING_ROLES,
    query: z.object({ afterRevision: z.coerce.number<number>().int().min(0) }),
    response: logChangesSchema,
  }),
  listEvents: defineRoute({
    method: 'GET',
    path: '/drivers/:id/events',
    summary: "Read a driver's events for up to 190 days, with the neighbouring events that the timeline needs",
    access: ALL_ROLES,
    params: idParamsSchema,
    query: dateRangeSchema,
    response: z.object({ events: z.array(dutyEventSchema) }),
  }),
};

export const DRIVER_ORDERS = ['name', 'status', 'mostHours', 'fewestHours', 'findings'] as const;
export const DRIVER_GROUPS = ['all', 'driving', 'onDuty', 'resting', 'lowHours', 'withFindings'] as const;

const driverFilterSchema = z.object({
  search: buildTextSchema(0, 60).default(''),
  order: z.enum(DRIVER_ORDERS).default('name'),
  /** `lowHours` is less than 2 hours of driving, not counting the break. */
  group: z.enum(DRIVER_GROUPS).default('all'),
});
export type DriverFilter = z.infer<typeof driverFilterSchema>;

export const driverRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/drivers',
    summary: 'List 50 drivers with their status and remaining hours',
    access: MANAGING_ROLES,
    query: driverFilterSchema.extend({ offset: offsetSchema }),
    response: z.object({ items: z.array(driverSummarySchema), nextOffset: nextOffsetSchema }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/drivers/:id',
    summary: "Read one driver's status and remaining hours",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: driverSummarySchema,
  }),
};
