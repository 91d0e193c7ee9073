import { z } from 'zod';
import { ACCESS_LEVELS, ALL_ROLES, DRIVING_ROLES, MAINTENANCE_LEVELS, MANAGING_ROLES } from './accounts';
import { equipmentSchema } from './dutyEvents';
import {
  buildTextSchema,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  odometerSchema,
  offsetSchema,
  serviceCostSchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';

/** The first 11 are those of 49 CFR 396.11(a)(1). */
export const DVIR_PARTS = [
  'serviceBrakes',
  'parkingBrake',
  'steering',
  'lights',
  'tires',
  'horn',
  'wipers',
  'mirrors',
  'coupling',
  'wheels',
  'emergencyEquipment',
  'airLines',
  'engine',
  'fluids',
  'fuelSystem',
  'exhaust',
  'suspension',
  'frame',
  'windshield',
  'trailerBody',
] as const;

export type DvirPart = (typeof DVIR_PARTS)[number];

export const TRAILER_PARTS: DvirPart[] = [
  'serviceBrakes',
  'parkingBrake',
  'lights',
  'tires',
  'coupling',
  'wheels',
  'airLines',
  'suspension',
  'frame',
  'trailerBody',
];

export const MAX_DVIR_PHOTOS = 5;
export const MAX_DVIR_BATCH_SIZE = 50;
export const MAX_SIGNATURE_LENGTH = 20_000;
/** The coordinate space of a signature's path. */
export const SIGNATURE_SIZE = { width: 600, height: 240 };

const defectNoteSchema = buildTextSchema(1, 300, 'defect_note_length');

const trailerNumberSchema = buildTextSchema(1, 10).toUpperCase();

export const dvirItemSchema = z
  .object({
    part: z.enum(DVIR_PARTS),
    ok: z.boolean(),
    note: buildTextSchema(0, 300, 'defect_note_length').default(''),
    isUnsafe: z.boolean().default(false),
    /** One of the report's `trailerNumbers`. Without it, the item is the truck's. */
    trailerNumber: trailerNumberSchema.nullish(),
  })
  .refine(({ ok, note }) => ok || note !== '', { path: ['note'], error: 'defect_note_length' });
export type DvirItem = z.infer<typeof dvirItemSchema>;

/** `reviewed` answers a defect that already has a repair certification. */
const defectAnswerSchema = z.object({
  defectId: z.string().regex(/^[\w-]{1,80}$/),
  answer: z.enum(['repaired', 'not_needed', 'still_there', 'reviewed']),
  repairedBy: buildTextSchema(0, 80).optional(),
});
export type DefectAnswer = z.infer<typeof defectAnswerSchema>['answer'];

/** The names and numbers with which a report was signed. */
const dvirHeaderSchema = z.object({
  carrierName: buildTextSchema(0, 120),
  dotNumber: buildTextSchema(0, 9),
  unitNumber: buildTextSchema(0, 10),
  vin: buildTextSchema(0, 17),
  trailers: z.array(z.object({ id: idSchema, unitNumber: trailerNumberSchema, vin: buildTextSchema(0, 17) })).max(3),
});
export type DvirHeader = z.infer<typeof dvirHeaderSchema>;

export const dvirReportSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  trailerNumbers: equipmentSchema.shape.trailerNumbers.default(''),
  /** Without it, the server takes the values that apply at the upload. */
  header: dvirHeaderSchema.optional(),
  type: z.enum(['pre', 'post']),
  odometer: odometerSchema.nullable(),
  items: z
    .array(dvirItemSchema)
    .min(1)
    .refine(
      (items) =>
        new Set(items.map(({ part, trailerNumber }) => `${part} ${trailerNumber ?? ''}`)).size === items.length,
      'each part must occur once for the truck and for each trailer',
    ),
  photoKeys: z.array(idSchema).max(MAX_DVIR_PHOTOS).default([]),
  defectAnswers: z.array(defectAnswerSchema).max(1000).default([]),
  /** An SVG path. */
  signature: z
    .string()
    .max(MAX_SIGNATURE_LENGTH)
    .regex(/^M[ML\d ]+$/, 'signature_required'),
  signedAt: timestampSchema,
});
export type DvirReport = z.infer<typeof dvirReportSchema>;

