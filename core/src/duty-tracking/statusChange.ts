import { z } from 'zod';
import { roundEventCoordinates } from '../duty-log';
import { getCoordinates, getDistanceMiles } from '../geo';
import {
  annotationSchema,
  coordinatesSchema,
  DUTY_STATUSES,
  isSpecialStatus,
  manualLocationSchema,
  noteSchema,
  type DutyEvent,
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

/** Covers the rounding of a recorded position. */
const SAME_LOCATION_MILES = 1;

/** Returns true when `selection` says nothing that the present status event does not. */
export function isRepeatedSelection(selection: StatusSelection, currentEvent: DutyEvent): boolean {
  const { status, coordinates, manualLocation, note } = selection;
  if (status !== currentEvent.status || (note !== '' && note !== currentEvent.note)) return false;
  if (!coordinates) return manualLocation === currentEvent.locationText;
  const recordedCoordinates = getCoordinates(currentEvent);
  if (!recordedCoordinates) return false;
  return (
    getDistanceMiles(recordedCoordinates, roundEventCoordinates(coordinates, status === 'PC')) <= SAME_LOCATION_MILES
  );
}
