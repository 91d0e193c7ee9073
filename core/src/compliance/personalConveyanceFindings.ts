import { groupBy, listAdjacentPairs, sumBy } from '../collections';
import { filterEventsWithin, type LogEntry } from '../duty-log';
import { getCoordinates, getDistanceMiles, isPlausibleDistance } from '../geo';
import { getAvailableWithBreaksMs, getRemainingMs, getUsageAt } from '../hos';
import { isMovingStatus, isRestStatus, type DutyEvent } from '../schemas';
import { getValuesAt } from '../settings';
import { getDurationMs, getLogDate, getOverlapMs, HOUR_MS, MINUTE_MS, parseTimeRange, toTimeRange } from '../time';
import { buildDriverFinding } from './buildDriverFinding';
import { listOdometerReadings } from './odometerReadings';
import type { DriverReview, FindingDraft } from './types';

/** Someone else can have driven the truck between PC and a reading that is further from it. */
const MAX_READING_DISTANCE_MS = HOUR_MS;
/** PC coordinates have one decimal, so a leg can appear this much longer than it was. */
const ROUNDING_ERROR_MILES = 5;
const EXHAUSTED_CLOCK_MS = 5 * MINUTE_MS;
const MAX_DELAY_AFTER_DUTY_MS = 30 * MINUTE_MS;
/** FMCSA's guidance allows a move to the nearest safe parking after the hours have run out. */
const SHORT_MOVE = { miles: 5, durationMs: 15 * MINUTE_MS };

interface Leg {
  event: DutyEvent;
  startAt: string;
  miles: number;
}

/** PC events have no odometer, so these legs run between the readings around the trip and of its power events. */
function listOdometerLegs({ events, entries }: DriverReview, trip: LogEntry): Leg[] {
  const { startAt, endAt } = toTimeRange(trip);
  const paddedInterval = {
    startMs: trip.startMs - MAX_READING_DISTANCE_MS,
    endMs: trip.endMs + MAX_READING_DISTANCE_MS,
  };
  const readings = listOdometerReadings(filterEventsWithin(events, paddedInterval)).filter(
    ({ vehicleId }) => vehicleId === trip.event.vehicleId,
  );
  const first = readings.findLast((reading) => reading.startAt <= startAt);
  const last = readings.find((reading) => reading.startAt >= endAt);
  if (!first || !last) return [];
  const measuredInterval = parseTimeRange({ startAt: first.startAt, endAt: last.startAt });
  if (
    entries.some((entry) => entry !== trip && isMovingStatus(entry.status) && getOverlapMs(entry, measuredInterval) > 0)
  )
    return [];
  if (!isPlausibleDistance(last.odometer - first.odometer, getDurationMs(trip))) return [];

  return listAdjacentPairs(readings.slice(readings.indexOf(first), readings.indexOf(last) + 1)).map(([from, to]) => ({
    event: trip.event,
    startAt: from === first ? startAt : from.startAt,
    miles: to.odometer - from.odometer,
  }));
}

function listStraightLegs({ events }: DriverReview, trip: LogEntry): Leg[] {
  const points = filterEventsWithin(events, { ...trip, endMs: trip.endMs + 1 }).flatMap((event) => {
    const coordinates = getCoordinates(event);
    return coordinates && event.recordState === 'active' ? [{ ...coordinates, startAt: event.startAt }] : [];
  });
  return listAdjacentPairs(points).map(([from, to]) => ({
    event: trip.event,
    startAt: from.startAt,
    miles: Math.max(0, getDistanceMiles(from, to) - ROUNDING_ERROR_MILES),
  }));
}

function listLegs(review: DriverReview, trip: LogEntry): Leg[] {
  const odometerLegs = listOdometerLegs(review, trip);
  return odometerLegs.length > 0 ? odometerLegs : listStraightLegs(review, trip);
}

function sumLegMiles(legs: Leg[]): number {
  return Math.round(sumBy(legs, ({ miles }) => miles));
}

function followsExhaustedHours({ entries, hosLog }: DriverReview, trip: LogEntry): boolean {
  const lastDuty = entries.findLast(({ status, endMs }) => !isRestStatus(status) && endMs <= trip.startMs);
  if (!lastDuty || trip.startMs - lastDuty.endMs > MAX_DELAY_AFTER_DUTY_MS) return false;
  const usage = getUsageAt(hosLog, lastDuty.endMs);
  return !usage.rules.isSuspended && getAvailableWithBreaksMs(getRemainingMs(usage)) <= EXHAUSTED_CLOCK_MS;
}

export function listPersonalConveyanceFindings(review: DriverReview): FindingDraft[] {
  const { company, entries, settings } = review;
  const getMaxMiles = (at: string): number =>
    getValuesAt(company, company.settingChanges, Date.parse(at)).maxPersonalMiles;
  const trips = entries.filter(({ status }) => status === 'PC').map((trip) => ({ trip, legs: listLegs(review, trip) }));
  const findings: FindingDraft[] = [];

  for (const { trip, legs } of trips) {
    const miles = legs.length > 0 ? sumLegMiles(legs) : null;
    const isShortMove = miles === null ? getDurationMs(trip) <= SHORT_MOVE.durationMs : miles <= SHORT_MOVE.miles;
    if (isShortMove || !followsExhaustedHours(review, trip)) continue;
    const { startAt } = trip.event;
    findings.push(
      buildDriverFinding(review, startAt, trip.event, {
        kind: 'personal_conveyance',
        reason: 'outOfHours',
        miles,
        maxMiles: getMaxMiles(startAt),
      }),
    );
  }

  const legsByDate = groupBy(
    trips.flatMap(({ legs }) => legs),
    ({ startAt }) => getLogDate(Date.parse(startAt), settings),
  );
  for (const [date, legs] of legsByDate) {
    const [firstLeg] = legs;
    if (!firstLeg) continue;
    const {
      startAt,
      event: { vehicleId },
    } = firstLeg;
    const miles = sumLegMiles(legs);
    const maxMiles = getMaxMiles(startAt);
    if (miles > maxMiles)
      findings.push(
        buildDriverFinding(
          review,
          date,
          { startAt, vehicleId },
          { kind: 'personal_conveyance', reason: 'dailyMiles', miles, maxMiles },
        ),
      );
  }
  return findings;
}
