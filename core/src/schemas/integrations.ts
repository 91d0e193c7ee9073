import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import { pairingSchema } from './devices';
import {
  buildTextSchema,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';

export const API_KEY_SCOPES = ['read', 'ingest'] as const;

export const newApiKeySchema = z.object({
  id: idSchema,
  name: buildTextSchema(1, 60, 'required'),
  scope: z.enum(API_KEY_SCOPES),
});

const apiKeySchema = newApiKeySchema.extend({
  authorName: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const apiKeyRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/api-keys',
    summary: 'Create an API key, whose token is returned only once. A repeat with its id replaces the token.',
    access: MANAGING_ROLES,
    body: newApiKeySchema,
    response: z.object({ token: z.string() }),
  }),
  list: defineRoute({
    method: 'GET',
    path: '/api-keys',
    summary: 'List 50 API keys, newest first',
    access: MANAGING_ROLES,
    accessLevels: ['full'],
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(apiKeySchema), nextOffset: nextOffsetSchema }),
  }),
  revoke: defineRoute({
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke an API key',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};

const traccarPositionSchema = z.object({
  fixTime: timestampSchema,
  deviceTime: timestampSchema.nullish(),
  valid: z.boolean().default(true),
  /** True when Traccar repeats the last fix for a message that had none. */
  outdated: z.boolean().default(false),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  /** Knots. */
  speed: z.number().default(0),
  course: z.number().nullish(),
  attributes: z.record(z.string(), z.unknown()).default({}),
});
export type TraccarPosition = z.infer<typeof traccarPositionSchema>;

export const traccarRoute = defineRoute({
  method: 'POST',
  path: '/integrations/traccar',
  summary: "Accept Traccar's JSON position forwarding. device.uniqueId is the serial of a paired tracker or dashcam.",
  access: ['gateway'],
  isTelemetry: true,
  body: z.object({ device: z.object({ uniqueId: pairingSchema.shape.serial }), position: traccarPositionSchema }),
  response: emptyObjectSchema,
});
