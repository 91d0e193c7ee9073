import { z } from 'zod';
import { ALL_ROLES, jurisdictionSchema, MANAGING_ROLES } from './accounts';
import {
  buildOriginalSchema,
  buildTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  nextOffsetSchema,
  offsetSchema,
  quarterQuerySchema,
  timestampSchema,
} from './fields';
import { MAX_IMPORT_LENGTH, skippedRowSchema } from './importFiles';
import { defineRoute } from './routeContract';
import { FUEL_TYPES } from './vehicles';

export const gallonsSchema = z.number().min(0.001).max(2000);
export const amountSchema = z.number().min(0).max(100_000);

export const receiptFieldsSchema = z.object({
  vehicleId: idSchema,
  date: dateSchema,
  jurisdiction: jurisdictionSchema,
  gallons: gallonsSchema,
  amount: amountSchema,
  fuelType: z.enum(FUEL_TYPES),
  /** Name and address. */
  seller: buildTextSchema(0, 120).default(''),
  photoKey: idSchema.nullable().default(null),
});
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;

export const fuelReceiptSchema = receiptFieldsSchema.extend({
  id: idSchema,
  /** The user who entered it. */
  purchaserId: idSchema,
  /** Of two versions, the later one applies. */
  updatedAt: timestampSchema,
  /** True once it is part of a filed return. */
  isLocked: z.boolean(),
  deleted: z.boolean(),
});
export type FuelReceipt = z.infer<typeof fuelReceiptSchema>;

export const fuelFileOptionsSchema = z.object({
  /** For rows that name no unit. */
  defaultVehicleId: idSchema.optional(),
  /** For a file in which every date fits both orders. */
  dateOrder: z.enum(['monthFirst', 'dayFirst']).optional(),
});

const importResultSchema = z.object({
  receipts: z.array(receiptFieldsSchema),
  /** The stored receipts that the file's refunds remove. */
  refundedReceipts: z.array(receiptFieldsSchema),
  /** About rows that are imported. */
  warnings: z.array(z.object({ lineNumber: z.int(), reason: z.string() })),
  skippedRows: z.array(skippedRowSchema.omit({ text: true })),
});

export const receiptRoutes = {
  save: defineRoute({
    method: 'POST',
    path: '/fuel-receipts',
    summary: "Add a receipt, or edit the one with this id. The fuel type defaults to the vehicle's.",
    access: ALL_ROLES,
    allowsDeactivatedUser: true,
    body: receiptFieldsSchema.partial({ fuelType: true }).extend({
      id: idSchema,
      updatedAt: timestampSchema.optional(),
      original: buildOriginalSchema(receiptFieldsSchema),
    }),
    response: fuelReceiptSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/fuel-receipts/:id',
    summary: 'Delete a receipt that is not part of a filed return',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: fuelReceiptSchema,
  }),
  listQuarter: defineRoute({
    method: 'GET',
    path: '/fuel-receipts',
    summary: "List 50 of a quarter's receipts, newest first",
    access: MANAGING_ROLES,
    query: quarterQuerySchema.extend({ offset: offsetSchema }),
    response: z.object({ items: z.array(fuelReceiptSchema), nextOffset: nextOffsetSchema }),
  }),
  listOwn: defineRoute({
    method: 'GET',
    path: '/profile/fuel-receipts',
    summary: "List 50 of the caller's own receipts, deleted ones included, last changed first",
    access: ALL_ROLES,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(fuelReceiptSchema), nextOffset: nextOffsetSchema }),
  }),
  import: defineRoute({
    method: 'POST',
    path: '/fuel-receipts/import',
    summary: 'Preview or import a fuel card CSV file',
    access: MANAGING_ROLES,
    body: fuelFileOptionsSchema.extend({ text: z.string().max(MAX_IMPORT_LENGTH), isPreview: z.boolean() }),
    response: importResultSchema,
  }),
};
