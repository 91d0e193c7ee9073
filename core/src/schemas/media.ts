import { z } from 'zod';
import { ACCESS_LEVELS, ALL_ROLES } from './accounts';
import { idSchema } from './fields';
import { defineRoute } from './routeContract';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_CLIP_BYTES = 100 * 1024 * 1024;

export const mediaRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/media',
    summary: 'Upload one photo (10 MB) or clip (100 MB) as multipart/form-data; idempotent by key',
    access: [...ALL_ROLES, 'device'],
    allowsDeactivatedUser: true,
    isMultipart: true,
    query: z.object({ key: idSchema.optional() }),
    body: z.custom<FormData>(),
    response: z.object({ key: idSchema }),
  }),
  download: defineRoute({
    method: 'GET',
    path: '/media/:key',
    summary: 'Download a photo or clip; supports Range',
    access: ALL_ROLES,
    accessLevels: ACCESS_LEVELS,
    params: z.object({ key: idSchema }),
    response: z.unknown(),
  }),
};
