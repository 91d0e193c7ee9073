import { isDefined, listAdjacentPairs, sumBy } from '../collections';
import { listLogEntries, type LogEntry, type StatusEvent } from '../duty-log';
import { getDistanceMiles, type Coordinates } from '../geo';
import { DEFAULT_FREE_MINUTES, isRestStatus, type Position, type Site, type Stop } from '../schemas';
import { getOverlapMs, HOUR_MS, MINUTE_MS, toTimestamp, type Interval } from '../time';
import { getLoggedStop, getStopActivity, listGpsStops, type StopPeriod } from './stopPeriods';

/** A shorter stop without an activity is traffic. */
const MIN_STOP_MINUTES = 10;
const MAX_MOVE_WITHIN_SITE_MS = 30 * MINUTE_MS;
const LONG_REST_MS = 10 * HOUR_MS;

export interface StopRecords {
  vehicleId: string;
  /** In order, without implausible ones. */
  positions: Position[];
  /** The statuses in effect that name the truck, by any driver and in order. */
  statuses: StatusEvent[];
  sites: Site[];
  nowMs: number;
}

type SitedPeriod = StopPeriod & Pick<Stop, 'site'>;

function findSite(sites: Site[], coordinates: Coordinates): Site | null {
  const containingSites = sites.filter((site) => getDistanceMiles(site, coordinates) <= site.radiusMiles);
  containingSites.sort((left, right) => getDistanceMiles(left, coordinates) - getDistanceMiles(right, coordinates));
  return containingSites[0] ?? null;
}

function mergeWithinSites(periods: StopPeriod[], sites: Site[]): SitedPeriod[] {
  const mergedPeriods: SitedPeriod[] = [];
  for (const period of periods) {
    const site = period.coordinates && findSite(sites, period.coordinates);
    const previous = mergedPeriods.at(-1);
    if (site && previous?.site === site && period.startMs - previous.endMs <= MAX_MOVE_WITHIN_SITE_MS)
      previous.endMs = period.endMs;
    else mergedPeriods.push({ ...period, site });
  }
  return mergedPeriods;
}

function sumLongRestsMs(entries: LogEntry[], stop: Interval): number {
  const duties = entries.filter(({ status }) => !isRestStatus(status));
  const boundaries = [
    { startMs: stop.startMs, endMs: stop.startMs },
    ...duties,
    { startMs: stop.endMs, endMs: stop.endMs },
  ];
  const restsMs = listAdjacentPairs(boundaries).map(([before, after]) => after.startMs - before.endMs);
  return sumBy(restsMs, (restMs) => (restMs >= LONG_REST_MS ? restMs : 0));
}

function buildStop(
  { startMs, endMs, ...period }: SitedPeriod,
  allEntries: LogEntry[],
  { vehicleId, nowMs }: StopRecords,
): Stop {
  const elapsedInterval = { startMs, endMs: Math.max(startMs, Math.min(endMs, nowMs)) };
  const entries = allEntries.filter((entry) => entry.startMs < endMs && entry.endMs > startMs);
  const activities = [...new Set(entries.map(({ event }) => getStopActivity(event)).filter(isDefined))];
  const freeMinutes = period.site?.freeMinutes ?? (activities.length > 0 ? DEFAULT_FREE_MINUTES : null);
  // In clock minutes, so that it equals the difference of the printed times.
  const durationMinutes = Math.floor(elapsedInterval.endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS);
  const restMinutes = Math.round(sumLongRestsMs(entries, elapsedInterval) / MINUTE_MS);
  return {
    ...period,
    vehicleId,
    arrivedAt: toTimestamp(startMs),
    departedAt: endMs === Infinity ? null : toTimestamp(endMs),
    activities,
    durationMinutes,
    freeMinutes,
    restMinutes,
    detentionMinutes: freeMinutes === null ? 0 : Math.max(0, durationMinutes - restMinutes - freeMinutes),
  };
}

/** Derives stops from the positions. Loading or unloading that they do not show is taken from the log. */
export function listStops(records: StopRecords): Stop[] {
  const entries = listLogEntries(records.statuses, { startMs: 0, endMs: Infinity }, Infinity);
  const periods = listGpsStops(records.positions);

  // The positions can end during a stop, for example when the next drive was logged without GPS.
  const lastPeriod = periods.at(-1);
  const lastPositionAt = records.positions.at(-1)?.at ?? '';
  const nextDrive = entries.find(
    ({ status, event }) => (status === 'D' || status === 'PC') && event.startAt > lastPositionAt,
  );
  if (lastPeriod?.endMs === Infinity && nextDrive) lastPeriod.endMs = nextDrive.startMs;

  for (const entry of entries.filter(({ event }) => getStopActivity(event))) {
    if (!periods.some((period) => getOverlapMs(period, entry) > 0)) periods.push(getLoggedStop(entries, entry));
  }
  return mergeWithinSites(
    periods.sort((left, right) => left.startMs - right.startMs),
    records.sites,
  )
    .map((period) => buildStop(period, entries, records))
    .filter(({ durationMinutes, freeMinutes }) => durationMinutes >= MIN_STOP_MINUTES || freeMinutes !== null);
}
