import { z } from 'zod';
import { ACCESS_LEVELS, MAINTENANCE_LEVELS, MANAGING_ROLES } from './accounts';
import { engineHoursSchema } from './dutyEvents';
import { DVIR_PARTS } from './dvirs';
import {
  buildTextSchema,
  dateSchema,
  emptyObjectSchema,
  formatQuerySchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  odometerSchema,
  serviceCostSchema,
} from './fields';
import { defineRoute } from './routeContract';

const serviceNameSchema = buildTextSchema(1, 60, 'service_name_length');

/** A trailer's odometer is the miles for which logs show it hooked. */
const meterReadingSchema = z.object({ odometer: odometerSchema.nullable(), engineHours: engineHoursSchema.nullable() });
export type MeterReading = z.infer<typeof meterReadingSchema>;

/** When a service was done. */
const servicePointSchema = meterReadingSchema.extend({ date: dateSchema });
export type ServicePoint = z.infer<typeof servicePointSchema>;

export const serviceIntervalsSchema = z.object({
  intervalMiles: z.int().min(1).max(1_000_000).nullable(),
  intervalEngineHours: z.int().min(1).max(50_000).nullable(),
  intervalMonths: z.int().min(1).max(120).nullable(),
});
export type ServiceIntervals = z.infer<typeof serviceIntervalsSchema>;

const scheduleSchema = serviceIntervalsSchema.extend({
  id: idSchema,
  vehicleId: idSchema,
  name: serviceNameSchema,
  lastService: servicePointSchema,
});

/** The service is due when the first of its intervals has passed. */
export const serviceScheduleSchema = scheduleSchema
  .refine(
    ({ intervalMiles, intervalEngineHours, intervalMonths }) => intervalMiles ?? intervalEngineHours ?? intervalMonths,
    {
      path: ['intervalMonths'],
      error: 'interval_required',
    },
  )
  .refine(({ intervalMiles, lastService }) => intervalMiles === null || lastService.odometer !== null, {
    path: ['lastService', 'odometer'],
    error: 'required',
  })
  .refine(({ intervalEngineHours, lastService }) => intervalEngineHours === null || lastService.engineHours !== null, {
    path: ['lastService', 'engineHours'],
    error: 'required',
  });
export type ServiceSchedule = z.infer<typeof serviceScheduleSchema>;

/** A remainder is negative when it is overdue, and null without that interval or without a reading. */
const serviceStatusSchema = z.object({
  state: z.enum(['ok', 'dueSoon', 'overdue']),
  remainingMiles: z.number().nullable(),
  remainingEngineHours: z.number().nullable(),
  dueDate: dateSchema.nullable(),
});
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;

const scheduledServiceSchema = scheduleSchema.extend({
  ...serviceStatusSchema.shape,
  /** True when `lastService` is a record of the history. */
  hasRecord: z.boolean(),
});
export type ScheduledService = z.infer<typeof scheduledServiceSchema>;

export const dueServiceSchema = scheduledServiceSchema.pick({ id: true, vehicleId: true, name: true, state: true });

export const newServiceRecordSchema = servicePointSchema.extend({
  id: idSchema,
  vehicleId: idSchema,
  scheduleId: idSchema.nullable(),
  name: serviceNameSchema,
  /** A person or a shop. */
  performedBy: buildTextSchema(1, 80, 'performer_length'),
  note: buildTextSchema(0, 300),
  cost: serviceCostSchema.nullable(),
});
export type NewServiceRecord = z.infer<typeof newServiceRecordSchema>;

const serviceRecordSchema = newServiceRecordSchema.extend({
  recordedBy: z.string(),
  /** Set for the repair of a defect. `name` is then the driver's description. */
  part: z.enum(DVIR_PARTS).nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

const maintenanceSchema = meterReadingSchema.extend({
  /** Who has the truck or the trailer now. */
  driverId: idSchema.nullable(),
  services: z.array(scheduledServiceSchema),
  /** Newest first. */
  records: z.array(serviceRecordSchema),
});
export type Maintenance = z.infer<typeof maintenanceSchema>;

export const maintenanceRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/maintenance',
    summary: "Read a truck's or a trailer's odometer, services and history, or download them with format=csv",
    access: MANAGING_ROLES,
    accessLevels: ACCESS_LEVELS,
    params: idParamsSchema,
    query: formatQuerySchema,
    response: maintenanceSchema,
  }),
  listDue: defineRoute({
    method: 'GET',
    path: '/due-services',
    summary: 'List the services that are overdue or due soon',
    access: MANAGING_ROLES,
    accessLevels: ACCESS_LEVELS,
    response: z.object({ items: z.array(scheduledServiceSchema), nextOffset: nextOffsetSchema }),
  }),
  saveSchedule: defineRoute({
    method: 'POST',
    path: '/service-schedules',
    summary: 'Add a service interval, or edit the one with this id',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    body: serviceScheduleSchema,
    response: emptyObjectSchema,
  }),
  deleteSchedule: defineRoute({
    method: 'DELETE',
    path: '/service-schedules/:id',
    summary: 'Remove a service interval; its history stays',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
  saveRecord: defineRoute({
    method: 'POST',
    path: '/service-records',
    summary: 'Add a completed service to the history, or correct the one with this id',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    body: newServiceRecordSchema,
    response: emptyObjectSchema,
  }),
  deleteRecord: defineRoute({
    method: 'DELETE',
    path: '/service-records/:id',
    summary: 'Remove a service that was entered by mistake. The repair of a defect cannot be removed.',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};
