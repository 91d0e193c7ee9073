import { z } from 'zod';
import { jurisdictionSchema, MANAGING_ROLES } from './accounts';
import { annotationSchema } from './dutyEvents';
import {
  dateSchema,
  emptyObjectSchema,
  formatQuerySchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  quarterQuerySchema,
  timestampSchema,
} from './fields';
import { fuelReceiptSchema } from './fuelReceipts';
import { MAX_IMPORT_LENGTH } from './importFiles';
import { defineRoute } from './routeContract';
import { FUEL_TYPES } from './vehicles';

export const ratePerGallonSchema = z.number().min(0).max(5);

const iftaRateSchema = z.object({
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
  /** An estimated rate is that of another quarter. Only a report's `estimate` has one. */
  rate: iftaRateSchema.extend({ isEstimated: z.boolean().optional() }).nullable(),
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

const vehicleMilesSchema = z.object({ vehicleId: idSchema, miles: z.number() });

const unallocatedMilesSchema = vehicleMilesSchema.extend({
  date: dateSchema,
  /** What is left of a gap that crosses the end of a quarter. An allocation in any of its quarters reduces it. */
  sharedGap: z.object({ firstDate: dateSchema, lastDate: dateSchema, miles: z.number() }).optional(),
});
export type UnallocatedMiles = z.infer<typeof unallocatedMilesSchema>;

const milesAndFuelSchema = z.object({ miles: z.number(), gallons: z.number() });

const monthlySummarySchema = milesAndFuelSchema.extend({
  vehicleId: idSchema,
  unitNumber: z.string(),
  /** YYYY-MM */
  month: z.string(),
  mpg: z.number().nullable(),
  /** A null code holds the miles without GPS. */
  jurisdictions: z.array(milesAndFuelSchema.extend({ code: z.string().nullable() })),
});
export type MonthlySummary = z.infer<typeof monthlySummarySchema>;

export const iftaReportSchema = iftaReturnSchema.extend({
  quarter: z.string(),
  /** True while positions that arrived late are not in the figures yet. */
  isRecalculating: z.boolean().optional(),
  /** While a rate is missing: the return with the latest known rates. It cannot be filed. */
  estimate: iftaReturnSchema.nullable().default(null),
  unallocatedMiles: z.array(unallocatedMilesSchema),
  /** Miles from GPS alone. */
  estimatedMiles: z.array(vehicleMilesSchema).default([]),
  odometerJumps: z.array(vehicleMilesSchema.extend({ date: dateSchema })).default([]),
  duplicateReceipts: z.array(fuelReceiptSchema),
  /** Receipts with an unlikely price per gallon. */
  implausibleReceipts: z.array(fuelReceiptSchema).default([]),
  /** Receipts with neither a seller nor a photo. */
  undocumentedReceipts: z.array(fuelReceiptSchema).default([]),
  adjustments: z.array(adjustmentSchema.extend({ isLocked: z.boolean() })),
  /** The company's own rates that start after the quarter's first day. */
  midQuarterRates: z.array(iftaRateSchema).default([]),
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
  listMonths: defineRoute({
    method: 'GET',
    path: '/ifta/months',
    summary:
      "List a quarter's miles, fuel and MPG by vehicle, month and jurisdiction, or download them with format=csv",
    access: MANAGING_ROLES,
    query: quarterQuerySchema.extend(formatQuerySchema.shape),
    response: z.object({ items: z.array(monthlySummarySchema), nextOffset: nextOffsetSchema }),
  }),
  file: defineRoute({
    method: 'POST',
    path: '/ifta/filings',
    summary: "Freeze an ended quarter's return and lock its receipts and adjustments",
    access: MANAGING_ROLES,
    body: quarterQuerySchema,
    response: emptyObjectSchema,
  }),
  saveRate: defineRoute({
    method: 'PUT',
    path: '/ifta/rates',
    summary: "Set one rate for the caller's company",
    access: MANAGING_ROLES,
    body: iftaRateSchema.extend({
      /** The date of the company's rate that this one replaces. */
      previousEffectiveFrom: dateSchema.optional(),
    }),
    response: emptyObjectSchema,
  }),
  deleteRate: defineRoute({
    method: 'DELETE',
    path: '/ifta/rates',
    summary: "Remove one of the company's own rates",
    access: MANAGING_ROLES,
    query: iftaRateSchema.pick({ jurisdiction: true, fuelType: true, effectiveFrom: true }),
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
    summary: 'Remove an adjustment that is not part of a filed return',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: emptyObjectSchema,
  }),
};
