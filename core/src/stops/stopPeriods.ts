import type { LogEntry } from '../duty-log';
import { MOTION_THRESHOLD_MPH } from '../duty-tracking';
import { formatEventTown, formatTown, getCoordinates, getDistanceMiles, roundCoordinates } from '../geo';
import type { DutyEvent, Position, Stop } from '../schemas';
import { translatePresetNote } from '../text';
import { HOUR_MS, type Interval } from '../time';

/** A truck that moves from the gate to the dock is still at the same stop. */
const STOP_RADIUS_MILES = 0.5;
/** From a first position that is further away, the time of leaving cannot be told. */
const MAX_DEPARTURE_MILES = 5;
const DEPARTURE_SPEED_MPH = 30;

export type StopStart = Pick<Position, 'at' | 'lat' | 'lon'>;

/** `endMs` is Infinity while the truck is there. */
export interface StopPeriod extends Interval, Pick<Stop, 'coordinates' | 'town' | 'source'> {}

/** Returns the start of the stop that `position` belongs to, given that of the previous position. */
export function trackStop(start: StopStart | undefined, { at, lat, lon, speedMph }: Position): StopStart | undefined {
  if (start && getDistanceMiles(start, { lat, lon }) <= STOP_RADIUS_MILES) return start;
  return speedMph < MOTION_THRESHOLD_MPH ? { at, lat, lon } : undefined;
}

function estimateDepartureMs(lastInside: Position, firstOutside: Position): number {
  const miles = getDistanceMiles(lastInside, firstOutside);
  const latestMs =
    miles > MAX_DEPARTURE_MILES ? 0 : Date.parse(firstOutside.at) - Math.round((miles / DEPARTURE_SPEED_MPH) * HOUR_MS);
  return Math.max(Date.parse(lastInside.at), latestMs);
}

/** A personal position ends a stop and starts none. */
export function listGpsStops(positions: Position[]): StopPeriod[] {
  const periods: StopPeriod[] = [];
  let start: StopStart | undefined;
  for (const [index, position] of positions.entries()) {
    const nextStart = position.isPersonal ? undefined : trackStop(start, position);
    if (nextStart === start) continue;
    const endedPeriod = start && periods.at(-1);
    if (endedPeriod) endedPeriod.endMs = estimateDepartureMs(positions[index - 1] ?? position, position);
    start = nextStart;
    if (start)
      periods.push({
        startMs: Date.parse(start.at),
        endMs: Infinity,
        coordinates: roundCoordinates(start, 5),
        town: formatTown(start),
        source: 'gps',
      });
  }
  return periods;
}

export function getStopActivity({ status, note }: DutyEvent): Stop['activities'][number] | undefined {
  if (status === 'D' || status === 'PC') return undefined;
  const englishNote = translatePresetNote(note);
  if (/\b(unload|deliver)/i.test(englishNote)) return 'unloading';
  return /\b(loading|pick.?up)/i.test(englishNote) ? 'loading' : undefined;
}

/** Returns the time between the drives around `entry`. After personal conveyance it starts with the entry. */
export function getLoggedStop(entries: LogEntry[], entry: LogEntry): StopPeriod {
  const drives = entries.filter(({ status }) => status === 'D' || status === 'PC');
  const previousDrive = drives.findLast(({ endMs }) => endMs <= entry.startMs);
  return {
    startMs: previousDrive?.status === 'D' ? previousDrive.endMs : entry.startMs,
    endMs: drives.find(({ startMs }) => startMs > entry.startMs)?.startMs ?? Infinity,
    coordinates: getCoordinates(entry.event) ?? null,
    town: formatEventTown(entry.event),
    source: 'log',
  };
}
