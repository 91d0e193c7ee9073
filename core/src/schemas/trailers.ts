import { z } from 'zod';
import { ACCESS_LEVELS, MAINTENANCE_LEVELS, MANAGING_ROLES } from './accounts';
import { buildOriginalSchema, idParamsSchema, idSchema, nextOffsetSchema, timestampSchema } from './fields';
import { positionSchema } from './positions';
import { defineRoute } from './routeContract';
import { trailerFieldsSchema, trailerSchema } from './vehicles';

const trailerLocationSchema = z.object({
  id: idSchema,
  /** Who has it now or, with `droppedAt`, who dropped it. Null until a log names it. */
  driverId: idSchema.nullable(),
  droppedAt: timestampSchema.nullable(),
  dropLocation: z.string().nullable(),
  /** The last position from its own tracker. */
  position: positionSchema.pick({ at: true, lat: true, lon: true }).nullable(),
});
export type TrailerLocation = z.infer<typeof trailerLocationSchema>;

export const trailerRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/trailers',
    summary: 'Add a trailer. One that reports already name keeps its id and its records.',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    body: trailerFieldsSchema.extend({ id: idSchema }),
    response: trailerSchema,
  }),
  update: defineRoute({
    method: 'PUT',
    path: '/trailers/:id',
    summary: 'Edit a trailer',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    params: idParamsSchema,
    body: trailerFieldsSchema.extend({ original: buildOriginalSchema(trailerFieldsSchema) }),
    response: trailerSchema,
  }),
  listLocations: defineRoute({
    method: 'GET',
    path: '/trailer-locations',
    summary: 'List who has each trailer, or where and by whom it was dropped',
    access: MANAGING_ROLES,
    accessLevels: ACCESS_LEVELS,
    response: z.object({ items: z.array(trailerLocationSchema), nextOffset: nextOffsetSchema }),
  }),
};
