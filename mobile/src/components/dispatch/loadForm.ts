import {
  DAY_MS,
  joinDetails,
  joinLines,
  MINUTE_MS,
  namedLocationSchema,
  toTimestamp,
  tripMilesSchema,
  type LoadRequest,
  type TextContext,
} from '@dutyline/core';
import { z } from 'zod';
import { buildTypedDurationSchema, buildTypedNumberSchema } from '../../utils/typedNumbers';

export const loadFormSchema = z.object({
  pickup: namedLocationSchema,
  pickupMs: z.number(),
  destination: namedLocationSchema.nullable(),
  loadedMiles: buildTypedNumberSchema(tripMilesSchema),
  loadingMs: buildTypedDurationSchema(0, DAY_MS),
  deadlineMs: z.number().nullable(),
});
export type LoadDetails = z.infer<typeof loadFormSchema>;

export function buildLoadRequest({
  pickup,
  pickupMs,
  loadedMiles,
  loadingMs,
  deadlineMs,
}: LoadDetails): Omit<LoadRequest, 'typedEmptyMiles'> {
  return {
    pickup,
    pickupAt: toTimestamp(pickupMs),
    loadedMiles,
    loadingMinutes: loadingMs / MINUTE_MS,
    deliverBy: deadlineMs === null ? undefined : toTimestamp(deadlineMs),
  };
}

/** The first line names the load, and the driver's answer repeats it. */
export function describeLoad(
  { pickup, pickupMs, destination, loadedMiles, deadlineMs }: LoadDetails,
  { t, formatter }: TextContext,
): string {
  return joinLines(
    joinDetails(destination ? `${pickup.name} → ${destination.name}` : pickup.name, formatter.formatMiles(loadedMiles)),
    t('dispatch.pickupLine', { time: formatter.formatZonedDateTime(pickupMs) }),
    deadlineMs !== null && t('dispatch.deliveryLine', { time: formatter.formatZonedDateTime(deadlineMs) }),
  );
}
