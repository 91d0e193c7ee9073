import type { ServiceIntervals, ServicePoint, ServiceStatus } from '../schemas';
import { addMonths, countDaysBetween } from '../time';

/** A service is due soon in the last tenth of an interval, but not before these margins. */
const DUE_SOON_FRACTION = 0.1;
const DUE_SOON_MILES = 2500;
const DUE_SOON_ENGINE_HOURS = 50;
const DUE_SOON_DAYS = 30;

interface Remainder {
  remaining: number;
  dueSoonMargin: number;
}

function measureRemainder(
  interval: number | null,
  start: number | null,
  present: number | null,
  maxMargin: number,
): Remainder | null {
  if (interval === null || start === null || present === null) return null;
  const used = Math.max(0, present - start);
  return { remaining: Math.round(interval - used), dueSoonMargin: Math.min(maxMargin, interval * DUE_SOON_FRACTION) };
}

function getServiceState(remainders: Remainder[]): ServiceStatus['state'] {
  if (remainders.some(({ remaining }) => remaining < 0)) return 'overdue';
  return remainders.some(({ remaining, dueSoonMargin }) => remaining <= dueSoonMargin) ? 'dueSoon' : 'ok';
}

export function evaluateService(
  { intervalMiles, intervalEngineHours, intervalMonths, lastService }: ServiceIntervals & { lastService: ServicePoint },
  present: ServicePoint,
): ServiceStatus {
  const dueDate = intervalMonths === null ? null : addMonths(lastService.date, intervalMonths);
  const intervalDays = dueDate === null ? null : countDaysBetween(lastService.date, dueDate);
  const days = measureRemainder(intervalDays, 0, countDaysBetween(lastService.date, present.date), DUE_SOON_DAYS);
  const miles = measureRemainder(intervalMiles, lastService.odometer, present.odometer, DUE_SOON_MILES);
  const hours = measureRemainder(
    intervalEngineHours,
    lastService.engineHours,
    present.engineHours,
    DUE_SOON_ENGINE_HOURS,
  );
  return {
    state: getServiceState([days, miles, hours].filter((remainder) => remainder !== null)),
    remainingMiles: miles?.remaining ?? null,
    remainingEngineHours: hours?.remaining ?? null,
    dueDate,
  };
}
