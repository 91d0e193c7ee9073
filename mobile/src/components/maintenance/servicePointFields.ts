import { dateSchema, type ServicePoint } from '@dutyline/core';
import { z } from 'zod';
import { allowEmptyText, typedEngineHoursSchema, typedOdometerSchema } from '../../utils/typedNumbers';

export const typedServicePointSchema = z.object({
  date: dateSchema,
  odometer: allowEmptyText(typedOdometerSchema),
  engineHours: allowEmptyText(typedEngineHoursSchema),
});

export function formatServicePoint({
  date,
  odometer,
  engineHours,
}: ServicePoint): z.input<typeof typedServicePointSchema> {
  return { date, odometer: odometer?.toFixed(0) ?? '', engineHours: engineHours?.toFixed(0) ?? '' };
}
