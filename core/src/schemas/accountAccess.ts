import { z } from 'zod';
import { ALL_ROLES } from './accounts';
import { emptyObjectSchema, idParamsSchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';

const sessionSchema = z.object({
  id: idSchema,
  /** Empty for a caller that named no phone. */
  phoneName: z.string(),
  startedAt: timestampSchema,
  /** Accurate to a day. */
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type UserSession = z.infer<typeof sessionSchema>;

const accountEventSchema = z.object({
  id: idSchema,
  kind: z.enum(['resetCodeIssued', 'sessionEnded', 'identityCorrected', 'precisePositionsExported']),
  at: timestampSchema,
  authorName: z.string(),
  /** The phone, the new values, or the unit number and the quarter. */
  detail: z.string(),
});
export type AccountEvent = z.infer<typeof accountEventSchema>;

export const accountAccessRoutes = {
  listSessions: defineRoute({
    method: 'GET',
    path: '/users/:id/sessions',
    summary: "List 50 of a user's sessions. Another user's need full access.",
    access: ALL_ROLES,
    isPersonal: true,
    params: idParamsSchema,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(sessionSchema), nextOffset: nextOffsetSchema }),
  }),
  endSession: defineRoute({
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'End a session, with its ELD unit tokens and its push messages',
    access: ALL_ROLES,
    isPersonal: true,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
  listHistory: defineRoute({
    method: 'GET',
    path: '/users/:id/history',
    summary: "List 50 actions on a user's account or private positions, newest first",
    access: ALL_ROLES,
    isPersonal: true,
    params: idParamsSchema,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(accountEventSchema), nextOffset: nextOffsetSchema }),
  }),
};
