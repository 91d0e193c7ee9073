import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import {
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  namedLocationSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { coordinatesSchema, positionRoutes } from './positions';
import { defineRoute } from './routeContract';

export const DEFAULT_FREE_MINUTES = 120;
export const DEFAULT_SITE_RADIUS_MILES = 0.5;

/** A customer's named location. */
export const siteSchema = namedLocationSchema.extend({
  id: idSchema,
  radiusMiles: z.number().min(0.05).max(5).default(DEFAULT_SITE_RADIUS_MILES),
  freeMinutes: z.int().min(0).max(1440).default(DEFAULT_FREE_MINUTES),
});
export type Site = z.infer<typeof siteSchema>;

export const stopSchema = z.object({
  vehicleId: idSchema,
  /** Null for a stop that only a log with a typed location shows. */
  coordinates: coordinatesSchema.nullable(),
  town: z.string(),
  source: z.enum(['gps', 'log']),
  site: siteSchema.nullable(),
  arrivedAt: timestampSchema,
  departedAt: timestampSchema.nullable(),
  activities: z.array(z.enum(['loading', 'unloading'])),
  durationMinutes: z.int(),
  /** Null unless the stop has an activity or a site. */
  freeMinutes: z.int().nullable(),
  /** Rests of 10 hours or more, which are not detention. */
  restMinutes: z.int(),
  detentionMinutes: z.int(),
});
export type Stop = z.infer<typeof stopSchema>;

export const stopRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/stops',
    summary: "List a truck's stops of up to 31 days, without those of personal conveyance",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    query: positionRoutes.getRoute.query,
    response: z.object({ items: z.array(stopSchema), nextOffset: nextOffsetSchema }),
  }),
  listSites: defineRoute({
    method: 'GET',
    path: '/sites',
    summary: 'List 50 customer sites by name',
    access: MANAGING_ROLES,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(siteSchema), nextOffset: nextOffsetSchema }),
  }),
  saveSite: defineRoute({
    method: 'POST',
    path: '/sites',
    summary: 'Add a customer site, or edit the one with this id',
    access: MANAGING_ROLES,
    body: siteSchema,
    response: emptyObjectSchema,
  }),
  deleteSite: defineRoute({
    method: 'DELETE',
    path: '/sites/:id',
    summary: 'Delete a customer site',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};
