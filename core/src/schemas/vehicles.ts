import { z } from 'zod';
import { jurisdictionSchema, MAINTENANCE_LEVELS, MANAGING_ROLES } from './accounts';
import {
  buildOriginalSchema,
  buildTextSchema,
  dateSchema,
  emptyObjectSchema,
  idParamsSchema,
  idSchema,
} from './fields';
import { defineRoute } from './routeContract';

/** Printable ASCII without a comma, because the unit number is part of each event's check value. */
const UNIT_NUMBER_PATTERN = /^[ -+\--~]{1,10}$/;

export const FUEL_TYPES = ['diesel', 'gasoline', 'propane', 'lng', 'cng'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

const typedVinSchema = z.string().overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase());

/** 49 CFR 396.3(b)(1) asks for the make, the year and the tire size. */
const descriptionSchema = buildTextSchema(0, 80).optional();

export const vehicleFieldsSchema = z.object({
  unitNumber: z.string().trim().regex(UNIT_NUMBER_PATTERN, 'invalid_unit_number'),
  vin: typedVinSchema.regex(/^[A-HJ-NPR-Z0-9]{17}$/, 'invalid_vin'),
  plate: buildTextSchema(1, 12, 'plate_length').toUpperCase(),
  baseJurisdiction: jurisdictionSchema,
  description: descriptionSchema,
  fuelType: z.enum(FUEL_TYPES).default('diesel'),
  /** Over 26,000 lb, or with three or more axles. Only such a vehicle's miles and fuel are on the return. */
  isIftaQualified: z.boolean().default(true),
});
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export const vehicleSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  unitNumber: z.string(),
  vin: z.string(),
  plate: z.string(),
  baseJurisdiction: z.string(),
  description: z.string().optional(),
  fuelType: z.enum(FUEL_TYPES),
  isIftaQualified: z.boolean(),
  deleted: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const trailerFieldsSchema = z.object({
  /** A log separates its trailer numbers with spaces, so a number contains no separator. */
  unitNumber: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[!-+\-.0-:<-~]{1,10}$/, 'invalid_trailer_number'),
  vin: typedVinSchema.regex(/^[A-Z0-9]{0,17}$/, 'invalid_vin').default(''),
  plate: buildTextSchema(0, 12, 'plate_length').toUpperCase().default(''),
  description: descriptionSchema,
});
export type TrailerFields = z.infer<typeof trailerFieldsSchema>;

export const trailerSchema = vehicleSchema.pick({
  id: true,
  unitNumber: true,
  vin: true,
  plate: true,
  description: true,
  deleted: true,
});
export type Trailer = z.infer<typeof trailerSchema>;

/** A truck or a trailer. The `vehicleId` of a device, defect, position or service can name either. */
export interface Asset extends Trailer {
  kind: 'truck' | 'trailer';
}

export const vehicleRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle. A repeat with its id stores the values that differ from the first request.',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    body: vehicleFieldsSchema.extend({ id: idSchema }),
    response: vehicleSchema,
  }),
  update: defineRoute({
    method: 'PUT',
    path: '/vehicles/:id',
    summary: 'Edit a vehicle',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    params: idParamsSchema,
    body: vehicleFieldsSchema.extend({
      original: buildOriginalSchema(vehicleFieldsSchema),
      /** The first date to which a changed `isIftaQualified` applies. By default it is today. */
      iftaEffectiveFrom: dateSchema.optional(),
    }),
    response: vehicleSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Move a truck or a trailer to the archive and unpair its devices; its records stay',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
  restore: defineRoute({
    method: 'POST',
    path: '/vehicles/:id/restoration',
    summary: 'Take a truck or a trailer out of the archive',
    access: MANAGING_ROLES,
    accessLevels: MAINTENANCE_LEVELS,
    params: idParamsSchema,
    body: emptyObjectSchema,
    response: emptyObjectSchema,
  }),
};
