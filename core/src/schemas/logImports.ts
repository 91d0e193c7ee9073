import { z } from 'zod';
import { ALL_ROLES, DRIVING_ROLES } from './accounts';
import { logSourceSchema } from './dutyEvents';
import { idParamsSchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { MAX_IMPORT_LENGTH } from './importFiles';
import { dayHoursSchema } from './reports';
import { defineRoute } from './routeContract';
import { TIMEZONES } from './terminals';

const logImportPreviewSchema = z.object({
  driverId: idSchema,
  source: logSourceSchema,
  /** The time zone in which the file's times are read. */
  timezone: z.enum(TIMEZONES),
  /** The file's days. A skipped one is in the log already. */
  days: z.array(dayHoursSchema.extend({ isSkipped: z.boolean() })),
});
export type LogImportPreview = z.infer<typeof logImportPreviewSchema>;

const logImportSchema = logImportPreviewSchema.extend({
  id: idSchema,
  authorName: z.string(),
  importedAt: timestampSchema,
  state: z.enum(['pending', 'accepted', 'rejected', 'undone']),
});
export type LogImport = z.infer<typeof logImportSchema>;

const logFileSchema = z.object({
  /** An ELD output file. */
  text: z.string().max(MAX_IMPORT_LENGTH),
  /** By default it is inferred from the file's UTC offset. */
  timezone: z.enum(TIMEZONES).optional(),
});

export const logImportRoutes = {
  preview: defineRoute({
    method: 'POST',
    path: '/log-imports/preview',
    summary: "Verify another ELD's output file, find its driver by licence, and list its days",
    access: ALL_ROLES,
    body: logFileSchema,
    response: logImportPreviewSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/drivers/:id/log-imports',
    summary: "Import another ELD's output file. A manager's import waits for the driver. Idempotent by id.",
    access: ALL_ROLES,
    params: idParamsSchema,
    body: logFileSchema.extend({ id: idSchema }),
    response: logImportSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/log-imports',
    summary: 'List 50 log imports, newest first; a driver gets their own',
    access: ALL_ROLES,
    query: z.object({ driverId: idSchema.optional(), offset: offsetSchema }),
    response: z.object({ items: z.array(logImportSchema), nextOffset: nextOffsetSchema }),
  }),
  getFile: defineRoute({
    method: 'GET',
    path: '/log-imports/:id/file',
    summary: 'Read the original file',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: z.object({ text: z.string() }),
  }),
  answer: defineRoute({
    method: 'POST',
    path: '/log-imports/:id/answer',
    summary: "Accept or reject a manager's import into the caller's log",
    access: DRIVING_ROLES,
    params: idParamsSchema,
    body: z.object({ isAccepted: z.boolean() }),
    response: logImportSchema,
  }),
  undo: defineRoute({
    method: 'DELETE',
    path: '/log-imports/:id',
    summary: 'Withdraw a pending import or, as its driver, take an accepted one out of the log',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: logImportSchema,
  }),
};
