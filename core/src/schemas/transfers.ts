import { z } from 'zod';
import { ALL_ROLES, MANAGING_ROLES } from './accounts';
import { dutyEventSchema } from './dutyEvents';
import { dateRangeSchema } from './dutyLogRoutes';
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
import { unidentifiedDriveSchema } from './unassignedDriving';

export const TRANSFER_METHODS = ['web', 'email'] as const;

/** Omitted dates mean the roadside range: today and the previous 7 days. */
const optionalRangeSchema = z.object({ firstDate: dateSchema.optional(), lastDate: dateSchema.optional() });

export const transferFieldsSchema = z.object({ method: z.enum(TRANSFER_METHODS), commentKey: buildTextSchema(0, 60) });

export const transferSchema = transferFieldsSchema.extend({
  id: idSchema,
  /** Null for the unidentified driving of `vehicleId`. */
  driverId: idSchema.nullable(),
  vehicleId: idSchema.nullish(),
  firstDate: dateSchema,
  lastDate: dateSchema,
  requestedAt: timestampSchema,
  completedAt: timestampSchema.nullish(),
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

const outputFileQuerySchema = optionalRangeSchema.extend({ format: z.enum(['csv', 'json']).default('csv') });
const outputFileSchema = z.object({ fileName: z.string(), text: z.string() });

export const transferRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/transfers',
    summary: "Send a driver's or a vehicle's output file to the regulator; idempotent by id",
    access: ALL_ROLES,
    body: transferFieldsSchema
      .extend({
        ...optionalRangeSchema.shape,
        id: idSchema.optional(),
        driverId: idSchema.nullish(),
        vehicleId: idSchema.nullish(),
        requestedAt: timestampSchema.optional(),
      })
      .refine(
        ({ driverId, vehicleId }) => Boolean(driverId) !== Boolean(vehicleId),
        'exactly one of driverId and vehicleId must be set',
      ),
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
    query: outputFileQuerySchema,
    response: outputFileSchema,
  }),
  getVehicleOutputFile: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/output-file',
    summary: "Download the ELD output file of a vehicle's unidentified driver profile",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    query: outputFileQuerySchema,
    response: outputFileSchema,
  }),
  getReportRecords: defineRoute({
    method: 'GET',
    path: '/drivers/:id/report-records',
    summary: "Read what a driver's printed log is built from",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    query: dateRangeSchema,
    response: z.object({
      events: z.array(dutyEventSchema),
      vehicleEvents: z.array(dutyEventSchema),
      drives: z.array(unidentifiedDriveSchema),
    }),
  }),
  getAuditSubjects: defineRoute({
    method: 'GET',
    path: '/audit-subjects',
    summary: 'List the drivers who have a log in a date range, and who used which vehicle in it',
    access: MANAGING_ROLES,
    query: dateRangeSchema,
    response: z.object({
      loggedDriverIds: z.array(idSchema),
      /** `driverId` is null for the unidentified driver profile. */
      vehicleUses: z.array(z.object({ vehicleId: idSchema, driverId: idSchema.nullable() })),
    }),
  }),
};
