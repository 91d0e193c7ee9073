import { z } from 'zod';
import { jurisdictionSchema, MANAGING_ROLES } from './accounts';
import { annotationSchema } from './dutyEvents';
import {
  dateSchema,
  emptyObjectSchema,
  formatQuerySchema,
  idParamsSchema,
  idSchema,
  quarterQuerySchema,
  timestampSchema,
} from './fields';
import { fuelReceiptSchema, MAX_IMPORT_LENGTH } from './fuelReceipts';
import { defineRoute } from './routeContract';
import { FUEL_TYPES } from './vehicles';

export const ratePerGallonSchema = z.number().min(0).max(5);

export const iftaRateSchema = z.object({
  jurisdiction: jurisdictionSchema,
  fuelType: z.enum(FUEL_TYPES),
  /** The rate applies from this date to the end of its quarter, or to the next rate's date. */
  effectiveFrom: dateSchema,
  ratePerGallon: ratePerGallonSchema,
  surchargePerGallon: ratePerGallonSchema,
  isProvisional: z.boolean().default(false),
});
export type IftaRate = z.infer<typeof iftaRateSchema>;

/** `allocation` places miles without GPS, `exemption` makes miles untaxed, and `addition` adds unrecorded miles. */
const ADJUSTMENT_KINDS = ['allocation', 'exemption', 'addition'] as const;

export const adjustmentSchema = z.object({
  id: idSchema,
  kind: z.enum(ADJUSTMENT_KINDS),
  vehicleId: idSchema,
  date: dateSchema,
  jurisdiction: jurisdictionSchema,
  miles: z.number().min(0.1).max(100_000),
  reason: annotationSchema,
});
export type MileageAdjustment = z.infer<typeof adjustmentSchema>;

/** A null quantity or amount cannot be calculated, because fuel or a rate is missing. */
const iftaLineSchema = z.object({
  code: z.string(),
  fuelType: z.enum(FUEL_TYPES),
  isMember: z.boolean(),
  miles: z.number(),
  taxableMiles: z.number(),
  taxableGallons: z.number().nullable(),
  purchasedGallons: z.number(),
  netGallons: z.number().nullable(),
  rate: iftaRateSchema.nullable(),
  surchargeDue: z.number().nullable(),
  /** Includes the surcharge. Negative for a credit. */
  taxDue: z.number().nullable(),
});
export type IftaLine = z.infer<typeof iftaLineSchema>;

const totalsSchema = z.object({ totalMiles: z.number(), totalGallons: z.number(), mpg: z.number().nullable() });

/** `mpg` is that of the fuel type with the most miles. */
export const iftaReturnSchema = totalsSchema.extend({
  totalTax: z.number().nullable(),
  fuelTypes: z.array(totalsSchema.extend({ fuelType: z.enum(FUEL_TYPES) })),
  jurisdictions: z.array(iftaLineSchema),
});
export type IftaReturn = z.infer<typeof iftaReturnSchema>;

const differenceSchema = z.object({
  code: z.string(),
  fuelType: z.enum(FUEL_TYPES),
  miles: z.number(),
  purchasedGallons: z.number(),
  taxDue: z.number(),
});
export type IftaDifference = z.infer<typeof differenceSchema>;

export const iftaReportSchema = iftaReturnSchema.extend({
  quarter: z.string(),
  unallocatedMiles: z.array(z.object({ vehicleId: idSchema, miles: z.number(), date: dateSchema })),
  duplicateReceipts: z.array(fuelReceiptSchema),
  adjustments: z.array(adjustmentSchema),
  /** When it is set, the return's figures are the filed ones, and `differences` holds what has arrived since. */
  filedAt: timestampSchema.nullable(),
  differences: z.array(differenceSchema),
});
export type IftaReport = z.infer<typeof iftaReportSchema>;

export const iftaRoutes = {
  getReport: defineRoute({
    method: 'GET',
    path: '/ifta',
    summary: "Read a quarter's return, or download it with format=csv",
    access: MANAGING_ROLES,
    query: quarterQuerySchema.extend(formatQuerySchema.shape),
    response: iftaReportSchema,
  }),
  file: defineRoute({
    method: 'POST',
    path: '/ifta/filings',
    summary: "Freeze an ended quarter's return and lock its receipts",
    access: MANAGING_ROLES,
    body: quarterQuerySchema,
    response: emptyObjectSchema,
  }),
  saveRate: defineRoute({
    method: 'PUT',
    path: '/ifta/rates',
    summary: "Set one rate for the caller's company",
    access: MANAGING_ROLES,
    body: iftaRateSchema,
    response: emptyObjectSchema,
  }),
  importRates: defineRoute({
    method: 'POST',
    path: '/ifta/rates/import',
    summary: "Import IFTA's rate matrix CSV file for the caller's company",
    access: MANAGING_ROLES,
    body: z.object({ text: z.string().max(MAX_IMPORT_LENGTH) }),
    response: z.object({ quarter: z.string(), jurisdictionCount: z.int() }),
  }),
  addAdjustment: defineRoute({
    method: 'POST',
    path: '/ifta/adjustments',
    summary: 'Allocate, exempt or add miles; idempotent by id',
    access: MANAGING_ROLES,
    body: adjustmentSchema,
    response: emptyObjectSchema,
  }),
  deleteAdjustment: defineRoute({
    method: 'DELETE',
    path: '/ifta/adjustments/:id',
    summary: 'Remove an adjustment',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};
