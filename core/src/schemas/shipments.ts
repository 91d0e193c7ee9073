import { z } from 'zod';
import { MANAGING_ROLES } from './accounts';
import { buildTextSchema, idSchema, nextOffsetSchema, offsetSchema, timestampSchema } from './fields';
import { defineRoute } from './routeContract';
import { SENSOR_KINDS, sensorRecordSchema } from './sensors';
import { stopSchema } from './stops';
import { supportingDocumentSchema } from './supportingDocuments';

const shipmentSummarySchema = z.object({
  number: z.string(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  driverIds: z.array(idSchema),
});
export type ShipmentSummary = z.infer<typeof shipmentSummarySchema>;

const shipmentRecordSchema = shipmentSummarySchema.extend({
  vehicleIds: z.array(idSchema),
  trailerNumbers: z.array(z.string()),
  stops: z.array(stopSchema),
  sensorRecords: z.array(sensorRecordSchema.extend({ kind: z.enum(SENSOR_KINDS) })),
  documents: z.array(supportingDocumentSchema),
  uploadedPhotoKeys: z.array(idSchema),
});
export type ShipmentRecord = z.infer<typeof shipmentRecordSchema>;

export const shipmentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/shipments',
    summary: 'List 50 shipping document numbers, the latest first. Letter case, spaces and punctuation do not count.',
    access: MANAGING_ROLES,
    query: z.object({ search: buildTextSchema(0, 60).default(''), offset: offsetSchema }),
    response: z.object({ items: z.array(shipmentSummarySchema), nextOffset: nextOffsetSchema }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/shipment-record',
    summary: "Read a shipment's stops, detention, sensor records and documents, for the last 31 days of its use",
    access: MANAGING_ROLES,
    query: z.object({ number: buildTextSchema(1, 40) }),
    response: shipmentRecordSchema,
  }),
};
