import type { TFunction } from 'i18next';
import { FULL_DATE, joinDetails } from '../formatting';
import type { ServiceRecord, ServiceStatus } from '../schemas';
import type { TextContext } from './html';

export function describeServiceRecord(t: TFunction, { part, name }: ServiceRecord): string {
  return part ? `${t(`dvir.parts.${part}`)}: ${name}` : name;
}

/** Says how much of each interval is left. */
export function describeRemainders(
  { remainingMiles, remainingEngineHours, dueDate }: ServiceStatus,
  { t, formatter }: TextContext,
): string {
  const describeRemainder = (remainder: number, amount: string): string =>
    t(remainder < 0 ? 'maintenance.overdueBy' : 'maintenance.remaining', { amount });
  return joinDetails(
    remainingMiles !== null && describeRemainder(remainingMiles, formatter.formatMiles(Math.abs(remainingMiles))),
    remainingEngineHours !== null &&
      describeRemainder(remainingEngineHours, t('format.hours', { hours: Math.abs(remainingEngineHours) })),
    dueDate && t('maintenance.dueOn', { date: formatter.formatDate(dueDate, FULL_DATE) }),
  );
}
