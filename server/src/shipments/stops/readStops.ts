import {
  compareEvents,
  DAY_MS,
  DUTY_STATUSES,
  isActiveStatusEvent,
  listStops,
  toTimeRange,
  type Interval,
  type Site,
  type Stop,
} from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { IS_IN_EFFECT } from '../../infrastructure/database/dutyStatuses';
import { isWithin } from '../../infrastructure/database/expressions';
import { convertRowToEvent } from '../../logbook/duty-log/eventQueries';
import { readPositions } from '../../mileage/positions/readPositions';

/** A stop that overlaps a range is read whole if it lies within this time of it. */
const DEFAULT_MARGIN_MS = 3 * DAY_MS;

export async function readStops(
  database: Database,
  vehicleId: string,
  interval: Interval,
  sites: Site[],
  nowMs: number,
  marginMs = DEFAULT_MARGIN_MS,
): Promise<Stop[]> {
  const paddedInterval = { startMs: interval.startMs - marginMs, endMs: interval.endMs + marginMs };
  const paddedRange = toTimeRange(paddedInterval);
  const positions = await readPositions(database, vehicleId, paddedRange);
  const statusRows = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('vehicleId', '=', vehicleId)
    .where(isWithin('startAt', paddedRange))
    .where('status', 'in', DUTY_STATUSES)
    .where(sql<boolean>`${IS_IN_EFFECT}`)
    .execute();
  const stops = listStops({
    vehicleId,
    sites,
    positions: positions.filter(({ isImplausible }) => !isImplausible),
    statuses: statusRows.map(convertRowToEvent).filter(isActiveStatusEvent).sort(compareEvents),
    nowMs: Math.min(nowMs, paddedInterval.endMs),
  });
  const { startAt, endAt } = toTimeRange(interval);
  return stops.filter(({ arrivedAt, departedAt }) => arrivedAt <= endAt && (departedAt ?? startAt) >= startAt);
}
