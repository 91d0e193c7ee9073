import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import { dateRangeSchema } from './dutyLogRoutes';
import { csvTextSchema, idParamsSchema, idSchema } from './fields';
import { defineRoute } from './routeContract';

export const AUDIT_REPORT_NAMES = [
  'violations',
  'edits',
  'unassigned-driving',
  'malfunctions',
  'setting-changes',
  'documents',
  'messages',
] as const;
export type AuditReportName = (typeof AUDIT_REPORT_NAMES)[number];

/** More would exceed the usual 8 KB limit of a request line. */
export const MAX_ARCHIVE_SELECTION = 150;

const idListSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(idSchema).max(MAX_ARCHIVE_SELECTION))
  .optional();

export const auditRoutes = {
  getArchive: defineRoute({
    method: 'GET',
    path: '/audit-archive',
    summary:
      'Download the records of up to 190 days as a ZIP file: all, or those of the comma-separated driverIds and vehicleIds',
    access: MANAGING_ROLES,
    query: dateRangeSchema.safeExtend({
      driverIds: idListSchema,
      vehicleIds: idListSchema,
      includesPhotos: z.stringbool().default(true),
    }),
    response: z.unknown(),
  }),
  getReport: defineRoute({
    method: 'GET',
    path: '/audit-reports/:name',
    summary: "Download one of the archive's CSV files",
    access: MANAGING_ROLES,
    params: z.object({ name: z.enum(AUDIT_REPORT_NAMES) }),
    query: dateRangeSchema.safeExtend({ driverIds: idListSchema, vehicleIds: idListSchema }),
    response: csvTextSchema,
  }),
  getIncidentArchive: defineRoute({
    method: 'GET',
    path: '/safety-events/:id/archive',
    summary: "Download a safety event's clip, route, speeds, logs and last inspection as a ZIP file",
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: z.unknown(),
  }),
};
