import { defineRoute } from '@dutyline/core';
import { z } from 'zod';

/** Phones and the dev server exchange their clock offset on every request, and each adopts the larger one. */
export const CLOCK_OFFSET_HEADER = 'x-dev-clock-offset';

export const devRoutes = {
  getState: defineRoute({
    method: 'GET',
    path: '/dev/state',
    summary: 'Read the id of the dev database',
    access: 'public',
    response: z.object({ databaseId: z.string() }),
  }),
};
