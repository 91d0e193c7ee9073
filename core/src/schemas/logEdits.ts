import { z } from 'zod';
import { ALL_ROLES, DRIVING_ROLES, MANAGING_ROLES } from './accounts';
import { annotationSchema, DUTY_STATUSES, dutyEventSchema, manualLocationSchema, noteSchema } from './dutyEvents';
import { emptyObjectSchema, idParamsSchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';

export const MAX_CHANGED_EVENTS = 500;

/** A request to set `status` from `startAt` to `endAt`. */
export const editIntentSchema = z
  .object({
    /** The event to change, or null to insert a period. */
    eventId: idSchema.nullable(),
    status: z.enum(DUTY_STATUSES),
    startAt: timestampSchema,
    /** Null for a status that is still in effect. */
    endAt: timestampSchema.nullable(),
    /** Empty keeps the location of the changed event. */
    manualLocation: z.string().trim(),
    note: noteSchema,
    annotation: annotationSchema,
    /** Those of the change that the author reviewed. With it, the edit is refused if the log has changed since. */
    expectedEventIds: z.array(idSchema).max(MAX_CHANGED_EVENTS).optional(),
  })
  .refine(({ startAt, endAt }) => endAt === null || startAt < endAt, { path: ['endAt'], error: 'end_before_start' })
  .refine(
    ({ eventId, manualLocation }) =>
      (eventId !== null && manualLocation === '') || manualLocationSchema.safeParse(manualLocation).success,
    { path: ['manualLocation'], error: 'location_length' },
  );
export type EditIntent = z.infer<typeof editIntentSchema>;

/** One atomic change of a log between `startAt` and `endAt`: it adds events and names the ones they replace. */
const logChangeSchema = z.object({
  startAt: timestampSchema,
  endAt: timestampSchema,
  /** The status events that were in effect in that range. The change is outdated once they differ. */
  expectedEventIds: z.array(idSchema).max(MAX_CHANGED_EVENTS),
  /** The status of the first expected event, if it started earlier and stays. Any event with that status will do. */
  openingStatus: z.enum(DUTY_STATUSES).optional(),
  replacedEventIds: z.array(idSchema).max(MAX_CHANGED_EVENTS),
  events: z.array(dutyEventSchema).min(1).max(MAX_CHANGED_EVENTS),
});
export type LogChange = z.infer<typeof logChangeSchema>;

export const editRequestSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  /** A manager's edit, a manager's assignment of unassigned driving, or a co-driver's reassignment of driving. */
  kind: z.enum(['edit', 'assignment', 'reassignment']),
  /** The events that it replaces. */
  eventIds: z.array(idSchema),
  drivingPeriodId: idSchema.nullable(),
  proposedBy: idSchema,
  proposerName: z.string(),
  proposedAt: timestampSchema,
  proposed: logChangeSchema,
  annotation: z.string(),
  /** For a reassignment: the proposer's rest continues through the drive, instead of ON. */
  restoresRest: z.boolean().optional(),
  state: z.enum(['pending', 'accepted', 'rejected', 'outdated', 'withdrawn']),
});
export type EditRequest = z.infer<typeof editRequestSchema>;

const recordSchema = z.object({ id: idSchema, recordedAt: timestampSchema });

/** What a driver does to their own log, other than recording an event. */
const logEditSchema = z.discriminatedUnion('kind', [
  recordSchema.extend({ kind: z.literal('edit'), change: logChangeSchema }),
  recordSchema.extend({ kind: z.literal('claim'), drivingPeriodId: idSchema, change: logChangeSchema }),
  recordSchema.extend({ kind: z.literal('answer'), requestId: idSchema, isAccepted: z.boolean() }),
  recordSchema.extend({
    kind: z.literal('reassignment'),
    eventId: idSchema,
    annotation: annotationSchema,
    restoresRest: z.boolean().optional(),
  }),
  recordSchema.extend({ kind: z.literal('return'), eventId: idSchema, annotation: annotationSchema }),
]);
export type LogEdit = z.infer<typeof logEditSchema>;

export const logEditRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/log/edits',
    summary:
      "Edit the caller's log, claim or return unassigned driving, answer an edit request, or offer driving to the co-driver; idempotent by id",
    access: DRIVING_ROLES,
    allowsDeactivatedUser: true,
    body: logEditSchema,
    response: emptyObjectSchema,
  }),
  propose: defineRoute({
    method: 'POST',
    path: '/edit-requests',
    summary: 'Propose an edit to a driver; idempotent by id',
    access: MANAGING_ROLES,
    body: z.object({ id: idSchema, driverId: idSchema, intent: editIntentSchema }),
    response: editRequestSchema,
  }),
  listPending: defineRoute({
    method: 'GET',
    path: '/edit-requests',
    summary: 'List 50 pending requests, newest first; a driver gets those that they made',
    access: ALL_ROLES,
    query: z.object({ driverId: idSchema.optional(), drivingPeriodId: idSchema.optional(), offset: offsetSchema }),
    response: z.object({ items: z.array(editRequestSchema.omit({ proposed: true })), nextOffset: nextOffsetSchema }),
  }),
  withdraw: defineRoute({
    method: 'POST',
    path: '/edit-requests/:id/withdrawal',
    summary: 'Withdraw a pending request; a driver can withdraw only one that they made',
    access: ALL_ROLES,
    params: idParamsSchema,
    body: emptyObjectSchema,
    response: emptyObjectSchema,
  }),
};
