import { z } from 'zod';
import { DAY_MS } from '../time';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  odometerSchema,
  timestampSchema,
} from './fields';
import { CYCLE_RULES, HOS_EXEMPTIONS } from './hosRules';

export const DUTY_STATUSES = ['OFF', 'SB', 'D', 'ON', 'PC', 'YM'] as const;
export type DutyStatus = (typeof DUTY_STATUSES)[number];

/** 49 CFR 395.1(b)(1) and 395.1(o). An event with one of these statuses is the driver's claim. */
export const HOS_EXCEPTIONS = ['ADVERSE_CONDITIONS', 'SIXTEEN_HOUR'] as const;
export type HosException = (typeof HOS_EXCEPTIONS)[number];

/** Such an event names a rule set or an exemption in `claim`, and stays in effect until the next one about it. */
export const CLAIM_STATUSES = ['RULE_SET_CHANGE', 'EXEMPTION_START', 'EXEMPTION_END'] as const;

const EVENT_STATUSES = [
  ...DUTY_STATUSES,
  ...HOS_EXCEPTIONS,
  ...CLAIM_STATUSES,
  'PRIOR_DUTY',
  'INTERMEDIATE',
  'LOGIN',
  'LOGOUT',
  'POWER_UP',
  'SHUT_DOWN',
  'CERTIFICATION',
  'MALFUNCTION',
  'MALFUNCTION_CLEARED',
  'DIAGNOSTIC',
  'DIAGNOSTIC_CLEARED',
  // Dated at the last engine sample before samples stopped during D. It ends automatic driving, not the status.
  'ENGINE_DATA_GAP',
  // The position and the engine's totals at an instant for which no other event has them.
  'ENGINE_READING',
  // The driver changed or confirmed the truck, the trailers or the shipping document.
  'EQUIPMENT_CHANGE',
  // The location that the driver typed later for the event of `annotatedEventId`. It has that event's `startAt`.
  'LOCATION_ENTRY',
  // The other driver on this phone has logged in or out.
  'CO_DRIVER_CHANGE',
  // The trailers and the shipping document of the past day in which it is dated. Its note is the reason.
  'LOAD_CORRECTION',
  // The driver's statement that the unidentified drive of `annotatedEventId` is not theirs.
  'DRIVE_DECLINED',
  // The start of a day that comes from another ELD's file.
  'IMPORTED_DAY',
] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export function isDutyStatus(status: string): status is DutyStatus {
  return (DUTY_STATUSES as readonly string[]).includes(status);
}

/** The rest statuses in which the driver does not move the vehicle. */
export function isOffOrSleeper(status: DutyStatus | null | undefined): boolean {
  return status === 'OFF' || status === 'SB';
}

export function isRestStatus(status: DutyStatus | null | undefined): boolean {
  return isOffOrSleeper(status) || status === 'PC';
}

export function isSpecialStatus(status: string | null | undefined): boolean {
  return status === 'PC' || status === 'YM';
}

/** The statuses of the vehicle's operator. */
export const MOVING_STATUSES: DutyStatus[] = ['D', 'PC', 'YM'];

export function isMovingStatus(status: DutyStatus | null | undefined): boolean {
  return MOVING_STATUSES.some((movingStatus) => movingStatus === status);
}

export function isHosException(status: string): status is HosException {
  return (HOS_EXCEPTIONS as readonly string[]).includes(status);
}

export type SyncState = 'local' | 'synced' | 'failed';

// Lengths from 49 CFR 395 Appendix A 7.6 and 7.12.
export const noteSchema = buildTextSchema(0, 60, 'note_length');
export const annotationSchema = buildTextSchema(4, 60, 'annotation_length');
export const manualLocationSchema = buildTextSchema(5, 60, 'location_length');

export const engineHoursSchema = z.number().min(0).max(99_999.9);

/** One line of the ELD output file. `checkValue` exists for event types 1 to 3. */
const regulatoryRowSchema = z.object({
  sequenceId: z.int().min(0).max(0xffff),
  eventType: z.int().min(1).max(7),
  eventCode: z.int().min(0).max(9),
  checkValue: z
    .string()
    .regex(/^[0-9A-F]{2}$/)
    .nullable(),
});
export type RegulatoryRow = z.infer<typeof regulatoryRowSchema>;

/** A day as the driver agreed to it: the status at its start, and its status events. */
const certificationSchema = z.object({
  date: dateSchema,
  count: z.int().min(1),
  openingStatus: z.enum(DUTY_STATUSES).nullable(),
  eventIds: z.array(idSchema).max(1000),
});
export type Certification = z.infer<typeof certificationSchema>;

/** On-duty time of a day before the driver's log began. */
const priorDutyDaySchema = z.object({ date: dateSchema, onDutyMs: z.int().min(0).max(DAY_MS) });
export type PriorDutyDay = z.infer<typeof priorDutyDaySchema>;

