import { z } from 'zod';
import { ALL_ROLES, MANAGING_ROLES } from './accounts';
import { dvirReportSchema } from './dvirs';
import {
  buildTextSchema,
  dateSchema,
  emptyObjectSchema,
  idSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { HOS_RULES } from './hosRules';
import { defineRoute } from './routeContract';
import { supportingDocumentSchema } from './supportingDocuments';
import { unassignedDriveSchema } from './unassignedDriving';

/** Most urgent first. */
export const FINDING_KINDS = [
  'malfunction',
  'violation',
  'expiring_credential',
  'device_offline',
  'unassigned_driving',
  'odometer_gap',
  'personal_conveyance',
  'yard_move',
  'document_mismatch',
  'missing_dvir',
  'uncertified_log',
  'missing_field',
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** A manager sets `reviewed` and `dismissed`. A finding becomes `resolved` when its cause is gone. */
export const FINDING_STATES = ['open', 'reviewed', 'dismissed', 'resolved'] as const;

export const MAX_SELECTED_FINDINGS = 500;
export const findingNoteSchema = buildTextSchema(1, 300, 'defect_note_length');

const evidenceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('malfunction'),
    faultCode: z.string(),
    repairDueAt: timestampSchema,
    noticeAt: timestampSchema.nullable(),
  }),
  z.object({
    kind: z.literal('violation'),
    rule: z.enum(HOS_RULES),
    overMinutes: z.int(),
    isAcknowledged: z.boolean(),
    startedWhileStopped: z.boolean(),
  }),
  z.object({
    kind: z.literal('expiring_credential'),
    credential: z.enum(['license', 'medicalCard']),
    hasExpired: z.boolean(),
  }),
  z.object({ kind: z.literal('device_offline'), device: z.enum(['phone', 'eld', 'tracker']) }),
  z.object({
    kind: z.literal('unassigned_driving'),
    drive: unassignedDriveSchema,
    suggestedDriverId: idSchema.nullable(),
  }),
  z.object({
    kind: z.literal('odometer_gap'),
    startAt: timestampSchema,
    startOdometer: z.number(),
    endOdometer: z.number(),
    loggedMinutes: z.int(),
  }),
  z.object({
    kind: z.literal('personal_conveyance'),
    reason: z.enum(['dailyMiles', 'outOfHours']),
    /** Null when the log has neither odometer readings nor coordinates. */
    miles: z.int().nullable(),
    maxMiles: z.int(),
  }),
  z.object({ kind: z.literal('yard_move'), speedMph: z.int(), endAt: timestampSchema }),
  z.object({
    kind: z.literal('document_mismatch'),
    reason: z.enum(['offDuty', 'elsewhere']),
    document: supportingDocumentSchema,
    loggedLocation: z.string(),
  }),
  z.object({ kind: z.literal('missing_dvir'), type: dvirReportSchema.shape.type }),
  z.object({ kind: z.literal('uncertified_log') }),
  z.object({ kind: z.literal('missing_field'), fields: z.array(z.enum(['trailers', 'shippingDocument', 'location'])) }),
]);
export type FindingEvidence = z.infer<typeof evidenceSchema>;

const findingSchema = z.object({
  id: idSchema,
  kind: z.enum(FINDING_KINDS),
  driverId: idSchema.nullable(),
  vehicleId: idSchema.nullable(),
  /** The log day or, for a credential, the last day on which it is valid. */
  date: dateSchema,
  at: timestampSchema,
  evidence: evidenceSchema,
  state: z.enum(FINDING_STATES),
  /** Oldest first. */
  decisions: z.array(
    z.object({ state: z.enum(FINDING_STATES), authorName: z.string(), at: timestampSchema, note: z.string() }),
  ),
  remindedAt: timestampSchema.nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

const findingFilterSchema = z.object({
  state: z.enum(FINDING_STATES).default('open'),
  kind: z.enum(FINDING_KINDS).optional(),
  driverId: idSchema.optional(),
  /** The main terminal has the company's id. */
  terminalId: idSchema.optional(),
});
export type FindingFilter = z.infer<typeof findingFilterSchema>;

const findingIdsSchema = z.array(idSchema).min(1).max(MAX_SELECTED_FINDINGS);

export const findingRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/compliance/findings',
    summary: 'List 50 findings, the most urgent kind and the oldest first; a driver gets only their own',
    access: ALL_ROLES,
    query: findingFilterSchema.extend({ offset: offsetSchema }),
    response: z.object({ items: z.array(findingSchema), nextOffset: nextOffsetSchema }),
  }),
  decide: defineRoute({
    method: 'POST',
    path: '/compliance/decisions',
    summary: 'Review findings with a corrective note, dismiss them with a reason, or open them again',
    access: MANAGING_ROLES,
    body: z.object({
      findingIds: findingIdsSchema,
      state: z.enum(FINDING_STATES).exclude(['resolved']),
      note: findingNoteSchema,
    }),
    response: emptyObjectSchema,
  }),
  remind: defineRoute({
    method: 'POST',
    path: '/compliance/reminders',
    summary: 'Send each active driver one message about their open findings, at most once an hour for a finding',
    access: MANAGING_ROLES,
    body: z.object({ findingIds: findingIdsSchema }),
    response: z.object({ driverCount: z.int() }),
  }),
};
