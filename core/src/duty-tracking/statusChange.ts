import { z } from 'zod';
import {
  annotationSchema,
  coordinatesSchema,
  DUTY_STATUSES,
  isSpecialStatus,
  manualLocationSchema,
  noteSchema,
} from '../schemas';

/** A driver's choice of status. It needs a fix or a typed location, and PC and YM need a note. */
export const statusSelectionSchema = z
  .object({
    status: z.enum(DUTY_STATUSES),
    coordinates: coordinatesSchema.nullable(),
    manualLocation: z.string().trim(),
    note: noteSchema,
  })
  .refine(
    ({ coordinates, manualLocation }) => coordinates !== null || manualLocationSchema.safeParse(manualLocation).success,
    { path: ['manualLocation'], error: 'location_length' },
  )
  .refine(({ status, note }) => !isSpecialStatus(status) || annotationSchema.safeParse(note).success, {
    path: ['note'],
    error: 'annotation_length',
  });
export type StatusSelection = z.infer<typeof statusSelectionSchema>;
