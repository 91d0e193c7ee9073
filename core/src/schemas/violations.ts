import { z } from 'zod';
import { ALL_ROLES, MANAGING_ROLES } from './accounts';
import { emptyObjectSchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { HOS_RULES } from './hosRules';
import { defineRoute } from './routeContract';

export const VIOLATION_STATES = ['open', 'acknowledged', 'withdrawn'] as const;

export const violationSchema = z.object({
  /** Derived from the driver, the rule and `startedAt`, so the phone and the server agree on it. */
  id: z.string().regex(/^[\w-]{1,80}$/),
  driverId: idSchema,
  rule: z.enum(HOS_RULES),
  startedAt: timestampSchema,
  /** True when the limit passed after the wheels had stopped, before the status changed. */
  startedWhileStopped: z.boolean().optional(),
  state: z.enum(VIOLATION_STATES),
});
export type Violation = z.infer<typeof violationSchema>;

export const violationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/violations',
    summary: "List 50 of the company's violations in one state, newest first",
    access: MANAGING_ROLES,
    query: z.object({ state: z.enum(VIOLATION_STATES).default('open'), offset: offsetSchema }),
    response: z.object({ items: z.array(violationSchema), nextOffset: nextOffsetSchema }),
  }),
  acknowledge: defineRoute({
    method: 'POST',
    path: '/violations/:id/acknowledgement',
    summary: 'Acknowledge an open violation',
    access: ALL_ROLES,
    params: violationSchema.pick({ id: true }),
    body: emptyObjectSchema,
    response: emptyObjectSchema,
  }),
};