/** The ELD and the carrier in the header of an imported file. */
export const logSourceSchema = z.object({
  eldIdentifier: z.string(),
  registrationId: z.string(),
  carrierName: z.string(),
  dotNumber: z.string(),
});
export type LogSource = z.infer<typeof logSourceSchema>;

/** Every field except `recordState` is immutable. Names and numbers are copies taken at recording time. */
export const dutyEventSchema = z.object({
  id: idSchema,
  installationId: idSchema,
  /** Counts the records of one installation and never wraps. */
  seq: z.int().min(0),
  /** Null for unassigned driving. */
  driverId: idSchema.nullable(),
  /** The user who entered or proposed the record. */
  authorId: idSchema.nullable(),
  coDriverId: idSchema.nullable(),
  /** As the daily header shows it. */
  coDriverName: buildTextSchema(0, 130),
  vehicleId: idSchema.nullable(),
  status: z.enum(EVENT_STATUSES),
  origin: z.enum(['auto', 'driver', 'edit', 'unassigned']),
  recordState: z.enum(['active', 'inactive_changed', 'pending_edit', 'rejected']),
  startAt: timestampSchema,
  recordedAt: timestampSchema,
  /** What was added to `startAt` before the upload, when the server corrected the clock of a rebooted phone. */
  clockCorrectionMs: z.int().default(0),
  /** Offset of the home terminal's time zone at `startAt`. */
  utcOffsetMinutes: z.int().min(-720).max(840),
  /** Shared by an automatic D, the events recorded during it, and the event that ends it. */
  drivingPeriodId: idSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  locationSource: z.enum(['gps', 'manual', 'none', 'malfunction']),
  /** The driver's text, or the geo-location of Appendix A 7.29 when `locationSource` is gps. */
  locationText: buildTextSchema(0, 60),
  milesSinceFix: z.int().min(0).max(6),
  odometer: odometerSchema.nullable(),
  engineHours: engineHoursSchema.nullable(),
  /** Miles since the last engine power-up. */
  accumulatedMiles: odometerSchema.nullable(),
  /** Engine hours since the last engine power-up. */
  elapsedEngineHours: engineHoursSchema.nullable(),
  note: noteSchema,
  eldUsername: buildTextSchema(4, 60),
  unitNumber: buildTextSchema(0, 10),
  vin: buildTextSchema(0, 17),
  isVinFromEngine: z.boolean(),
  trailerNumbers: buildTextSchema(0, 32),
  shippingDocument: buildTextSchema(0, 40),
  hasMalfunction: z.boolean(),
  hasDiagnostic: z.boolean(),
  /** The code of Appendix A Table 4, on malfunction and diagnostic events. */
  faultCode: z
    .string()
    .regex(/^[PETLRSO1-6]$/)
    .nullable(),
  certification: certificationSchema.nullable(),
  /** On PRIOR_DUTY events. The latest such event applies. */
  priorDuty: z.array(priorDutyDaySchema).max(7).nullable(),
  /** On events with one of CLAIM_STATUSES. An end of SHORT_HAUL means that its shift has left the radius. */
  claim: z.enum([...CYCLE_RULES, ...HOS_EXEMPTIONS]).nullish(),
  /** On the status that ends D after a stop: when the wheels stopped. */
  stoppedAt: timestampSchema.nullable().default(null),
  /** On LOCATION_ENTRY and DRIVE_DECLINED events. */
  annotatedEventId: idSchema.nullable().default(null),
  /** On the events that an edit, a proposal or a claim adds. */
  edit: z
    .object({
      id: idSchema,
      annotation: annotationSchema,
      authorName: buildTextSchema(1, 61),
      authorUsername: buildTextSchema(4, 60),
      replacedEventIds: z.array(idSchema).max(500),
    })
    .nullable(),
  regulatoryRows: z.array(regulatoryRowSchema).max(2),
  /** On each event that the import of another ELD's file adds. Only the server sets it and the next two. */
  importId: idSchema.nullish(),
  /** On IMPORTED_DAY events. */
  importedDay: logSourceSchema.extend({ isCertified: z.boolean() }).optional(),
  /** On the status after imported time: the log's own status again, or OFF for time that has no record. */
  importEnd: z.enum(['resumption', 'gap']).optional(),
});
export type DutyEvent = z.infer<typeof dutyEventSchema>;

export const TRAILER_SEPARATOR_PATTERN = /[\s,;/]+/;

/** What the driver is operating. */
export const equipmentSchema = z.object({
  vehicleId: idSchema.nullable(),
  // Appendix A 7.42: up to three numbers of up to 10 characters, separated by spaces.
  trailerNumbers: buildTextSchema(0, 100)
    .overwrite((text) => text.split(TRAILER_SEPARATOR_PATTERN).filter(Boolean).join(' ').toUpperCase())
    .regex(/^(\S{1,10}( \S{1,10}){0,2})?$/, 'invalid_trailer_numbers'),
  shippingDocument: buildTextSchema(0, 40, 'shipping_document_length'),
});
export type Equipment = z.infer<typeof equipmentSchema>;
