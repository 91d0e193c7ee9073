import { z } from 'zod';
import { ALL_ROLES } from './accounts';
import {
  buildTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';

export const TRANSFER_METHODS = ['web', 'email'] as const;

/** Omitted dates mean the roadside range: today and the previous 7 days. */
const optionalRangeSchema = z.object({ firstDate: dateSchema.optional(), lastDate: dateSchema.optional() });

export const transferFieldsSchema = z.object({ method: z.enum(TRANSFER_METHODS), commentKey: buildTextSchema(0, 60) });

export const transferSchema = transferFieldsSchema.extend({
  id: idSchema,
  driverId: idSchema,
  firstDate: dateSchema,
  lastDate: dateSchema,
  requestedAt: timestampSchema,
  state: z.enum(['queued', 'sent', 'failed']),
  /** The regulator's messages or the reason for a failure, in English. */
  response: z.string(),
  submissionId: z.string().nullable(),
});
export type Transfer = z.infer<typeof transferSchema>;

/** The operator's registration with FMCSA. */
export const eldRegistrationSchema = z.object({
  registrationId: z.string(),
  identifier: z.string(),
  providerName: z.string(),
});
export type EldRegistration = z.infer<typeof eldRegistrationSchema>;

export const transferRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/transfers',
    summary: "Send a driver's output file to the regulator; idempotent by id",
    access: ALL_ROLES,
    body: transferFieldsSchema.extend({
      ...optionalRangeSchema.shape,
      id: idSchema.optional(),
      driverId: idSchema,
      requestedAt: timestampSchema.optional(),
    }),
    response: transferSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/transfers',
    summary: 'List 50 transfers, newest first; a driver gets only their own',
    access: ALL_ROLES,
    query: z.object({ driverId: idSchema.optional(), offset: offsetSchema }),
    response: z.object({ items: z.array(transferSchema), nextOffset: nextOffsetSchema }),
  }),
  getOutputFile: defineRoute({
    method: 'GET',
    path: '/drivers/:id/output-file',
    summary: "Download a driver's ELD output file; with format=json, its name and text",
    access: ALL_ROLES,
    params: idParamsSchema,
    query: optionalRangeSchema.extend({ format: z.enum(['csv', 'json']).default('csv') }),
    response: z.object({ fileName: z.string(), text: z.string() }),
  }),
};