export const dvirSchema = dvirReportSchema.extend({ driverId: idSchema, driverName: z.string() });
export type Dvir = z.infer<typeof dvirSchema>;

const signatureSchema = z.object({
  signerId: idSchema,
  signerName: z.string(),
  signedAt: timestampSchema,
  note: z.string(),
  repairedBy: z.string().optional(),
});
export type DefectSignature = z.infer<typeof signatureSchema>;

export const defectSchema = z.object({
  id: z.string(),
  dvirId: idSchema,
  /** The truck or, with `trailerNumber`, the trailer. */
  vehicleId: idSchema,
  trailerNumber: z.string().nullable().default(null),
  part: z.enum(DVIR_PARTS),
  note: z.string(),
  isUnsafe: z.boolean(),
  reportedAt: timestampSchema,
  /** The reports that found it again. An offline phone knows the defect by that report's `defectId`. */
  laterReports: z.array(z.object({ defectId: z.string(), dvirId: idSchema, note: z.string() })).default([]),
  state: z.enum(['open', 'repaired', 'not_needed']),
  /** 49 CFR 396.11(a)(3): the defect is repaired, or needs no repair. */
  certification: signatureSchema.nullable(),
  earlierCertifications: z.array(signatureSchema).default([]),
  /** True from a driver's certification of an unsafe defect until a manager signs it off too. */
  needsManagerCheck: z.boolean().default(false),
  /** 49 CFR 396.13(c): the next driver has seen the certification. */
  review: signatureSchema.nullable(),
});
export type Defect = z.infer<typeof defectSchema>;

export const dvirWithDefectsSchema = dvirSchema.extend({
  defects: z.array(defectSchema),
  defectState: z.enum(['none', 'open', 'repaired', 'not_needed']),
});
export type DvirWithDefects = z.infer<typeof dvirWithDefectsSchema>;

export const dvirRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/dvirs',
    summary: 'Upload an inspection report; idempotent by id',
    access: DRIVING_ROLES,
    allowsDeactivatedUser: true,
    body: dvirReportSchema,
    response: dvirWithDefectsSchema,
  }),
  createMany: defineRoute({
    method: 'POST',
    path: '/dvirs/batch',
    summary: 'Upload up to 50 inspection reports in order, stopping at a refused one; idempotent by id',
    access: DRIVING_ROLES,
    allowsDeactivatedUser: true,
    body: z.object({ reports: z.array(dvirReportSchema).max(MAX_DVIR_BATCH_SIZE) }),
    response: z.object({ dvirs: z.array(dvirWithDefectsSchema) }),
  }),
  list: defineRoute({
    method: 'GET',
    path: '/dvirs',
    summary: 'List 50 reports, newest first; a driver gets only their own. vehicleId can name a trailer.',
    access: ALL_ROLES,
    accessLevels: ACCESS_LEVELS,
    query: z.object({ vehicleId: idSchema.optional(), driverId: idSchema.optional(), offset: offsetSchema }),
    response: z.object({ items: z.array(dvirWithDefectsSchema), nextOffset: nextOffsetSchema }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/dvirs/:id',
    summary: 'Read one report',
    access: ALL_ROLES,
    accessLevels: ACCESS_LEVELS,
    params: idParamsSchema,
    response: dvirWithDefectsSchema,
  }),
  signOff: defineRoute({
    method: 'POST',
    path: '/defects/:id/sign-off',
    summary: 'Certify that an open defect is repaired or needs no repair',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    params: z.object({ id: defectAnswerSchema.shape.defectId }),
    body: z.object({
      state: z.enum(['repaired', 'not_needed']),
      note: defectNoteSchema,
      repairedBy: defectAnswerSchema.shape.repairedBy,
      cost: serviceCostSchema.nullable().default(null),
    }),
    response: emptyObjectSchema,
  }),
};
