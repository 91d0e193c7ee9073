import { z } from 'zod';
import { ALL_ROLES, companySchema, userSchema } from './accounts';
import { deviceSchema } from './devices';
import { defectSchema } from './dvirs';
import { idSchema, timestampSchema } from './fields';
import { editRequestSchema } from './logEdits';
import { defineRoute } from './routeContract';
import { safetyEventSchema } from './safetyEvents';
import { sensorStateSchema } from './sensors';
import { supportChannelsSchema } from './support';
import { eldRegistrationSchema } from './transfers';
import { driveSchema } from './unassignedDriving';
import { vehicleSchema } from './vehicles';
import { violationSchema } from './violations';

/** The company state that one user may see. The phone stores it for offline use, so a new field needs a default. */
export const snapshotSchema = z.object({
  user: userSchema,
  company: companySchema,
  /** Includes deleted vehicles, which old records still name. */
  vehicles: z.array(vehicleSchema),
  /** Every driver and owner for a manager; only the caller for a driver. */
  drivers: z.array(userSchema),
  devices: z.array(deviceSchema).default([]),
  support: supportChannelsSchema.optional(),
  sensorReadings: z.array(sensorStateSchema).default([]),
  /** For a manager: the newest page of those that wait for review. */
  safetyEvents: z.array(safetyEventSchema).default([]),
  /** Null until the operator has registered with FMCSA. */
  eldRegistration: eldRegistrationSchema.nullable().default(null),
  /** Consecutive failures of the server's transfer self-test. */
  transferFailureCount: z.int().default(0),
  /** Those that are open, or that wait for the next driver's review. */
  defects: z.array(defectSchema).default([]),
  /** For a manager: the newest page of open violations. */
  violations: z.array(violationSchema).default([]),
  /** For a manager: the requests that wait for a driver. A driver pulls their own with the log. */
  editRequests: z.array(editRequestSchema.omit({ proposed: true })).default([]),
  /** For a manager: the newest page. */
  openUnassignedDrives: z.array(driveSchema).default([]),
  /** For a driver: the unclaimed driving of the last 8 days. */
  recentUnassignedDrives: z.array(driveSchema).default([]),
  /** Lets the phone that recorded a drive learn that it was claimed. */
  claimedDriveIds: z.array(idSchema).default([]),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotRoute = defineRoute({
  method: 'GET',
  path: '/company/snapshot',
  summary: 'Read the company state that the caller may see',
  access: ALL_ROLES,
  response: snapshotSchema.extend({
    serverTime: timestampSchema,
    /** The caller's own. */
    inspectionPin: z.string().nullable().default(null),
    /** Present when the caller's token is more than a day old. */
    renewedToken: z.string().optional(),
  }),
});
