import { z } from 'zod';
import { inviteeSchema, jurisdictionSchema, MANAGING_ROLES } from './accounts';
import { buildTextSchema, idParamsSchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { fuelFileOptionsSchema, receiptFieldsSchema } from './fuelReceipts';
import { MAX_IMPORT_LENGTH, skippedRowSchema } from './importFiles';
import { defineRoute } from './routeContract';
import { FUEL_TYPES, trailerSchema, vehicleSchema } from './vehicles';

export const IMPORT_KINDS = ['trucks', 'trailers', 'drivers', 'fuel'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column of each kind of file can hold. */
export const IMPORT_FIELDS = {
  trucks: [
    'unitNumber',
    'vin',
    'plate',
    'jurisdiction',
    'fuelType',
    'isIftaQualified',
    'description',
    'assetType',
    'status',
  ],
  trailers: ['unitNumber', 'vin', 'plate', 'description', 'assetType', 'status'],
  drivers: ['fullName', 'firstName', 'lastName', 'email', 'licenseNumber', 'licenseState', 'language', 'status'],
  fuel: [
    'date',
    'unitNumber',
    'jurisdiction',
    'product',
    'gallons',
    'litres',
    'quantity',
    'quantityUnit',
    'amount',
    'dieselGallons',
    'dieselAmount',
    'seller',
    'invoice',
    'status',
  ],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** The fields that are put together from all of their columns. Any other has one column. */
export const COMBINED_FIELDS: ImportField[] = ['description', 'product', 'seller', 'dieselGallons', 'dieselAmount'];

const fieldSchema = z.enum(Object.values(IMPORT_FIELDS).flat());
const columnUseSchema = z.enum([...fieldSchema.options, 'ignored']);
export type ColumnUse = z.infer<typeof columnUseSchema>;

export const PRODUCT_USES = [...FUEL_TYPES, 'truckFuel', 'notFuel'] as const;
export type ProductUse = (typeof PRODUCT_USES)[number];

/** The answers that are remembered for the next file with the same header. */
const importLayoutSchema = z.object({
  /** By column index, from 0. */
  columns: z.record(z.string().regex(/^\d{1,3}$/), columnUseSchema).default({}),
  /** By the text in `unknownProducts`. */
  products: z.record(buildTextSchema(1, 120), z.enum(PRODUCT_USES)).default({}),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

export const importOptionsSchema = importLayoutSchema.extend({
  ...fuelFileOptionsSchema.shape,
  sheetName: z.string().max(100).optional(),
  /** For fuel that was bought outside the US, in a file that names no unit. */
  quantityUnit: z.enum(['gallons', 'litres']).optional(),
  /** For trucks without a base jurisdiction. */
  defaultJurisdiction: jurisdictionSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const IMPORT_WARNINGS = [
  'implausible_price',
  'other_fuel',
  'possible_duplicate',
  'quarter_filed',
  'vin_check_digit',
  'not_emailed',
] as const;
export type ImportWarning = (typeof IMPORT_WARNINGS)[number];

const rowSchema = z.object({ lineNumber: z.int(), warnings: z.array(z.enum(IMPORT_WARNINGS)) });

const importRowSchema = z.discriminatedUnion('kind', [
  rowSchema.extend({
    kind: z.literal('truck'),
    fields: vehicleSchema.omit({ id: true, companyId: true, deleted: true }),
  }),
  rowSchema.extend({ kind: z.literal('trailer'), fields: trailerSchema.omit({ id: true, deleted: true }) }),
  rowSchema.extend({ kind: z.literal('driver'), fields: inviteeSchema }),
  rowSchema.extend({ kind: z.literal('purchase'), fields: receiptFieldsSchema, litres: z.number().optional() }),
  // Its fields are those of the stored receipt that it removes.
  rowSchema.extend({ kind: z.literal('refund'), fields: receiptFieldsSchema }),
]);
export type ImportRow = z.infer<typeof importRowSchema>;

const importPreviewSchema = z.object({
  /** A null `use` marks a column that could change the result and is not understood. */
  columns: z.array(z.object({ header: z.string(), sample: z.string(), use: columnUseSchema.nullable() })),
  missingFields: z.array(fieldSchema),
  /** The sheets of a workbook. The first one was read. */
  sheetNames: z.array(z.string()),
  /** Each has the answer that applies, if there is one. */
  unknownProducts: z.array(z.object({ text: z.string(), use: z.enum(PRODUCT_USES).optional() })),
  rows: z.array(importRowSchema),
  skippedRows: z.array(skippedRowSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const tableImportSchema = z.object({
  id: idSchema,
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  importedAt: timestampSchema,
  recordCount: z.int(),
  undoneAt: timestampSchema.nullable(),
  /** The records that the undo left, because they were in use. */
  keptCount: z.int(),
});
export type TableImport = z.infer<typeof tableImportSchema>;

const importFileSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  /** A CSV file in UTF-8, or an .xlsx workbook. */
  base64: z
    .string()
    .max((MAX_IMPORT_LENGTH * 4) / 3)
    .regex(/^[A-Za-z0-9+/=]*$/),
  options: importOptionsSchema.prefault({}),
});

export const tableImportRoutes = {
  preview: defineRoute({
    method: 'POST',
    path: '/imports/preview',
    summary: 'Read a file of trucks, trailers, drivers or fuel without saving it',
    access: MANAGING_ROLES,
    body: importFileSchema,
    response: importPreviewSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/imports',
    summary: "Save the rows of a file's preview, and remember its layout; idempotent by id",
    access: MANAGING_ROLES,
    body: importFileSchema.extend({
      id: idSchema,
      fileName: buildTextSchema(0, 255).default(''),
      /** With it, the import is refused unless it has as many rows as the preview had. */
      expectedRowCount: z.int().optional(),
    }),
    response: tableImportSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/imports',
    summary: 'List 50 imports, newest first',
    access: MANAGING_ROLES,
    query: z.object({ offset: offsetSchema }),
    response: z.object({ items: z.array(tableImportSchema), nextOffset: nextOffsetSchema }),
  }),
  undo: defineRoute({
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Undo an import, apart from the records that are in use',
    access: MANAGING_ROLES,
    params: idParamsSchema,
    response: tableImportSchema,
  }),
};
