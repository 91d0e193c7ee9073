import { compareText } from '../collections';
import { buildTimeline, compareEvents, findStatusAt } from '../duty-log';
import type { DutyEvent, Stop } from '../schemas';
import { getLogDayAt, toTimeRange, type Calendar, type Interval } from '../time';

/** A time for which one driver's log names a shipment with one truck and its trailers. */
export interface ShipmentPeriod extends Interval, Pick<DutyEvent, 'vehicleId' | 'trailerNumbers'> {
  followsOtherShipment: boolean;
  precedesOtherShipment: boolean;
}

type LoadChange = Pick<DutyEvent, 'startAt' | 'vehicleId' | 'trailerNumbers' | 'shippingDocument'>;

/** A driver's correction of a past day replaces the load of that whole day. */
function applyCorrection(
  changes: LoadChange[],
  { startAt: correctedAt, trailerNumbers, shippingDocument }: DutyEvent,
  calendar: Calendar,
): LoadChange[] {
  const day = toTimeRange(getLogDayAt(Date.parse(correctedAt), calendar));
  const boundaryChanges = [day.startAt, day.endAt].flatMap((startAt) => {
    const change = findStatusAt(changes, startAt);
    return change ? [{ ...change, startAt }] : [];
  });
  return [...changes, ...boundaryChanges]
    .sort((left, right) => compareText(left.startAt, right.startAt))
    .map((change) => {
      const isOnCorrectedDay = day.startAt <= change.startAt && change.startAt < day.endAt;
      return isOnCorrectedDay ? { ...change, trailerNumbers, shippingDocument } : change;
    });
}

function listLoadChanges(events: DutyEvent[], calendar: Calendar): LoadChange[] {
  let changes: LoadChange[] = [
    ...buildTimeline(events),
    ...events.filter(({ status }) => status === 'EQUIPMENT_CHANGE'),
  ].sort(compareEvents);
  const corrections = events
    .filter(({ status }) => status === 'LOAD_CORRECTION')
    .sort((left, right) => compareText(left.recordedAt, right.recordedAt));
  for (const correction of corrections) changes = applyCorrection(changes, correction, calendar);
  return changes;
}

/** `spellings` are the ways in which drivers typed the shipment's number. */
export function listShipmentPeriods(
  events: DutyEvent[],
  spellings: string[],
  calendar: Calendar,
  endMs: number,
): ShipmentPeriod[] {
  const changes = listLoadChanges(events, calendar);
  const isOtherShipment = (change: LoadChange | undefined): boolean =>
    change !== undefined && change.shippingDocument !== '' && !spellings.includes(change.shippingDocument);
  return changes.flatMap(({ startAt, vehicleId, trailerNumbers, shippingDocument }, index) => {
    if (!spellings.includes(shippingDocument)) return [];
    const next = changes[index + 1];
    return {
      startMs: Date.parse(startAt),
      endMs: next ? Date.parse(next.startAt) : endMs,
      vehicleId,
      trailerNumbers,
      followsOtherShipment: isOtherShipment(changes[index - 1]),
      precedesOtherShipment: isOtherShipment(next),
    };
  });
}

/** Where the number changes during a stop, unloading belongs to the earlier shipment and anything else to the later one. */
export function isStopOfShipment(
  { vehicleId, arrivedAt, departedAt, activities }: Stop,
  periods: ShipmentPeriod[],
): boolean {
  const arrivalMs = Date.parse(arrivedAt);
  const departureMs = departedAt ? Date.parse(departedAt) : Infinity;
  const stopPeriods = periods.filter(
    (period) => period.vehicleId === vehicleId && period.startMs <= departureMs && period.endMs > arrivalMs,
  );
  if (stopPeriods.length === 0) return false;
  const takesOver = stopPeriods.some(
    ({ followsOtherShipment, startMs }) => followsOtherShipment && startMs >= arrivalMs,
  );
  const isReplaced = stopPeriods.some(
    ({ precedesOtherShipment, endMs }) => precedesOtherShipment && endMs <= departureMs,
  );
  if (isReplaced) return activities.includes('unloading');
  return !takesOver || activities.includes('loading') || !activities.includes('unloading');
}
