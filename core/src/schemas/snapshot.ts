import { z } from 'zod';
import { ACCESS_LEVELS, ALL_ROLES, companySchema, userSchema } from './accounts';
import { deviceSchema } from './devices';
import { defectSchema } from './dvirs';
import { idSchema, timestampSchema } from './fields';
import { FINDING_KINDS } from './findings';
import { editRequestSchema } from './logEdits';
import { dueServiceSchema } from './maintenance';
import { malfunctionSchema } from './malfunctions';
import { defineRoute } from './routeContract';
import { safetyEventSchema, safetyReportSchema } from './safetyEvents';
import { sensorLimitsSchema, sensorStateSchema } from './sensors';
import { supportChannelsSchema } from './support';
import { eldRegistrationSchema } from './transfers';
import { driveSchema, unidentifiedDriveSchema } from './unassignedDriving';
import { trailerSchema, vehicleSchema } from './vehicles';
import { violationSchema } from './violations';

/** A signed-in user and their company's settings. */
export const accountSchema = z.object({ user: userSchema, company: companySchema });
export type Account = z.infer<typeof accountSchema>;

export const accountWithPinSchema = accountSchema.extend({ inspectionPin: z.string().nullable().default(null) });
export type AccountWithPin = z.infer<typeof accountWithPinSchema>;

/** What belongs to some vehicles. */
const equipmentStateSchema = z.object({
  devices: z.array(deviceSchema).default([]),
  sensorReadings: z.array(sensorStateSchema).default([]),
  /** The limits of the sensors that have no reading yet. */
  pendingSensorLimits: z.array(sensorLimitsSchema).default([]),
  /** Those that are open, or that wait for the next driver's review or a manager's check. */
  defects: z.array(defectSchema).default([]),
  /** For a driver: the unclaimed driving of the last 8 days. */
  recentUnassignedDrives: z.array(unidentifiedDriveSchema).default([]),
  /** Lets the phone that recorded a drive learn that it was claimed. */
  claimedDriveIds: z.array(idSchema).default([]),
  /** The recent collisions whose speeds no phone has sent yet. */
  speedRequests: z.array(safetyReportSchema.pick({ id: true, vehicleId: true, at: true })).default([]),
});
export type EquipmentState = z.infer<typeof equipmentStateSchema>;

/** The phone stores it for offline use, so a new field needs a default. */
export const fleetSchema = equipmentStateSchema.extend({
  /** Includes deleted vehicles, which old records still name. */
  vehicles: z.array(vehicleSchema).default([]),
  trailers: z.array(trailerSchema).default([]),
  /** Every driver and owner for a manager; only the caller for a driver. */
  drivers: z.array(userSchema).default([]),
});
export type Fleet = z.infer<typeof fleetSchema>;
export const EMPTY_FLEET: Fleet = fleetSchema.parse({});

/** The newest page of each list that waits for a manager. */
export const managerAlertsSchema = z.object({
  violations: z.array(violationSchema).default([]),
  /** The requests that wait for a driver. A driver pulls their own with the log. */
  editRequests: z.array(editRequestSchema.omit({ proposed: true })).default([]),
  safetyEvents: z.array(safetyEventSchema).default([]),
  openUnassignedDrives: z.array(driveSchema).default([]),
  dueServices: z.array(dueServiceSchema).default([]),
  activeMalfunctions: z.array(malfunctionSchema).default([]),
  /** Of the open findings, the most urgent kind first. */
  findingCounts: z.array(z.object({ kind: z.enum(FINDING_KINDS), count: z.int() })).default([]),
  unreadMessageCount: z.int().default(0),
});
export type ManagerAlerts = z.infer<typeof managerAlertsSchema>;
export const NO_ALERTS: ManagerAlerts = managerAlertsSchema.parse({});

/** What is the same for every company on a server. */
export const serverInfoSchema = z.object({
  support: supportChannelsSchema.optional(),
  /** Null until the operator has registered with FMCSA. */
  eldRegistration: eldRegistrationSchema.nullable().default(null),
  /** Consecutive failures of the server's transfer self-test. */
  transferFailureCount: z.int().default(0),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const pullFieldsSchema = z.object({
  serverTime: timestampSchema,
  /** Present when the caller's token is more than a day old. */
  renewedToken: z.string().optional(),
});

const snapshotSchema = z.object({
  ...accountWithPinSchema.shape,
  ...fleetSchema.shape,
  ...managerAlertsSchema.shape,
  ...serverInfoSchema.shape,
  ...pullFieldsSchema.shape,
  /** Where the feed continues. */
  fleetRevision: z.int(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotRoute = defineRoute({
  method: 'GET',
  path: '/company/snapshot',
  summary:
    'Read the company state that the caller may see. Above maxVehicleCount, the fleet is left for GET /changes to bring in pages.',
  access: ALL_ROLES,
  accessLevels: ACCESS_LEVELS,
  query: z.object({ maxVehicleCount: z.coerce.number<number>().int().min(0).optional() }),
  response: snapshotSchema,
});
