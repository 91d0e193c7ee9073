import { defineRoute, emptyObjectSchema, tokenResponseSchema } from '@dutyline/core';
import { z } from 'zod';

/** Phones and the dev server exchange their clock offset on every request, and each adopts the larger one. */
export const CLOCK_OFFSET_HEADER = 'x-dev-clock-offset';

export const devRoutes = {
  createTestDriver: defineRoute({
    method: 'POST',
    path: '/dev/test-drivers',
    summary: 'Create a driver who has 9:55 of driving',
    access: 'public',
    body: emptyObjectSchema,
    response: tokenResponseSchema,
  }),
  getState: defineRoute({
    method: 'GET',
    path: '/dev/state',
    summary: 'Read the id of the dev database',
    access: 'public',
    response: z.object({ databaseId: z.string() }),
  }),
};
