import { z } from 'zod';
import { ALL_ROLES } from './accounts';
import { equipmentSchema } from './dutyEvents';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  namedLocationSchema,
  nextOffsetSchema,
  offsetSchema,
  timestampSchema,
} from './fields';
import { defineRoute } from './routeContract';

/** With fuel receipts and messages, these cover the five categories of 49 CFR 395.11(c)(1). */
export const DOCUMENT_TYPES = [
  'bill_of_lading',
  'proof_of_delivery',
  'lumper',
  'scale',
  'toll',
  'other_receipt',
  'trip_record',
  'payroll',
] as const;
export const MAX_DOCUMENT_PHOTOS = 5;

export const documentFieldsSchema = z.object({
  driverId: idSchema,
  vehicleId: idSchema.nullable(),
  type: z.enum(DOCUMENT_TYPES),
  at: timestampSchema,
  location: namedLocationSchema.nullable(),
  /** True when `at` and `location` were read from the document. Otherwise they say when and where it was photographed. */
  isTranscribed: z.boolean(),
  shippingDocument: equipmentSchema.shape.shippingDocument,
  note: buildTextSchema(0, 300),
  photoKeys: z.array(idSchema).min(1, 'photo_required').max(MAX_DOCUMENT_PHOTOS),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

/** The type `fuel` is a fuel receipt, which has a date but no time. */
export const supportingDocumentSchema = documentFieldsSchema.extend({
  id: idSchema,
  driverId: idSchema.nullable(),
  type: z.enum([...DOCUMENT_TYPES, 'fuel']),
  date: dateSchema,
  at: timestampSchema.nullable(),
  isWithdrawn: z.boolean(),
});
export type SupportingDocument = z.infer<typeof supportingDocumentSchema>;

export const documentRoutes = {
  save: defineRoute({
    method: 'POST',
    path: '/documents',
    summary: 'Add a supporting document; idempotent by id. A repeat can only withdraw it, and the archive keeps it.',
    access: ALL_ROLES,
    allowsDeactivatedUser: true,
    body: documentFieldsSchema.extend({ id: idSchema, isWithdrawn: z.boolean().default(false) }),
    response: supportingDocumentSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/documents',
    summary:
      "List 50 supporting documents, newest first. A manager's list includes fuel receipts; a driver gets only their own.",
    access: ALL_ROLES,
    query: z.object({
      driverId: idSchema.optional(),
      date: dateSchema.optional(),
      type: supportingDocumentSchema.shape.type.optional(),
      search: buildTextSchema(0, 60).default(''),
      offset: offsetSchema,
    }),
    response: z.object({ items: z.array(supportingDocumentSchema), nextOffset: nextOffsetSchema }),
  }),
};
